export type PermissionName = "camera" | "microphone" | "gallery";

/** `undetermined` means that a request shows the system prompt; `denied`, that it cannot. */
export type PermissionStatus = "granted" | "denied" | "undetermined";

export type Permissions = {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  request: (name: PermissionName) => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
};

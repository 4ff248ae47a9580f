import { createMockState, IS_IOS } from "./mockSupport";

/** `photos` and `photosAddOnly` exist on iOS; `storage`, on Android below API level 33. */
type SystemPermission = "camera" | "microphone" | "photos" | "photosAddOnly" | "storage";

export type MockPermissionResponse = { granted: boolean; canAskAgain: boolean };

export const systemPermissions = createMockState(() => ({
  granted: new Set<SystemPermission>(),
  /** Permissions for which the system shows no further prompt. */
  blocked: new Set<SystemPermission>(),
  prompts: new Array<SystemPermission>(),
  isPromptAccepted: true,
  /** Includes the requests that show no prompt. */
  requestCount: 0,
}));

export function grantAllPermissions(): void {
  systemPermissions.granted = new Set(["camera", "microphone", "photos", "storage"]);
}

export function denyPermissions(...permissions: SystemPermission[]): void {
  for (const permission of permissions) {
    systemPermissions.granted.delete(permission);
    systemPermissions.blocked.add(permission);
  }
}

export async function getPermission(permission: SystemPermission): Promise<MockPermissionResponse> {
  return {
    granted: systemPermissions.granted.has(permission),
    canAskAgain: !systemPermissions.blocked.has(permission),
  };
}

export async function requestPermission(
  permission: SystemPermission,
): Promise<MockPermissionResponse> {
  systemPermissions.requestCount += 1;
  const { granted, blocked, prompts, isPromptAccepted } = systemPermissions;
  if (!granted.has(permission) && !blocked.has(permission)) {
    // iOS prompts once; Android, until the second refusal.
    if (isPromptAccepted) granted.add(permission);
    else if (IS_IOS || prompts.includes(permission)) blocked.add(permission);
    prompts.push(permission);
  }
  return getPermission(permission);
}

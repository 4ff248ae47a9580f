import type { PermissionName, PermissionStatus } from "@/services/permissions";

export type FakePermissions = ReturnType<typeof createFakePermissions>;

export function createFakePermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    camera: "granted",
    microphone: "granted",
    gallery: "granted",
  };
  const permissions = {
    statuses,
    /** The status that each permission gets when its prompt is shown. */
    promptResponses: { ...statuses },
    settingsOpenCount: 0,
    getStatus: async (name: PermissionName) => statuses[name],
    request: async (name: PermissionName): Promise<PermissionStatus> => {
      if (statuses[name] === "undetermined") statuses[name] = permissions.promptResponses[name];
      return statuses[name];
    },
    openSystemSettings: async () => {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}

import type { PermissionName, Permissions, PermissionStatus } from "@/services/permissions";

import { phone } from "../simulator/phone";

function getStatus(name: PermissionName): Promise<PermissionStatus> {
  return Promise.resolve(phone.getState().permissions[name]);
}

export const permissions: Permissions = {
  getStatus,
  request: getStatus,
  openSystemSettings() {
    phone.setState({ areSettingsRequested: true });
    return Promise.resolve();
  },
};

import type { PermissionName, Permissions, PermissionStatus } from "@/services/permissions";

import { phone, waitForPhoneState } from "../simulator/phone";

function getStatus(name: PermissionName): Promise<PermissionStatus> {
  return Promise.resolve(phone.getState().permissions[name]);
}

export const permissions: Permissions = {
  getStatus,
  async request(name) {
    await waitForPhoneState((state) => state.permissions[name] !== "undetermined");
    return getStatus(name);
  },
  openSystemSettings() {
    phone.setState({ areSettingsRequested: true });
    return Promise.resolve();
  },
};

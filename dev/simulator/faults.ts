import { ServiceError } from "@/services/ServiceError";

import { phone, waitForPhoneState } from "./phone";

export function throwIfStorageFull(sizeBytes: number): void {
  const { freeBytes } = phone.getState();
  if (sizeBytes > freeBytes) {
    throw new ServiceError("storageFull", `sizeBytes ${sizeBytes} exceeds freeBytes ${freeBytes}`);
  }
}

export function waitForStorage(): Promise<void> {
  return waitForPhoneState(({ isStoragePaused }) => !isStoragePaused);
}

export async function applyQueryFault(sql: string): Promise<void> {
  const fault = phone.getState().queryFault;
  if (!fault || !sql.includes(fault.sqlFragment)) return;

  await waitForPhoneState(({ queryFault }) => queryFault?.effect !== "pause");
  if (phone.getState().queryFault) throw new Error("failure injected by simulator.setQueryFault");
}

/** Throws once for each call of `simulator.failNextExport`. */
export function throwIfExportShouldFail(): void {
  if (!phone.getState().shouldFailNextExport) return;
  phone.setState({ shouldFailNextExport: false });
  throw new Error("export failure injected by simulator.failNextExport");
}

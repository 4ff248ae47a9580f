import { useSyncExternalStore } from "react";

import { phone, type PhoneState } from "../simulator/phone";

export function usePhoneState(): PhoneState {
  return useSyncExternalStore(phone.stateChanges.subscribe, phone.getState);
}

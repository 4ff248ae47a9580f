import type { IncomingFiles } from "@/services/incomingFiles";

import { chooseFile } from "../browser/fileDialogs";
import { copyToInbox } from "../simulator/inbox";
import { phone } from "../simulator/phone";
import { fileStorage } from "./fileStorage";

export const incomingFiles: IncomingFiles = {
  subscribe(listener) {
    function deliverPendingUris(): void {
      const { incomingUris } = phone.getState();
      if (incomingUris.length === 0) return;
      phone.setState({ incomingUris: [] });
      for (const uri of incomingUris) listener(uri);
    }

    deliverPendingUris();
    return phone.stateChanges.subscribe(deliverPendingUris);
  },
  async pickFile() {
    const file = await chooseFile();
    return file && copyToInbox(file);
  },
  open: fileStorage.openForReading,
  release: fileStorage.deleteEntry,
};

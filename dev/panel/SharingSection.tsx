import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon";
import type { ReactElement } from "react";

import { formatByteSize } from "@/i18n/formatters";

import { chooseFile } from "../browser/fileDialogs";
import { simulator } from "../simulator/simulator";
import { PanelButton } from "./PanelButton";
import { usePhoneState } from "./usePhoneState";

async function openChosenFile(): Promise<void> {
  const file = await chooseFile();
  if (file) await simulator.openFile(file);
}

function SharedFile({ file, objectUrl }: { file: File; objectUrl: string }): ReactElement {
  return (
    <div className="shared-item">
      <strong>{file.name}</strong>
      {file.type === "video/mp4" && <p>An unedited copy: only a phone cuts and captions video.</p>}
      <div className="panel-row">
        <p>{formatByteSize(file.size)}</p>
        {file.name.endsWith(".floornote") && (
          <button type="button" onClick={() => void simulator.openFile(file)}>
            Open in Floornote
          </button>
        )}
        <a href={objectUrl} download={file.name}>
          Download
        </a>
      </div>
    </div>
  );
}

export function SharingSection(): ReactElement {
  const { lastShare, clipboardText } = usePhoneState();

  return (
    <section>
      <div className="panel-row">
        <h2>Shared from the app</h2>
        <PanelButton
          icon={FileImportIcon}
          label="Receive a file"
          onClick={() => void openChosenFile()}
        />
      </div>
      {!lastShare && clipboardText === null && <p>What you share or copy appears here.</p>}
      {lastShare && <SharedFile {...lastShare} />}
      {clipboardText !== null && (
        <div className="shared-item">
          <strong>Clipboard</strong>
          <pre>{clipboardText}</pre>
        </div>
      )}
    </section>
  );
}

import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import CallIncoming01Icon from "@hugeicons/core-free-icons/CallIncoming01Icon";
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import type { ReactElement } from "react";

import type { PermissionName } from "@/services/permissions";

import { DEFAULT_FREE_BYTES } from "../simulator/phone";
import { simulator } from "../simulator/simulator";
import { PanelButton } from "./PanelButton";
import { usePhoneState } from "./usePhoneState";

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: "camera", label: "Camera" },
  { name: "microphone", label: "Microphone" },
  { name: "gallery", label: "Gallery" },
];

const FREE_SPACE_OPTIONS = [
  { byteCount: DEFAULT_FREE_BYTES, label: "48 GB free" },
  { byteCount: 400e6, label: "400 MB free" },
  { byteCount: 80e6, label: "80 MB free" },
  { byteCount: 0, label: "Storage full" },
];

export function ConditionsSection(): ReactElement {
  const { permissions, areSettingsRequested, freeBytes, isInCall, shouldFailNextExport } =
    usePhoneState();

  return (
    <section>
      <h2>When things go wrong</h2>
      {areSettingsRequested && (
        <p role="status" className="settings-notice">
          A phone would open its settings now. Use these switches instead.
        </p>
      )}
      <div className="panel-row" role="group" aria-label="Permissions">
        {PERMISSIONS.map(({ name, label }) => (
          <label key={name}>
            <input
              type="checkbox"
              role="switch"
              checked={permissions[name] === "granted"}
              onChange={({ target }) => {
                simulator.setPermission(name, target.checked ? "granted" : "denied");
              }}
            />
            {label}
          </label>
        ))}
      </div>
      <div className="panel-grid">
        <select
          aria-label="Free storage"
          value={freeBytes}
          onChange={({ target }) => {
            simulator.setFreeBytes(Number(target.value));
          }}
        >
          {FREE_SPACE_OPTIONS.map(({ byteCount, label }) => (
            <option key={byteCount} value={byteCount}>
              {label}
            </option>
          ))}
        </select>
        <PanelButton
          icon={CallIncoming01Icon}
          label="Incoming call"
          disabled={isInCall}
          onClick={simulator.interruptRecording}
        />
        <PanelButton
          icon={Delete02Icon}
          label="Empty the gallery"
          onClick={() => void simulator.deleteGalleryAssets()}
        />
        <PanelButton
          icon={Alert02Icon}
          label="Fail next export"
          aria-pressed={shouldFailNextExport}
          onClick={simulator.failNextExport}
        />
      </div>
    </section>
  );
}

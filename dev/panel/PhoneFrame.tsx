import "./phoneFrame.css";

import ScreenRotationIcon from "@hugeicons/core-free-icons/ScreenRotationIcon";
import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";

import { Logo } from "@/components/ui/Logo";

import { APP_FRAME_ID } from "../browser/hostWindow";
import { PanelButton } from "./PanelButton";
import { usePhoneState } from "./usePhoneState";

const PORTRAIT_SIZE = { width: 390, height: 844 };
const LANDSCAPE_SIZE = { width: 844, height: 390 };

// The space that the panel, the rotate button, the bezel and the page margins take.
const RESERVED_WIDTH = 520;
const RESERVED_HEIGHT = 108;

export function PhoneFrame(): ReactElement {
  const { orientationMode } = usePhoneState();
  const windowSize = useWindowDimensions();
  const [isRotated, setIsRotated] = useState(false);

  const isLandscape = isRotated && orientationMode !== "portrait";
  const { width, height } = isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
  const scale = Math.min(
    1,
    (windowSize.width - RESERVED_WIDTH) / width,
    (windowSize.height - RESERVED_HEIGHT) / height,
  );

  return (
    <main className="phone-column">
      <div style={{ width: width * scale, height: height * scale }}>
        <div
          className="phone"
          data-landscape={isLandscape}
          style={{ width, height, transform: `scale(${scale})` }}
        >
          {/* The splash screen: the iframe is transparent until the app renders. */}
          <Logo size={96} />
          <iframe id={APP_FRAME_ID} title="Floornote" src={location.href} />
        </div>
      </div>
      <div className="phone-controls">
        <PanelButton
          icon={ScreenRotationIcon}
          label="Rotate"
          aria-pressed={isRotated}
          disabled={orientationMode === "locked"}
          onClick={() => {
            setIsRotated(!isRotated);
          }}
        />
        {isRotated && !isLandscape && <p>Only Recorder and Player turn.</p>}
        {orientationMode === "locked" && <p>Locked while recording.</p>}
      </div>
    </main>
  );
}

import "./panel.css";

import { type ReactElement, useEffect } from "react";

import { Logo } from "@/components/ui/Logo";
import { loadFonts } from "@/theme";

import { libraryName } from "../browser/library";
import { reinstallLibrary } from "../installation";
import { ConditionsSection } from "./ConditionsSection";
import { PhoneFrame } from "./PhoneFrame";
import { SharingSection } from "./SharingSection";
import { SpeechSection } from "./SpeechSection";

export function SimulatorPage(): ReactElement {
  useEffect(() => {
    void loadFonts();
  }, []);

  return (
    <div className="simulator-page">
      <PhoneFrame />
      <aside className="panel" aria-label="Simulator">
        <header>
          <Logo size={44} />
          <div>
            <h1>Floornote</h1>
            <p>The real app on a simulated phone</p>
          </div>
        </header>
        <SpeechSection />
        <SharingSection />
        <ConditionsSection />
        <footer>
          {libraryName === "demo" ? (
            <a href="/?library=empty">Try a fresh install</a>
          ) : (
            <a href="/">Open the demo library</a>
          )}
          <button type="button" onClick={reinstallLibrary}>
            Reset this library
          </button>
        </footer>
      </aside>
    </div>
  );
}

import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import type { ReactElement } from "react";

import { Icon } from "@/components/ui/Icon";

import { simulator } from "../simulator/simulator";
import { usePhoneState } from "./usePhoneState";

const EXAMPLES = [
  { wakePhrase: "Drop a pin", note: "knees soft on landing" },
  { wakePhrase: "Clip note", note: "Maya, left arm late on turn" },
  { wakePhrase: "Clip note", note: "back row, close the gap" },
];

function speakFormText(formData: FormData): void {
  const text = formData.get("text");
  if (typeof text === "string") void simulator.simulateSpeech(text);
}

export function SpeechSection(): ReactElement {
  const { isSpeaking } = usePhoneState();

  return (
    <section>
      <div className="panel-row">
        <h2>Talk to the phone</h2>
        {isSpeaking && <span className="speaking-badge">Speaking…</span>}
      </div>
      <p>
        Start a recording in the app, then click a phrase to say it. Stop to review your markers.
      </p>
      {EXAMPLES.map(({ wakePhrase, note }) => (
        <button
          key={note}
          type="button"
          className="phrase-button"
          onClick={() => void simulator.simulateSpeech(`${wakePhrase}, ${note}`)}
        >
          <Icon icon={Mic01Icon} size={16} color="primary" />
          <span>
            <strong>{wakePhrase}</strong>, {note}
          </span>
        </button>
      ))}
      <form className="panel-row" action={speakFormText}>
        <input
          name="text"
          aria-label="Words to say"
          placeholder="Clip note, your own words"
          autoComplete="off"
          required
        />
        <button type="submit" className="primary-button">
          Say
        </button>
      </form>
    </section>
  );
}

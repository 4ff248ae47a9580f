import { isTranscriptReset } from "../transcriptReset";

describe("isTranscriptReset", () => {
  it.each([
    ["clip note left arm", "late", 1000],
    ["clip note left arm", "late on turn", 0],
    ["drop a pin", "knees soft on landing", 0],
    ["clip note", "knees", 1000],
    ["clip note left arm", "clip", 1000],
    ["clip note arms on the turn", "on the beat", 1000],
    ["drop a pin arms", "drop a pin feet", 20_000],
    ["clip note left arm", "clip note right leg is bent", 20_000],
  ])("treats %j, then %j after %d ms, as a reset", (previous, next, pauseMs) => {
    expect(isTranscriptReset(previous.split(" "), next.split(" "), pauseMs)).toBe(true);
  });

  it.each([
    ["clip note", "clip note", 20_000],
    ["clip note", "clip note arms", 20_000],
    ["clip note", "clip", 200],
    ["clip note", "flip coat", 200],
    ["clip note", "clipnote", 1500],
    ["clip note knee soft", "clip note knees off", 1500],
    ["clip note five six seven eight", "clip note 5678", 1500],
    ["five six seven eight clip note", "5678 clip note", 1500],
    ["and we go from the top five six seven", "and we go from the top 5678", 20_000],
  ])("treats %j, then %j after %d ms, as a revision", (previous, next, pauseMs) => {
    expect(isTranscriptReset(previous.split(" "), next.split(" "), pauseMs)).toBe(false);
  });
});

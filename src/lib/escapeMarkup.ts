/** Escapes `text` for the content of an HTML element or a WebVTT cue, not for an attribute. */
export function escapeMarkup(text: string): string {
  return text.replace(/&/g, "&amp;").replace(/</g, "&lt;").replace(/>/g, "&gt;");
}

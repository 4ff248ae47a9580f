import type { ReportFonts } from "@/services/sharing";
import { lightColors } from "@/theme/palette";

/** `swap` keeps the text visible if a web view prints before it has decoded the font. */
function buildFontFace(weight: number, fontBase64: string): string {
  return `@font-face {
    font-family: Poppins; font-weight: ${weight}; font-display: swap;
    src: url(data:font/ttf;base64,${fontBase64});
  }`;
}

/** Each image floats, so that a long note continues under it at the full page width. */
export function buildReportStyles(fonts: ReportFonts): string {
  return `
    ${buildFontFace(400, fonts.regular)}
    ${buildFontFace(600, fonts.semiBold)}
    @page {
      size: A4; margin: 40pt;
      @bottom-right {
        content: counter(page) " / " counter(pages);
        color: ${lightColors.textMuted}; font: 8pt Poppins, sans-serif;
      }
    }
    * { box-sizing: border-box; margin: 0; }
    body {
      color: ${lightColors.text}; font: 11pt/1.55 Poppins, sans-serif; overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact; print-color-adjust: exact;
    }
    h1, h2 { color: ${lightColors.heading}; font-weight: 600; }

    header { padding-bottom: 14pt; border-bottom: 2pt solid ${lightColors.primary}; }
    .branding { display: flex; align-items: center; gap: 7pt; color: ${lightColors.primary}; }
    .branding svg { width: 22pt; height: 22pt; }
    .app-name { flex: 1; font-size: 12pt; font-weight: 600; }
    .overline {
      font-size: 8pt; font-weight: 600; letter-spacing: 0.1em; text-transform: uppercase;
    }
    h1 { margin: 18pt 0 12pt; font-size: 24pt; line-height: 1.2; }
    dl { display: flex; gap: 32pt; }
    dt { color: ${lightColors.textMuted}; white-space: nowrap; }
    dd { font-weight: 600; }

    article { display: flow-root; padding: 12pt 0 8pt; break-inside: avoid; }
    article:not(:last-child) { border-bottom: 0.75pt solid ${lightColors.divider}; }
    img { float: left; width: 43.5%; margin: 0 16pt 4pt 0; border-radius: 8pt; }
    .portrait article:not(:only-child) img { width: 19%; }
    .landscape article:only-child img { width: 100%; margin: 0 0 14pt; }
    article:first-child { break-inside: auto; }

    h2 { margin-bottom: 6pt; font-size: 12pt; }
    .number, .student {
      display: inline-block; border-radius: 10pt;
      font-size: 9pt; line-height: 20pt; vertical-align: 1pt;
    }
    .number {
      min-width: 20pt; margin-right: 4pt; padding: 0 4pt; text-align: center;
      background: ${lightColors.marker}; color: ${lightColors.onMarker};
    }
    time { margin-right: 4pt; }
    .student {
      margin-bottom: 2pt; padding: 0 8pt;
      background: ${lightColors.primaryTint}; color: ${lightColors.primary};
    }
    .note { font-size: 11.5pt; white-space: pre-line; }
  `;
}

import { formatTimecode } from "@/domain/timecode";
import { escapeMarkup } from "@/lib/escapeMarkup";
import type { ReportFonts } from "@/services/sharing";
import { logoColors } from "@/theme/palette";

import { buildReportStyles } from "./reportStyles";

export type ReportHeader = {
  appName: string;
  /** The kind of document, such as "Class report". */
  heading: string;
  title: string;
  details: { label: string; value: string }[];
};

export type ReportEntry = {
  number: number;
  timeMs: number;
  note: string;
  studentNames: string[];
  jpegBase64: string;
};

type Report = { header: ReportHeader; entries: readonly ReportEntry[]; isPortrait: boolean };

/** The geometry of `assets/logo.svg`, with rounded corners. */
const LOGO_SVG = `<svg viewBox="0 0 1024 1024">
  <rect width="1024" height="1024" rx="260" fill="${logoColors.gradientEnd}"/>
  <rect x="196" y="772" width="632" height="44" rx="22" fill="${logoColors.track}"/>
  <rect x="196" y="772" width="338" height="44" rx="22" fill="${logoColors.progress}"/>
  <path fill="${logoColors.pin}" fill-rule="evenodd"
    d="M512 186c-128 0-226 98-226 222 0 132 128 246 196 302a47 47 0 0 0 60 0c68-56 196-170 196-302
      0-124-98-222-226-222z
      M446 336c0-19 20-30 36-21l124 74c16 9 16 32 0 41l-124 74c-16 9-36-2-36-21z"/>
</svg>`;

function buildHeaderHtml({ appName, heading, title, details }: ReportHeader): string {
  const detailElements = details.map(
    ({ label, value }) =>
      `<div><dt class="overline">${escapeMarkup(label)}</dt><dd>${escapeMarkup(value)}</dd></div>`,
  );
  return `<header>
    <div class="branding">
      ${LOGO_SVG}
      <span class="app-name">${escapeMarkup(appName)}</span>
      <span class="overline">${escapeMarkup(heading)}</span>
    </div>
    <h1 dir="auto">${escapeMarkup(title)}</h1>
    <dl>${detailElements.join("")}</dl>
  </header>`;
}

function buildEntryHtml({ number, timeMs, note, studentNames, jpegBase64 }: ReportEntry): string {
  const studentElements = studentNames.map(
    (name) => `<span class="student">${escapeMarkup(name)}</span>`,
  );
  return `<article>
    <img alt="" src="data:image/jpeg;base64,${jpegBase64}">
    <h2>
      <span class="number">${number}</span>
      <time>${formatTimecode(timeMs)}</time>
      ${studentElements.join(" ")}
    </h2>
    <p class="note" dir="auto">${escapeMarkup(note)}</p>
  </article>`;
}

/** Returns a self-contained document for A4 pages: it refers to no file or URL. */
export function buildReportHtml(
  { header, entries, isPortrait }: Report,
  fonts: ReportFonts,
): string {
  return `<!doctype html>
    <html>
      <head>
        <meta charset="utf-8">
        <title>${escapeMarkup(header.title)}</title>
        <style>${buildReportStyles(fonts)}</style>
      </head>
      <body>
        ${buildHeaderHtml(header)}
        <main class="${isPortrait ? "portrait" : "landscape"}">
          ${entries.map(buildEntryHtml).join("")}
        </main>
      </body>
    </html>`;
}

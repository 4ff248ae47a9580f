import { DateTime } from "luxon";

import { i18n } from ".";

const MINUTE_MS = 60_000;
const FEW_SECONDS_MS = 10_000;

// For "en-US" luxon uses its built-in names, so the output is the same on every JavaScript engine.
export const DATE_OPTIONS = { locale: "en-US" };

/** Formats `isoDateTime` in the local time zone: `Tue 5 Jan`. */
export function formatDate(isoDateTime: string): string {
  return DateTime.fromISO(isoDateTime, DATE_OPTIONS).toFormat("ccc d LLL");
}

/** Formats `isoDateTime` in the local time zone: `Tue 5 Jan, 18:00`. */
export function formatDateTime(isoDateTime: string): string {
  return DateTime.fromISO(isoDateTime, DATE_OPTIONS).toFormat("ccc d LLL, HH:mm");
}

/** Formats `isoDateTime` in the local time zone: `Tue 5 Jan 2027, 18:00`. */
export function formatFullDateTime(isoDateTime: string): string {
  return DateTime.fromISO(isoDateTime, DATE_OPTIONS).toFormat("ccc d LLL yyyy, HH:mm");
}

/** Formats `sizeBytes` in decimal units, as iOS and Android report storage: `850 MB`, `3.4 GB`. */
export function formatByteSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1e3);
  if (kilobytes < 1000) return i18n.t("common.size.kilobytes", { size: kilobytes });

  const megabytes = Math.round(sizeBytes / 1e6);
  if (megabytes < 1000) return i18n.t("common.size.megabytes", { size: megabytes });

  return i18n.t("common.size.gigabytes", { size: Math.round(sizeBytes / 1e8) / 10 });
}

/** Formats whole minutes, truncated: `45 min`, `2 h`, `3 h 20 min`. */
export function formatHoursAndMinutes(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;

  if (totalMinutes < 1) return i18n.t("common.duration.underMinute");
  if (hours === 0) return i18n.t("common.duration.minutes", { minutes });
  if (minutes === 0) return i18n.t("common.duration.hours", { hours });
  return i18n.t("common.duration.hoursAndMinutes", { hours, minutes });
}

/** Formats an estimate to the nearest minute: `About 3 min left`. */
export function formatTimeLeft(remainingMs: number): string {
  if (remainingMs < FEW_SECONDS_MS) return i18n.t("common.timeLeft.seconds");
  if (remainingMs < MINUTE_MS) return i18n.t("common.timeLeft.underMinute");

  const roundedMs = Math.round(remainingMs / MINUTE_MS) * MINUTE_MS;
  return i18n.t("common.timeLeft.approximate", { duration: formatHoursAndMinutes(roundedMs) });
}

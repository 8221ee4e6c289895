/**
 * The part of an event that is sent to Google. Notes, children and ticks are not.
 *
 * @typedef {{ title: string, dueDate: string, time: string | null, supplies: string[] }} ExportContent
 */

/** Returns the ExportContent as JSON, the form stored in `googleExportedContent`. */
export function serializeExportContent({ title, dueDate, time }, supplies) {
  return JSON.stringify({ title, dueDate, time, supplies: supplies.map(({ label }) => label) });
}

/** Google accepts ids of the characters a-v and 0-9, which a UUID without hyphens satisfies. */
export function convertToGoogleEventId(uuid) {
  return uuid.replaceAll('-', '').toLowerCase();
}

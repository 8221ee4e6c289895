import { getLocalDate, isSameYear } from '../utils/dates';
import { formatDate } from './format';

/** Formats the day of the scan, with its year when that differs from the year of `today`. */
export function formatScanDate(t, { scannedAt }, today) {
  const date = getLocalDate(scannedAt);
  return formatDate(t, date, isSameYear(date, today) ? 'monthDay' : 'full');
}

export function describeScanDate(t, newsletter, today) {
  const date = formatScanDate(t, newsletter, today);
  return newsletter.photoPath
    ? t('newsletter.scannedOn', { date })
    : t('newsletter.pastedOn', { date });
}

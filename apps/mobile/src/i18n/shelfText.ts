import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { ShelfItem, ShelfSummary } from '../models/shelfItem';
import { i18n } from '.';
import { formatDate } from './formatDate';
import { describeItemCount, formatBytes } from './itemText';

const MAX_RELATIVE_HOURS = 12;
const MAX_RELATIVE_DAYS = 6;

/** Returns a text such as `2 min ago`, `Yesterday` or `3 Jan 2027`. */
export function describeAge(timestamp: number, now = Date.now()): string {
  const minutes = differenceInMinutes(now, timestamp);
  const hours = differenceInHours(now, timestamp);
  const days = differenceInCalendarDays(now, timestamp);
  if (minutes < 1) return i18n.t('shelf.age.now');
  if (hours < 1) return i18n.t('shelf.age.minutes', { count: minutes });
  if (days === 0 || hours <= MAX_RELATIVE_HOURS)
    return i18n.t('shelf.age.hours', { count: hours });
  return days <= MAX_RELATIVE_DAYS
    ? i18n.t('shelf.age.days', { count: days })
    : formatDate(timestamp);
}

/** Returns a text such as `212 KB · 1 hour ago`. */
export function describeShelfItem({ content, addedAt }: ShelfItem): string {
  const summary =
    content.kind === 'file'
      ? formatBytes(content.sizeBytes)
      : i18n.t(`shelf.kinds.${content.kind}`);
  return `${summary} · ${describeAge(addedAt)}`;
}

/** Returns a text such as `4 items · 9.8 MB`. */
export function describeShelfSummary(summary: ShelfSummary): string {
  const countText = describeItemCount(summary.itemCount);
  return summary.fileCount > 0
    ? `${countText} · ${formatBytes(summary.totalBytes)}`
    : countText;
}

import type { InputItem } from '../models/inputItem';
import { getItemKind } from '../models/itemKind';
import { i18n } from '.';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'] as const;

function findUnitIndex(byteCount: number): number {
  const index = Math.floor(Math.log2(Math.max(1, byteCount)) / 10);
  return Math.min(index, BYTE_UNITS.length - 1);
}

function scaleBytes(byteCount: number, unitIndex: number): string {
  const value = byteCount / 1024 ** unitIndex;
  return String(Number(value.toFixed(value < 100 && unitIndex > 1 ? 1 : 0)));
}

/** Returns a size such as `212 KB` or `11.2 MB`. */
export function formatBytes(byteCount: number): string {
  const unitIndex = findUnitIndex(byteCount);
  return i18n.t(`actions.bytes.${BYTE_UNITS[unitIndex] ?? 'B'}`, {
    value: scaleBytes(byteCount, unitIndex),
  });
}

/** Returns a text such as `48 of 71 MB`. */
export function formatByteProgress(
  completedBytes: number,
  totalBytes: number
): string {
  return i18n.t('actions.partOfTotal', {
    part: scaleBytes(completedBytes, findUnitIndex(totalBytes)),
    total: formatBytes(totalBytes),
  });
}

export function describeItemCount(count: number): string {
  return i18n.t('actions.items.mixed', { count });
}

/** Returns a text such as `3 photos`, or `3 items` for mixed kinds. */
export function describeItems(items: readonly InputItem[]): string {
  const [kind, otherKind] = new Set(items.map(getItemKind));
  return kind && !otherKind
    ? i18n.t(`actions.items.${kind}`, { count: items.length })
    : describeItemCount(items.length);
}

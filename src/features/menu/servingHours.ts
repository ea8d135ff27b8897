import { set } from 'date-fns/set';

import type { OwnKitchen } from '@api/endpoints/menu';
import { i18n, type Formatters } from '@app/i18n';

/** Converts `wallTime` ("HH:MM") to that time today, for the picker and the formatters. */
export function parseWallTime(wallTime: string): Date {
  const [hours, minutes] = wallTime.split(':').map(Number);
  return set(new Date(), { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function formatWallTime(date: Date): string {
  return [date.getHours(), date.getMinutes()].map(part => String(part).padStart(2, '0')).join(':');
}

export function formatServingHours(
  { opensAt, closesAt }: OwnKitchen,
  format: Formatters,
): string | null {
  if (!opensAt || !closesAt) return null;
  return i18n.t('menu:servingHours', {
    opensAt: format.time(parseWallTime(opensAt)),
    closesAt: format.time(parseWallTime(closesAt)),
  });
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { getServerTime } from '@app/store/clockStore';
import { formatDuration } from '@utils/time';

import { i18n, type Language } from './i18n';

type DateInput = string | number | Date;

export interface Formatters {
  time: (value: DateInput) => string;
  date: (value: DateInput, now?: DateInput) => string;
  day: (value: DateInput, now?: DateInput) => string;
  dateTime: (value: DateInput, now?: DateInput) => string;
  relative: (value: DateInput, now?: DateInput) => string;
  duration: (durationMs: number) => string;
}

export const LOCALES: Record<Language, string> = { es: 'es-MX', en: 'en-US' };
const MAX_RELATIVE_DAYS = 6;

export function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language, 'common');
  const locale = LOCALES[language];
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    hour12: true,
  });
  const dateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const dateWithYearFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  function formatTime(value: DateInput): string {
    return timeFormat.format(new Date(value));
  }

  function formatDate(value: DateInput, now: DateInput = getServerTime()): string {
    const date = new Date(value);
    const isCurrentYear = date.getFullYear() === new Date(now).getFullYear();
    return (isCurrentYear ? dateFormat : dateWithYearFormat).format(date);
  }

  function formatDay(value: DateInput, now: DateInput = getServerTime()): string {
    const dayOffset = differenceInCalendarDays(value, now);
    if (dayOffset === 0) return t('time.today');
    if (dayOffset === -1) return t('time.yesterday');
    if (dayOffset === 1) return t('time.tomorrow');
    return formatDate(value, now);
  }

  function formatDateTime(value: DateInput, now: DateInput = getServerTime()): string {
    return t('time.dayAndTime', { day: formatDay(value, now), time: formatTime(value) });
  }

  function formatRelative(value: DateInput, now: DateInput = getServerTime()): string {
    const minutes = differenceInMinutes(now, value);
    const hours = Math.floor(minutes / 60);
    const days = differenceInCalendarDays(now, value);
    if (minutes < 1) return t('time.now');
    if (hours < 1) return t('time.minutesAgo', { count: minutes });
    if (hours < 24) return t('time.hoursAgo', { count: hours });
    if (days <= MAX_RELATIVE_DAYS) return t('time.daysAgo', { count: days });
    return formatDate(value, now);
  }

  return {
    time: formatTime,
    date: formatDate,
    day: formatDay,
    dateTime: formatDateTime,
    relative: formatRelative,
    duration: formatDuration,
  };
}

// Constructing an Intl.DateTimeFormat is slow on Hermes, so list rows share these instances.
const spanishFormatters = createFormatters('es');
const englishFormatters = createFormatters('en');

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return language === 'en' ? englishFormatters : spanishFormatters;
}

import { z } from 'zod';

import { i18n } from '@app/i18n';
import { formatMoney, parseMoney } from '@utils/money';
import { parsePhone } from '@utils/phone';
import { countCharacters } from '@utils/text';

// Messages are translated during validation, so module-level schemas follow a language change.

interface Range {
  min?: number;
  max: number;
}

const MONEY_ERROR_KEYS = {
  invalid: 'validation.moneyInvalid',
  ambiguous: 'validation.moneyAmbiguous',
  tooManyDecimals: 'validation.moneyDecimals',
} as const;

const trimmedText = z.string().trim().normalize('NFC');
const presentText = trimmedText.min(1, { error: () => i18n.t('validation.required') });

function rejectValue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

function limitLength(schema: z.ZodString, max: number): z.ZodString {
  return schema.refine(text => countCharacters(text) <= max, {
    error: () => i18n.t('validation.tooLong', { max }),
  });
}

function limitRange({ min = 0, max }: Range, formatLimit: (limit: number) => string): z.ZodNumber {
  return z
    .number({ error: () => i18n.t('validation.max', { max: formatLimit(max) }) })
    .min(min, { error: () => i18n.t('validation.min', { min: formatLimit(min) }) })
    .max(max, { error: () => i18n.t('validation.max', { max: formatLimit(max) }) });
}

function convertToAmount(text: string, context: z.RefinementCtx): number {
  const result = parseMoney(text);
  return result.ok ? result.amount : rejectValue(context, i18n.t(MONEY_ERROR_KEYS[result.error]));
}

export function requiredText(maxCharacters: number) {
  return limitLength(presentText, maxCharacters);
}

export function optionalText(maxCharacters: number) {
  return limitLength(trimmedText, maxCharacters).transform(text => text || null);
}

export function moneyField(range: Range) {
  return presentText.transform(convertToAmount).pipe(limitRange(range, formatMoney));
}

export function optionalMoneyField(range: Range) {
  return trimmedText
    .transform((text, context) => (text ? convertToAmount(text, context) : null))
    .pipe(limitRange(range, formatMoney).nullable());
}

export function integerField(range: Range) {
  return presentText
    .regex(/^\d+$/, { error: () => i18n.t('validation.integer') })
    .transform(Number)
    .pipe(limitRange(range, String));
}

export function phoneField() {
  return presentText.transform(
    (text, context) => parsePhone(text) ?? rejectValue(context, i18n.t('validation.phone')),
  );
}

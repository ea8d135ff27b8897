type MoneyParseError = 'invalid' | 'ambiguous' | 'tooManyDecimals';
export type MoneyParseResult = { ok: true; amount: number } | { ok: false; error: MoneyParseError };

/** The limit of a price and of a delivery cost. */
export const MAX_PRICE_MXN = 5000;

const wholeFormat = new Intl.NumberFormat('es-MX', { maximumFractionDigits: 0 });
const centsFormat = new Intl.NumberFormat('es-MX', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

const CURRENCY_MARKS = /^(mxn?)?\s*\$?\s*|\s*(\$|mxn|pesos?)$/gi;
const UNGROUPED = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d{0,2})?$/;
const SPACE_GROUPED = /^[1-9]\d{0,2}(\s\d{3})+([.,]\d{1,2})?$/;
const DOT_GROUPED_WITH_CENTS = /^[1-9]\d{0,2}(\.\d{3})+,\d{1,2}$/;
// "1.200" is 1,200 pesos to some people and 1.20 to others.
const DOT_GROUPED = /^[1-9]\d{0,2}\.\d{3}$/;
const EXTRA_DECIMALS = /^[\d,]*\.\d{3,}$/;

function convertToCents(amount: number): number {
  return Math.round(amount * 100);
}

export function formatMoney(amount: number): string {
  const format = convertToCents(amount) % 100 === 0 ? wholeFormat : centsFormat;
  return `${amount < 0 ? '-' : ''}$${format.format(Math.abs(amount))}`;
}

/** The text that prefills a money field. */
export function formatMoneyInput(amount: number | null = null): string {
  return amount === null ? '' : amount.toFixed(Number.isInteger(amount) ? 0 : 2);
}

/** Adds in cents, because 19.9 * 3 + 10 is not 69.7 in floating point. */
export function calculateTotal(unitPrice: number, quantity: number, extraAmount = 0): number {
  return (convertToCents(unitPrice) * quantity + convertToCents(extraAmount)) / 100;
}

export function parseMoney(input: string): MoneyParseResult {
  const text = input.normalize('NFKC').trim().replace(CURRENCY_MARKS, '');

  if (COMMA_GROUPED.test(text)) return { ok: true, amount: Number(text.replace(/,/g, '')) };
  if (UNGROUPED.test(text) || SPACE_GROUPED.test(text)) {
    return { ok: true, amount: Number(text.replace(/\s/g, '').replace(',', '.')) };
  }
  if (DOT_GROUPED_WITH_CENTS.test(text)) {
    return { ok: true, amount: Number(text.replace(/\./g, '').replace(',', '.')) };
  }
  if (DOT_GROUPED.test(text)) return { ok: false, error: 'ambiguous' };
  return { ok: false, error: EXTRA_DECIMALS.test(text) ? 'tooManyDecimals' : 'invalid' };
}

// Numbers copied from a contact card or WhatsApp carry invisible direction marks and Unicode dashes.
const SEPARATORS = /[\s().\u200e\u200f\u202a-\u202e\u2010-\u2015-]/g;
const MEXICAN_NUMBER = /^(?:(?:\+|00)?521?|044|045|01)?(\d{10})$/;

/** Returns the number as +52 and ten digits, or null if input is not a Mexican number. */
export function parsePhone(input: string): string | null {
  const nationalNumber = MEXICAN_NUMBER.exec(input.replace(SEPARATORS, ''))?.[1];
  return nationalNumber ? `+52${nationalNumber}` : null;
}

/** Groups the national digits; Mexico City, Guadalajara and Monterrey have two-digit area codes. */
export function formatPhone(phone: string): string {
  const digits = phone.slice(-10);
  const groups = /^(55|56|33|81)/.test(digits) ? /(\d{2})(\d{4})(\d{4})/ : /(\d{3})(\d{3})(\d{4})/;
  return digits.replace(groups, '$1 $2 $3');
}

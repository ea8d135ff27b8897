// Without these words, "Cocina de Lupita" and "Cocina de Rosa" have different initials.
const CONNECTOR_PATTERN = /^(de|del|el|la|las|los|y)$/i;

/** Counts code points, as the server does; String.length counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function getInitials(name: string): string {
  const words = name.normalize('NFC').trim().split(/\s+/);
  const significantWords = words.filter(word => !CONNECTOR_PATTERN.test(word));
  return (significantWords.length > 0 ? significantWords : words)
    .slice(0, 2)
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

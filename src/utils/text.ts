/** Counts code points, as the server does; String.length counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function getInitials(name: string): string {
  const words = name.normalize('NFC').trim().split(/\s+/);
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

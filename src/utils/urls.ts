import type { Coordinates } from './distance';

/** A universal link: it opens the Google Maps app where installed and the browser elsewhere. */
export function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  const destination = encodeURIComponent(`${lat},${lng}`);
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

export function buildWhatsAppUrl(phone: string, text?: string): string {
  const url = `https://wa.me/${phone.replace(/\D/g, '')}`;
  return text ? `${url}?text=${encodeURIComponent(text)}` : url;
}

/** The API returns media paths relative to its own address; local file URIs pass through. */
export function resolveMediaUrl(uri: string, apiUrl: string): string {
  return uri.startsWith('/') ? `${apiUrl}${uri}` : uri;
}

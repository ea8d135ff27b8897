import { Platform } from 'react-native';

import type { Coordinates } from './distance';

/** Opens the system's maps app. An HTTPS link needs no declared scheme and falls back to a browser. */
export function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  const destination = `${lat},${lng}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

export function buildWhatsAppUrl(phone: string, text?: string): string {
  const url = `https://wa.me/${phone.replace(/\D/g, '')}`;
  return text ? `${url}?text=${encodeURIComponent(text)}` : url;
}

/** The API returns media paths relative to its own address; local file URIs pass through. */
export function resolveMediaUrl(uri: string, apiUrl: string): string {
  return uri.startsWith('/') ? `${apiUrl}${uri}` : uri;
}

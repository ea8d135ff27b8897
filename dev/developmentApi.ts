const DEVELOPMENT_API_PORT = 8000;

/** `npm run dev` serves the API on the same host as Metro. */
export function getDevelopmentApiUrl(metroHostname: string): string {
  return `http://${metroHostname}:${DEVELOPMENT_API_PORT}`;
}

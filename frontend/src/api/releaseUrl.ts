/** Returns apiUrl without a trailing slash. Throws unless it is an HTTPS address. */
export function parseReleaseApiUrl(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`KINSPOON_API_URL must start with "https://" in a release build, but is ${JSON.stringify(apiUrl)}`);
  }
  return apiUrl.replace(/\/$/, '');
}

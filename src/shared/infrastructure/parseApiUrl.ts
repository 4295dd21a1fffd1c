const HTTPS_BASE_URL_PATTERN = /^https:\/\/[^\s/?#][^\s?#]*$/;

/** Validates a release build's `RIDGECAP_API_URL`, and removes trailing slashes so that paths can be appended. */
export function parseApiUrl(apiUrl = ''): string {
  if (!HTTPS_BASE_URL_PATTERN.test(apiUrl)) {
    throw new Error(`RIDGECAP_API_URL must be an https:// URL with no query or fragment, got "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}

const INVITE_LINK_PATTERN = /^ridgecap:\/\/invite\/?\?code=([0-9A-Z]{8})&email=([^&#]*)$/;

/** Parses the link that the server's invite page builds. Returns null for any other URL. */
export function parseInviteLink(url: string): { code: string; email: string } | null {
  const [, code, encodedEmail = ''] = INVITE_LINK_PATTERN.exec(url) ?? [];
  try {
    return code ? { code, email: decodeURIComponent(encodedEmail) } : null;
  } catch {
    // `encodedEmail` has a malformed percent escape.
    return null;
  }
}

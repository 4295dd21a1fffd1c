const ZERO_WIDTH_SPACE = '\u200B';

/** For display only. An address that is wider than its row then breaks before the @, not inside a word. */
export function formatWrappableEmail(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}

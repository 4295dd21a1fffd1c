const ZERO_WIDTH_SPACE = '\u200B';

/**
 * An address that is wider than its row then breaks before the @, not inside a word. Do not use it in
 * selectable text: a copied address would contain the zero-width space.
 */
export function formatWrappableEmail(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}

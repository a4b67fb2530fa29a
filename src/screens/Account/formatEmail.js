/** Adds a zero-width space, so that a long address wraps before the @ and not inside a word. */
export function formatEmail(email = '') {
  return email.replace('@', '\u200b@');
}

export const CODE_LENGTH = 6;

// Copying from a contact card or a message can add invisible format characters.
const FORMAT_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const EMAIL_PATTERN = /^[^\s@<>,]+@[^\s@<>,.]+(\.[^\s@<>,.]+)+$/;
const MAX_EMAIL_LENGTH = 254;

/** @returns {string | null} The address as the server stores it, or null when text is not one. */
export function parseEmail(text) {
  const email = text.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

/** Extracts up to six digits from typed text, or the code from a pasted sentence. */
export function parseSignInCode(text) {
  const normalized = text.normalize('NFKC');
  return normalized.match(/\b\d{6}\b/)?.[0] ?? normalized.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

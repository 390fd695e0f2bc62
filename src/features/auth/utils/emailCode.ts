export const EMAIL_CODE_LENGTH = 6;

/** Reduces typed or pasted text, such as "123 456" or full-width digits, to the code's digits. */
export function normalizeEmailCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}

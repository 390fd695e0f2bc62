const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a typed non-negative decimal. Accepts a decimal comma, surrounding spaces and full-width
 * characters; returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a number as people type it, with a decimal point or a decimal comma.
 * Returns null for blank text, and NaN for text that is not one number.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(',', '.')
    .replace(/^[−–]/, '-');
  if (normalizedText === '') return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

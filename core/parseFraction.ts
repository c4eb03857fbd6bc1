const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/;
const FRACTION_PATTERN = /^([-−–]?)\s*(?:(\d+)[\s-]+)?(\d+)[/⁄](\d+)$/;

/**
 * Parses "1/8", "8 3/4", "8-3/4" or "28½". Returns null for other text, and for an
 * improper fraction, because "281/2" is more probably 28 1/2 without its space.
 */
export function parseFraction(text: string): number | null {
  // NFKC expands "½" to "1⁄2", which would otherwise join the preceding digits.
  const match = FRACTION_PATTERN.exec(
    text.replace(VULGAR_FRACTION_PATTERN, ' $&').normalize('NFKC').trim(),
  );
  if (!match) return null;
  const [, minusSign, integerPart = 0, numerator, denominator] = match;
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1
    ? (minusSign ? -1 : 1) * (Number(integerPart) + fraction)
    : null;
}

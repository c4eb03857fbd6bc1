const UNIT_SUFFIX_PATTERN = /[a-z#"'”’″][a-z/'’]*\.?\s*$/i;

/** Spellings other than the symbol itself. */
const UNIT_ALIAS_PATTERNS: Partial<Record<string, RegExp>> = {
  m: /^(metre|meter)s?$/,
  yd: /^(y|yds|yards?)$/,
  in: /^(["”″]|''|’’|inch(es)?)$/,
  lb: /^(#|lbs|pounds?)$/,
  gr: /^(gn|grains?)$/,
  s: /^(sec|second)s?$/,
  'km/h': /^(kph|kmh)$/,
};

/** Removes a trailing spelling of `unitSymbol`, as in `10m` or `60#`. Any other unit stays. */
export function removeUnitSuffix(text: string, unitSymbol: string): string {
  return text.replace(UNIT_SUFFIX_PATTERN, suffix => {
    const spelling = suffix.trim().replace('.', '').toLowerCase();
    return spelling === unitSymbol ||
      UNIT_ALIAS_PATTERNS[unitSymbol]?.test(spelling)
      ? ''
      : suffix;
  });
}

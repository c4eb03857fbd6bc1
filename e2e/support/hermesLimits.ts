/**
 * Runs in the page, so that code that would throw on Hermes also throws in Chromium.
 * `TextDecoder` remains, because Lottie's browser build needs it.
 */
export function removeFeaturesAbsentFromHermes() {
  // The phone entries polyfill PluralRules.
  const INTL_MEMBERS = [
    'Collator',
    'DateTimeFormat',
    'NumberFormat',
    'PluralRules',
    'getCanonicalLocales',
  ];
  const listMembersExcept = (owner, keptNames) =>
    Object.getOwnPropertyNames(owner).filter(name => !keptNames.includes(name));

  for (const [owner, names] of [
    [globalThis, ['structuredClone']],
    [AbortSignal, ['any', 'timeout']],
    [AbortSignal.prototype, ['reason', 'throwIfAborted']],
    [Array, ['fromAsync']],
    [Array.prototype, ['toSorted']],
    [Crypto.prototype, ['randomUUID', 'subtle']],
    [Intl, listMembersExcept(Intl, INTL_MEMBERS)],
    [
      Iterator.prototype,
      listMembersExcept(Iterator.prototype, ['constructor']),
    ],
    [Map, ['groupBy']],
    [Object, ['groupBy']],
  ]) {
    for (const name of names) Reflect.deleteProperty(owner, name);
  }
}

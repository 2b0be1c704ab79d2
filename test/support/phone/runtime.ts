const MISSING_FROM_HERMES = [
  [globalThis, ['crypto', 'FinalizationRegistry', 'Iterator', 'WebAssembly']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [Set.prototype, ['difference', 'intersection', 'isDisjointFrom', 'isSubsetOf', 'union']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
];

/** Trades Node's globals for those of a phone. The entry then adds Expo's, such as URL. */
export function installPhoneRuntime() {
  for (const [owner, names] of MISSING_FROM_HERMES) for (const name of names) delete owner[name];
  require('react-native/Libraries/Core/setUpXHR');
  globalThis.requestIdleCallback = (callback) => setTimeout(callback);
  globalThis.cancelIdleCallback = (timer) => clearTimeout(timer);
}

/** Caches `createKey` per distinct text. Most fields repeat a few values across a collection. */
export function memoizeText(createKey: (text: string) => string): (text: string) => string {
  // es-toolkit's `memoize` does two look-ups per hit, which shows in a loop over every item.
  const keysByText = new Map<string, string>();
  return (text) => {
    let key = keysByText.get(text);
    if (key === undefined) {
      key = createKey(text);
      keysByText.set(text, key);
    }
    return key;
  };
}

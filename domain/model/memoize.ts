/** Returns `calculate` with its results kept in `cache`. */
export function memoize<Key, Result extends object>(
  calculate: (key: Key) => Result,
  cache = new Map<Key, Result>(),
): (key: Key) => Result {
  return (key) => {
    let result = cache.get(key);
    if (result === undefined) {
      result = calculate(key);
      cache.set(key, result);
    }
    return result;
  };
}

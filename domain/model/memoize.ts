interface Cache<Key, Result> {
  get(key: Key): Result | undefined;
  set(key: Key, result: Result): unknown;
}

/** Returns `calculate` with its results kept in `cache`. */
export function memoize<Key, Result extends object>(
  calculate: (key: Key) => Result,
  cache: Cache<Key, Result> = new Map<Key, Result>(),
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

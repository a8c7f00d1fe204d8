const MAX_RESULTS = 64;

/** Keeps a pure function's recent results, so that a tick works out no path or colour again. */
export function memoize<Args extends (string | number)[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = args.join();
    const result = results.get(key) ?? compute(...args);
    if (results.size > MAX_RESULTS) results.clear();
    results.set(key, result);
    return result;
  };
}

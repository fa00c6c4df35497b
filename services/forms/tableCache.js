const MAX_CACHED_KEYS = 10000;

/**
 * Reads rows by key, many keys in one query, and remembers the answers. `sql` takes the keys as a
 * JSON array and names them `key`; `add` folds a row into its key's value, which starts as null.
 * Resolves to a Map that has every key asked for.
 */
export function createTableCache(content, sql, add) {
  let cache = new Map();

  return async (keys) => {
    if (cache.size > MAX_CACHED_KEYS) cache = new Map();
    const known = cache;
    const missing = [];
    for (const key of keys) if (!known.has(key)) missing.push(key);
    if (missing.length === 0) return known;
    const rows = await content.all(sql, [JSON.stringify(missing)]);
    for (const key of missing) known.set(key, null);
    for (const row of rows) known.set(row.key, add(row, known.get(row.key)));
    return known;
  };
}

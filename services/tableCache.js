/**
 * Reads rows by key, many keys in one query, and remembers the answers. `sql` takes the keys as a
 * JSON array and returns them in `keyColumn`; `add` folds a row into its key's value, which starts as null.
 * Resolves to a Map that has every key asked for.
 */
export function createTableCache(content, sql, add, { keyColumn = 'key', limit = 10000 } = {}) {
  let cache = new Map();

  return async (keys) => {
    if (cache.size > limit) cache = new Map();
    const known = cache;
    const missing = [];
    for (const key of keys) if (!known.has(key)) missing.push(key);
    if (missing.length === 0) return known;
    const rows = await content.all(sql, [JSON.stringify(missing)]);
    for (const key of missing) known.set(key, null);
    for (const row of rows) known.set(row[keyColumn], add(row, known.get(row[keyColumn])));
    return known;
  };
}

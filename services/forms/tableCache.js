const MAX_CACHED_KEYS = 20000;

/**
 * Reads one column of a table by key, many keys in one query, and remembers the answers.
 * Resolves to a Map that has every key asked for: the unpacked value, or null if there is no row.
 */
export function createTableCache(content, { table, key, column, unpack }) {
  const sql = `SELECT ${key} AS key, ${column} AS data FROM ${table}
    WHERE ${key} IN (SELECT value FROM json_each(?))`;
  let cache = new Map();

  return async (keys) => {
    if (cache.size > MAX_CACHED_KEYS) cache = new Map();
    const known = cache;
    const missing = [];
    for (const wanted of keys) if (!known.has(wanted)) missing.push(wanted);
    if (missing.length === 0) return known;
    const rows = await content.all(sql, [JSON.stringify(missing)]);
    for (const wanted of missing) known.set(wanted, null);
    for (const row of rows) known.set(row.key, unpack(row.data));
    return known;
  };
}

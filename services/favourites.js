export function createFavourites({ user }) {
  return {
    /** Newest first. The key is kept so that a favourite can be named even if its headword is gone. */
    list: (limit = -1) =>
      user.all(
        'SELECT headword_id AS headwordId, key FROM favourite ORDER BY created_at DESC LIMIT ?',
        [limit],
      ),

    has: async (headwordId) =>
      Boolean(await user.get('SELECT 1 FROM favourite WHERE headword_id = ?', [headwordId])),

    add: ({ id, key }) =>
      user.run('INSERT OR IGNORE INTO favourite VALUES (?, ?, ?)', [
        id,
        key,
        new Date().toISOString(),
      ]),

    remove: (headwordId) => user.run('DELETE FROM favourite WHERE headword_id = ?', [headwordId]),
  };
}

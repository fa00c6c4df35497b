const SEARCHES_KEPT = 20;

/** The last searches, newest first. A repeated search moves to the top. */
export function createHistory({ user }) {
  return {
    async list() {
      const rows = await user.all('SELECT query FROM search_history ORDER BY rowid DESC');
      return rows.map(({ query }) => query);
    },

    async add(text) {
      const query = text.trim();
      if (!query) return;
      await user.run('REPLACE INTO search_history VALUES (?, ?)', [
        query,
        new Date().toISOString(),
      ]);
      await user.run(
        `DELETE FROM search_history
         WHERE rowid NOT IN (SELECT rowid FROM search_history ORDER BY rowid DESC LIMIT ?)`,
        [SEARCHES_KEPT],
      );
    },

    clear: () => user.run('DELETE FROM search_history'),
  };
}

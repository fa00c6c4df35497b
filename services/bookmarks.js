export const createBookmarks = () => ({});

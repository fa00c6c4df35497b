export const createEntries = () => ({});

export const createAnalyzer = () => ({});

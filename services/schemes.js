export const createSchemes = () => ({});

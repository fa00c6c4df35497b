export const createTexts = () => ({});

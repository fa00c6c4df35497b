export const createForms = () => ({});

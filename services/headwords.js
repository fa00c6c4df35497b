export const createHeadwords = () => ({});

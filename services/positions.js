export const createPositions = () => ({});

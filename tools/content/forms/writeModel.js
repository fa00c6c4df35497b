/** Stores typed arrays, by name, for the analyzer to read whole. */
export const writeModel = (tables, arrays) =>
  tables.insert(
    'analyzer_model',
    Object.entries(arrays).map(([name, array]) => ({ name, data: new Uint8Array(array.buffer) })),
  );

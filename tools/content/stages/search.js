// The search index over the headwords of all five dictionaries.
import { SEARCH_SCHEMA } from '../../../storage/schema/search.js';
import { buildIndex } from '../search/buildIndex.js';

export const needs = ['headwords'];

export function run({ resultOf, tables }) {
  const arrays = Object.entries(buildIndex(resultOf('headwords').headwords));
  tables.create(SEARCH_SCHEMA);
  tables.insert(
    'search_array',
    arrays.map(([name, array]) => ({ name, bytes: new Uint8Array(array.buffer) })),
  );
}

// The 68 declension schemes, the engine's data, and the hints that some headwords need.
import { isDeepStrictEqual } from 'node:util';
import { createDeclension } from '../../../sanskrit/declension/index.js';
import { SCHEME_SCHEMA } from '../../../storage/schema/schemes.js';
import { expectCount } from '../reading.js';
import { readEndings } from '../schemes/readEndings.js';
import { stemsOfSandhiForms } from '../schemes/sandhiForms.js';
import { schemeRows } from '../schemes/schemeRows.js';

export const needs = ['headwords'];
export const files = ['schemes'];

function hintRows(headwords, { stemsOf }) {
  const sandhiForms = stemsOfSandhiForms(headwords);
  const needsHint = ({ id, key, pos, genders, feminine, members }) =>
    sandhiForms.has(id) ||
    ((feminine || members) &&
      !isDeepStrictEqual(
        stemsOf({ key, pos, genders, feminine, members }),
        stemsOf({ key, pos, genders }),
      ));
  return headwords.filter(needsHint).map(({ id, feminine, members }) => ({
    headword_id: id,
    stem: sandhiForms.get(id),
    feminine,
    last_member: members?.at(-1),
  }));
}

export function run({ resultOf, tables }) {
  const { headwords } = resultOf('headwords');
  const { paradigms, models } = readEndings();
  const declension = createDeclension(paradigms);
  expectCount('schemes', models.length, 68);
  tables.create(SCHEME_SCHEMA);
  tables.insert('scheme', schemeRows(models, headwords, declension));
  tables.insert('declension', [{ paradigms: JSON.stringify(paradigms) }]);
  tables.insert('stem_hint', hintRows(headwords, declension));
}

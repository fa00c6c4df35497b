import { keyToIast } from '../../sanskrit/transliterate.js';

const inIast = (forms) => forms.map((row) => row.map((cell) => cell.map(keyToIast).join('/')));
const tableOf = ({ genders, forms }) => ({
  gender: genders.join('') || 'none',
  forms: inIast(forms),
});

/** A scheme by its number. `gender` and `forms` are those of its first table. */
export async function answer({ schemes }, line) {
  const scheme = /^\d+$/.test(line.trim()) ? await schemes.byId(Number(line)) : null;
  if (!scheme) throw new Error('Give the number of a scheme, from 1 to 68.');
  const [first, ...others] = scheme.tables.map(tableOf);
  return {
    title: scheme.title.en,
    stem: keyToIast(scheme.key),
    ...first,
    otherGenders: others,
    examples: scheme.examples.map(({ key }) => keyToIast(key)),
    notes: scheme.notes.en,
    notesRu: scheme.notes.ru,
  };
}

import { keyToIast } from '../../sanskrit/transliterate.js';

const describe = ({ headword, match, form }) => ({
  iast: keyToIast(headword.key),
  isRoot: headword.isRoot,
  pos: headword.pos,
  gender: headword.gender,
  frequency: headword.frequency,
  count: headword.count,
  dictionaries: headword.dictionaries,
  gloss: headword.gloss.en,
  match,
  ...(form && { form: { iast: keyToIast(form.key), features: form.features } }),
});

export async function answer({ search }, line) {
  const { results, ...summary } = await search.find(line);
  return { ...summary, results: results.map(describe) };
}

import { keyToIast } from '../../sanskrit/transliterate.js';
import { articleText } from '../../services/articleFormat.js';

/** The articles of the first search result, as plain text. */
export async function answer({ search, entries }, line) {
  const [first] = (await search.find(line)).results;
  if (!first) throw new Error('No entry found.');
  const { headword, articles } = await entries.open(first.headword.id);
  return {
    iast: keyToIast(headword.key),
    pos: headword.pos,
    gender: headword.gender,
    articles: articles.map(({ dictionary, sections, russian }) => ({
      dictionary,
      text: articleText(sections),
      russian: russian?.senses.join('\n') ?? null,
    })),
  };
}

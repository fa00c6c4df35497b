// Writes the headword and article tables, with the core vocabulary's glosses and Russian.
import { packArticle } from '../../../services/articleFormat.js';
import { ARTICLE_SCHEMA } from '../../../storage/schema/articles.js';
import { HEADWORD_SCHEMA } from '../../../storage/schema/headwords.js';
import { successorRows } from '../lexicon/successors.js';
import { readVocabulary } from '../vocabulary/readVocabulary.js';

export const needs = ['headwords', 'articles'];
export const files = ['vocabulary', 'successors.tsv'];

// Starter content has no dictionary, so its article is the vocabulary's English.
const starterBody = ({ en }) =>
  packArticle([{ senses: en.split('; ').map((text) => [{ type: 'text', text }]) }]);

const byKey = (first, second) => (first.key < second.key ? -1 : Number(first.key > second.key));

export function run({ resultOf, tables }) {
  const headwords = resultOf('headwords').headwords.sort((first, second) => first.id - second.id);
  const articles = resultOf('articles');
  const vocabulary = new Map(readVocabulary().map((block) => [block.headword.id, block]));

  const withArticles = headwords.filter(({ id }) => articles?.bodies.has(id) ?? true).sort(byKey);
  const textIds = new Map(withArticles.map(({ id }, index) => [id, index + 1]));

  const headwordRow = ({ id, key, pos, gender, genders, isRoot, verb, gloss, ...headword }) => ({
    id,
    key,
    pos,
    gender,
    genders: genders.join(''),
    is_root: Number(isRoot),
    frequency: headword.frequency,
    count: headword.count,
    rank: headword.rank,
    dictionaries: headword.dictionaries,
    gloss: vocabulary.get(id)?.en ?? articles?.glosses.get(id) ?? gloss ?? '',
    gloss_ru: vocabulary.get(id)?.ru,
    conjugation: verb
      ? JSON.stringify([verb.classes, verb.voices, ...(headword.homonym ?? '')])
      : null,
    text_id: textIds.get(id),
  });
  tables.create(HEADWORD_SCHEMA);
  tables.insert('headword', headwords.map(headwordRow));
  tables.insert('successor', articles ? successorRows(headwords) : []);

  const textRow = ({ id }) => {
    const block = vocabulary.get(id);
    return {
      id: textIds.get(id),
      body: articles ? articles.bodies.get(id) : starterBody(block),
      body_ru: block && JSON.stringify({ senses: block.senses, isAbridged: block.isAbridged }),
    };
  };
  tables.create(ARTICLE_SCHEMA);
  tables.insert('article_text', withArticles.map(textRow));
}

// Writes the headword and article tables, with the core vocabulary's glosses and Russian.
import { packArticle } from '../../../services/articleFormat.js';
import { ARTICLE_SCHEMA } from '../../../storage/schema/articles.js';
import { HEADWORD_SCHEMA } from '../../../storage/schema/headwords.js';
import { readVocabulary } from '../vocabulary/readVocabulary.js';

export const needs = ['headwords', 'articles'];
export const files = ['vocabulary'];

// Starter content has no dictionary, so its article is the vocabulary's English.
const starterBody = ({ en }) =>
  packArticle([{ senses: en.split('; ').map((text) => [{ type: 'text', text }]) }]);

export function run({ resultOf, tables }) {
  const headwords = resultOf('headwords').headwords.sort((first, second) => first.id - second.id);
  const articles = resultOf('articles');
  const vocabulary = new Map(readVocabulary().map((block) => [block.headword.id, block]));

  tables.create(HEADWORD_SCHEMA);
  tables.insert(
    'headword',
    headwords.map(
      ({
        id,
        key,
        pos,
        gender,
        genders,
        isRoot,
        frequency,
        count,
        rank,
        dictionaries,
        gloss,
        verb,
      }) => ({
        id,
        key,
        pos,
        gender,
        genders: genders.join(''),
        is_root: Number(isRoot),
        frequency,
        count,
        rank,
        dictionaries,
        gloss: vocabulary.get(id)?.en ?? articles?.glosses.get(id) ?? gloss ?? '',
        gloss_ru: vocabulary.get(id)?.ru,
        conjugation: verb ? JSON.stringify([verb.classes, verb.voices]) : null,
      }),
    ),
  );

  const articleRow = ({ id }) => {
    const block = vocabulary.get(id);
    return {
      headword_id: id,
      body: articles ? articles.bodies.get(id) : starterBody(block),
      body_ru: block && JSON.stringify({ senses: block.senses, isAbridged: block.isAbridged }),
    };
  };
  tables.create(ARTICLE_SCHEMA);
  tables.insert(
    'article',
    headwords.map(articleRow).filter(({ body }) => body),
  );
}

// The base dictionary's articles, packed, and their glosses, as Maps by headword id.
// Writes its rows of the abbreviation table.
import { keyToIast } from '../../../sanskrit/transliterate.js';
import { packArticle } from '../../../services/articleFormat.js';
import { BASE_DICTIONARY } from '../../../services/dictionaries.js';
import { ABBREVIATION_SCHEMA } from '../../../storage/schema/articles.js';
import { writeAbbreviations } from '../articles/abbreviations.js';
import { createArticleWriter } from '../monierWilliams/article.js';
import { readAbbreviations, titlesOf } from '../monierWilliams/expansions.js';
import { openingOf, shorten } from '../monierWilliams/gloss.js';

export const sources = ['abbreviations'];
export const needs = ['monier-williams', 'lexicon'];

const citedWorks = (sections) =>
  sections
    .flatMap(({ senses }) => senses.flat())
    .filter(({ type }) => type === 'citation')
    .map(({ text }) => text.split(' ')[0]);

// An article with no meaning of its own borrows the gloss of the word that it points to.
function rowGloss(headword, headwordsByKey, articles) {
  const { gloss, pointsTo, opening } = articles.get(headword.id);
  const targets = headwordsByKey.get(pointsTo) ?? [];
  const target = targets.find(({ pos }) => pos === headword.pos) ?? targets[0];
  const borrowed = target && articles.get(target.id).gloss;
  if (borrowed) return `${shorten(borrowed)} (= ${keyToIast(pointsTo)})`;
  return gloss || (pointsTo ? `= ${keyToIast(pointsTo)}` : shorten(opening));
}

export function run({ source, resultOf, tables }) {
  const { records } = resultOf('monier-williams');
  const { headwords, sections } = resultOf('lexicon');
  const abbreviation = readAbbreviations(source);

  const headwordsByKey = Map.groupBy(headwords, ({ key }) => key);
  const writeArticle = createArticleWriter({
    records,
    names: [...abbreviation.keys()].filter((name) => name.endsWith('.')),
    isHeadword: (key) => headwordsByKey.has(key),
    isSetApart: (key, number) =>
      number && headwordsByKey.get(key)?.some(({ homonym }) => homonym === number),
  });
  const [articles, bodies, works] = [new Map(), new Map(), new Set()];
  headwords.forEach((headword, index) => {
    const article = writeArticle(headword, sections[index]);
    if (article.sections.length === 0) throw new Error(`The article on ${headword.key} is empty.`);
    for (const work of citedWorks(article.sections)) works.add(work);
    bodies.set(headword.id, packArticle(article.sections));
    const {
      gloss,
      pointsTo,
      sections: [{ senses }],
    } = article;
    articles.set(headword.id, {
      gloss,
      pointsTo,
      opening: gloss ? '' : openingOf(senses[0]),
    });
  });
  writeAbbreviations(tables, BASE_DICTIONARY.id, {
    abbreviation,
    citation: titlesOf(source, works),
  });

  const glossOf = (headword) => rowGloss(headword, headwordsByKey, articles);
  return {
    bodies,
    glosses: new Map(headwords.map((headword) => [headword.id, glossOf(headword)])),
  };
}

export function runStarter({ tables }) {
  tables.create(ABBREVIATION_SCHEMA);
}

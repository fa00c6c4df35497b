// The base dictionary's articles, packed, and their glosses, as Maps by headword id.
// Writes its rows of the abbreviation table.
import { keyToIast } from '../../../sanskrit/transliterate.js';
import { packArticle, senseText } from '../../../services/articleFormat.js';
import { BASE_DICTIONARY } from '../../../services/dictionaries.js';
import { ABBREVIATION_SCHEMA } from '../../../storage/schema/articles.js';
import { expansionsOf, readCologneTable, writeAbbreviations } from '../articles/abbreviations.js';
import { createArticleWriter } from '../monierWilliams/article.js';
import { shorten } from '../monierWilliams/gloss.js';

export const sources = ['abbreviations'];
export const needs = ['monier-williams', 'lexicon'];

function readExpansions(source) {
  const abbreviation = expansionsOf(readCologneTable(source, 'mw', 'mwab/mwab_input.txt'));
  abbreviation.set('Ā.', 'Ātmanepada (middle voice)').set('P.', 'Parasmaipada (active voice)');
  const works = readCologneTable(source, 'mw', 'mwauth/tooltip.txt');
  const citation = new Map(
    works.map(([, name, title]) => [name, title.replace(/ ?\[Cologne.*/, '')]),
  );
  return { abbreviation, citation };
}

// An article with no meaning of its own borrows the gloss of the word that it points to.
function rowGloss(headword, headwordsByKey, articles) {
  const { gloss, pointsTo, opening } = articles.get(headword.id);
  const targets = headwordsByKey.get(pointsTo) ?? [];
  const target = targets.find(({ pos }) => pos === headword.pos) ?? targets[0];
  const borrowed = target && articles.get(target.id).gloss;
  if (borrowed) return shorten(`= ${keyToIast(pointsTo)}: ${borrowed}`);
  return gloss || (pointsTo ? `= ${keyToIast(pointsTo)}` : shorten(opening));
}

export function run({ source, resultOf, tables }) {
  const { records } = resultOf('monier-williams');
  const { headwords, sections } = resultOf('lexicon');
  const expansions = readExpansions(source);
  writeAbbreviations(tables, BASE_DICTIONARY.id, expansions);

  const headwordsByKey = Map.groupBy(headwords, ({ key }) => key);
  const writeArticle = createArticleWriter({
    records,
    names: [...expansions.abbreviation.keys()].filter((name) => name.endsWith('.')),
    isHeadword: (key) => headwordsByKey.has(key),
  });
  const [articles, bodies] = [new Map(), new Map()];
  headwords.forEach((headword, index) => {
    const article = writeArticle(headword, sections[index]);
    if (article.sections.length === 0) throw new Error(`The article on ${headword.key} is empty.`);
    bodies.set(headword.id, packArticle(article.sections));
    const {
      gloss,
      pointsTo,
      sections: [{ senses }],
    } = article;
    articles.set(headword.id, { gloss, pointsTo, opening: gloss ? '' : senseText(senses[0]) });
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

// Writes each attested headword's commonest forms, and the texts that use it most by rate.
import { USAGE_SCHEMA } from '../../../storage/schema/headwords.js';
import { featuresOf } from '../corpus/features.js';
import { addCount, commonestFirst } from '../lexicon/lemmas.js';

export const needs = ['corpus', 'corpus-forms', 'headwords'];

const FORMS_SHOWN = 6;
const TEXTS_SHOWN = 5;
// One use in a short text is a high rate by chance, so texts are ranked as if this much longer.
const RATE_DAMPING_WORDS = 10000;

// For each type, the uses of each of its spellings in the written text.
function spellingsOfTypes({ types, words }, { forms, formOfWord }) {
  const spellings = types.map(() => new Map());
  words.forEach((type, index) => {
    if (formOfWord[index] >= 0) addCount(spellings[type], forms[formOfWord[index]], 1);
  });
  return spellings;
}

function formsByHeadword({ types }, spellings, joined, featuresId) {
  const { headwords, headwordOfType, lemmaHeadwordOfType } = joined;
  const byId = new Map(headwords.map((headword) => [headword.id, headword]));
  const forms = new Map();
  types.forEach((type, index) => {
    const id = headwordOfType[index];
    if (!id) return;
    if (!forms.has(id)) forms.set(id, new Map());
    for (const [form, count] of spellings[index]) {
      const features = featuresOf({ ...type, form }, byId.get(lemmaHeadwordOfType[index]));
      addCount(forms.get(id), `${form} ${featuresId(features)}`, count);
    }
  });
  return (id) =>
    commonestFirst(forms.get(id) ?? [])
      .slice(0, FORMS_SHOWN)
      .map(([name, count]) => [name.split(' ')[0], Number(name.split(' ').at(-1)), count]);
}

function textsByHeadword({ words, sentenceEnds, chapters }, { headwordOfType }, titles) {
  const sizes = titles.map(() => 0);
  const uses = new Map();
  for (const { text, firstSentence, endSentence } of chapters) {
    const textId = titles.indexOf(text);
    const [start, end] = [firstSentence, endSentence].map(
      (sentence) => sentenceEnds[sentence - 1] ?? 0,
    );
    sizes[textId] += end - start;
    for (let index = start; index < end; index++) {
      const id = headwordOfType[words[index]];
      if (!uses.has(id)) uses.set(id, new Map());
      addCount(uses.get(id), textId, 1);
    }
  }
  const dampedRate = ([textId, count]) => count / (sizes[textId] + RATE_DAMPING_WORDS);
  return (id) =>
    [...uses.get(id)]
      .sort((first, second) => dampedRate(second) - dampedRate(first))
      .slice(0, TEXTS_SHOWN)
      .map(([textId, count]) => [textId, Math.max(1, Math.round((count / sizes[textId]) * 1e6))])
      .sort((first, second) => second[1] - first[1]);
}

export function run({ resultOf, tables }) {
  const corpus = resultOf('corpus');
  const joined = resultOf('headwords');
  const titles = [...new Set(corpus.chapters.map(({ text }) => text))];
  const featureIds = new Map();
  function featuresId(features) {
    const json = JSON.stringify(features);
    if (!featureIds.has(json)) featureIds.set(json, featureIds.size);
    return featureIds.get(json);
  }
  const formsOf = formsByHeadword(
    corpus,
    spellingsOfTypes(corpus, resultOf('corpus-forms')),
    joined,
    featuresId,
  );
  const textsOf = textsByHeadword(corpus, joined, titles);
  const attested = joined.headwords.filter(({ count }) => count > 0);

  tables.create(USAGE_SCHEMA);
  tables.insert(
    'usage_text',
    titles.map((title, id) => ({ id, title })),
  );
  tables.insert(
    'usage_features',
    Array.from(featureIds, ([features, id]) => ({ id, features })),
  );
  tables.insert(
    'usage',
    attested.map(({ id, rank }) => ({
      rank,
      forms: JSON.stringify(formsOf(id)),
      texts: JSON.stringify(textsOf(id)),
    })),
  );
}

export function runStarter({ tables }) {
  tables.create(USAGE_SCHEMA);
}

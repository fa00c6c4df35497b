// Aligns the four downloadable dictionaries with the headwords, and writes their packs.
//
//   extraHeadwords  words that only a volume has: headwords as in stage `lexicon`, with a `gloss`
//   masks           Map of headword id → the bits of the volumes that hold it
//   figures         for each volume, what docs/dictionaries.md reports
import { dictionaryById } from '../../../services/dictionaries.js';
import { GLOSS_SCHEMA, VOLUME_SCHEMA } from '../../../storage/schema/volumes.js';
import { createAligner } from '../volumes/align.js';
import { articlesOf } from '../volumes/articles.js';
import { createHeadwordIndex } from '../volumes/headwordIndex.js';

// The first volume to have a new word gives it its gloss, so those with English come first.
const STAGES = { apte: 'apte', macdonell: 'macdonell', fris: 'fris', pwg: 'boehtlingk-roth' };

export const needs = ['lexicon', ...Object.values(STAGES)];

function fillPack(pack, articles) {
  const texts = [...new Set(articles.map(({ body }) => body))];
  const textIds = new Map(texts.map((body, id) => [body, id]));
  pack.create(VOLUME_SCHEMA);
  pack.insert(
    'article_text',
    texts.map((body, id) => ({ id, body })),
  );
  pack.insert(
    'article_of',
    articles.map(({ id, body }) => ({ headword_id: id, text_id: textIds.get(body) })),
  );
  const glosses = articles.filter(({ russian }) => russian);
  if (glosses.length === 0) return;
  pack.create(GLOSS_SCHEMA);
  pack.insert(
    'gloss',
    glosses.map(({ id, russian }) => ({ headword_id: id, russian })),
  );
}

function figuresOf({ sourceRecords, records }, articles) {
  const nested = records.flatMap((record) => record.nested);
  return {
    sourceRecords,
    entries: records.length,
    joined: records.filter(({ joinsBase }) => joinsBase).length,
    nested: nested.length,
    nestedJoined: nested.filter(({ headwords }) => headwords.size > 0).length,
    headwords: articles.length,
  };
}

export const runStarter = () => null;

export async function run({ resultOf, writePack }) {
  const aligner = createAligner(createHeadwordIndex(resultOf('lexicon').headwords));
  const volumes = Object.entries(STAGES).map(([id, stage]) => ({ id, ...resultOf(stage) }));
  for (const { records } of volumes) aligner.placeRecords(records);

  const masks = new Map();
  const figures = {};
  for (const volume of volumes) {
    volume.records.forEach(aligner.placeNested);
    const articles = articlesOf(volume.records, aligner.linkResolver(volume.records));
    for (const { id } of articles) masks.set(id, masks.get(id) | dictionaryById(volume.id).bit);
    figures[volume.id] = figuresOf(volume, articles);
    await writePack(volume.id, (pack) => fillPack(pack, articles));
  }
  const extraHeadwords = aligner.extraHeadwords().map((headword) => ({
    ...headword,
    dictionaries: masks.get(headword.id),
  }));
  return { extraHeadwords, masks, figures };
}

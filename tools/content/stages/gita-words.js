// The corpus editors' analysis of the Gita's words. The result is { words, aligned }: how many words
// the verses have, and how many have an analysis. Held-out text has none.
import { wordsIn } from '../../../services/texts/sanskritText.js';
import { VERSE_WORD_SCHEMA } from '../../../storage/schema/texts.js';
import { createVerseAligner } from '../texts/alignVerses.js';

export const needs = ['gita', 'corpus', 'attested'];

/** A sentence's tokens, with the index of each word that they are made of. */
function tokensOf({ sentenceEnds, sentenceTexts, startsToken }, sentence) {
  const texts = sentenceTexts[sentence].split(' ');
  const tokens = [];
  for (let word = sentenceEnds[sentence - 1] ?? 0; word < sentenceEnds[sentence]; word++) {
    if (startsToken[word]) tokens.push({ text: texts[tokens.length], parts: [] });
    tokens.at(-1).parts.push(word);
  }
  return tokens.length === texts.length ? tokens : [];
}

function sentencesOf(corpus, chapterNumber) {
  const chapter = corpus.chapters.find(({ title }) => title === `MBh, 6, BhaGī ${chapterNumber}`);
  if (!chapter) return [];
  const { firstSentence, endSentence } = chapter;
  const length = endSentence - firstSentence;
  return Array.from({ length }, (_, index) => tokensOf(corpus, firstSentence + index));
}

export function run({ resultOf, tables }) {
  const [verses, corpus] = [resultOf('gita'), resultOf('corpus')];
  const { readings, readingOfWord } = resultOf('attested');
  const rows = [];
  for (const [chapter, ofChapter] of Map.groupBy(verses, (verse) => verse.chapter)) {
    const align = createVerseAligner(sentencesOf(corpus, chapter));
    for (const { id, sanskrit } of ofChapter) {
      for (const { start, parts } of align(sanskrit)) {
        const found = parts.map((word) => readings[readingOfWord[word]]);
        if (found.includes(undefined)) continue;
        const stored = JSON.stringify(found, ['form', 'headwordId', 'lemma', 'tag']);
        rows.push({ passage_id: id, start, parts: stored });
      }
    }
  }
  tables.create(VERSE_WORD_SCHEMA);
  tables.insert('verse_word', rows);
  return {
    words: verses.flatMap(({ sanskrit }) => wordsIn(sanskrit)).length,
    aligned: rows.length,
  };
}

export function runStarter({ tables }) {
  tables.create(VERSE_WORD_SCHEMA);
}

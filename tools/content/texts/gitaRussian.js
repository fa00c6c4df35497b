// Kamenskaya and Manziarly's Gita, renumbered to the Sanskrit and with the e-text's slips mended.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expectCount } from '../reading.js';

const FILE = 'web/corpus_builder/jsonl/bhagavadgita-1914.jsonl';

// By the source's own numbers.
const SLIPS = {
  '1.20': ['котрого', 'которого'],
  2.36: ['твое враги', 'твои враги'],
  3.22: ['треж', 'трех'],
  6.44: ['Упражением', 'Упражнением'],
  11.41: ['Падава', 'Ядава'],
  11.55: [' Эта глава Бхагавад-гиты в переводе', ''],
  16.2: ['состадание', 'сострадание'],
};
const NEXT_SPEAKER = /(?<=[.?!]) ((?:Арджуна|Благословенный) молвил):$/;

// The translation counts the first verse of chapter 13, which many editions lack, as 0.
const inSanskritNumbering = (chapter, verse) => `${chapter}.${chapter === 13 ? verse + 1 : verse}`;

/** Map of 'chapter.verse' to { speaker, text }. */
export function readGitaRussian(folder) {
  const lines = readFileSync(path.join(folder, FILE), 'utf8').trim().split('\n');
  const verses = new Map();
  let carriedSpeaker;
  for (const { passage, author, text } of lines.map((line) => JSON.parse(line))) {
    const mended = passage in SLIPS ? text.replace(...SLIPS[passage]) : text;
    verses.set(inSanskritNumbering(...passage.split('.').map(Number)), {
      speaker: author ?? carriedSpeaker,
      text: mended.replace(NEXT_SPEAKER, ''),
    });
    carriedSpeaker = mended.match(NEXT_SPEAKER)?.[1];
  }
  expectCount('Russian verses of the Gita', verses.size, 701);
  return verses;
}

// Running Sanskrit as the texts store it: SLP1, with | for a daṇḍa. A hyphen at the end of a line
// carries a word over to the next.
import { keyToScript } from '../../sanskrit/transliterate.js';

const WORD = /[a-zA-Z~']+(?:-\n[a-zA-Z~']+)*/g;

export const withoutLineBreaks = (text) => text.replace(/-\n/g, '');

/** The words of a text: { key, start, end }. */
export const wordsIn = (text) =>
  Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    key: withoutLineBreaks(word),
    start: index,
    end: index + word.length,
  }));

/** A text in the display script. A daṇḍa never begins a line. */
export function spellText(text, script) {
  const spelt = keyToScript(text, script).replace(/ \|/g, '\u00a0|');
  return script === 'devanagari' ? spelt.replace(/\|\|/g, '॥').replace(/\|/g, '।') : spelt;
}

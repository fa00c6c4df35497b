// Macdonell's text has no markup: Sanskrit words and labels are told by their letters and places.
import { createNameSplitter } from '../articles/abbreviations.js';
import { keyOfRomanised } from './spelling.js';

export const LABEL_CLASSES = new Map([
  ...['m', 'f', 'n'].map((gender) => [`${gender}.`, gender]),
  ...['a.', 'pp.', 'fp.', 'pr. pt.', 'pt.', 'cpv.', 'spv.'].map((label) => [label, 'adj']),
  ...['ad.', 'ij.', 'pcl.', 'cj.', 'prp.', 'ind.', 'gd.'].map((label) => [label, 'indecl']),
  ...['prn.', 'pn.'].map((label) => [label, 'pronoun']),
  ...['num.', 'nr.'].map((label) => [label, 'numeral']),
]);

const VERB_LABELS = new Set('cs. des. intv. ps. den. P. Ā.'.split(' '));
// Also English words, which may end a sentence.
const AMBIGUOUS = new Set('in. or. act. ass. den. fig. lit. mid. pat. pot. red.'.split(' '));
const WORDS = /([\p{L}\p{M}‡°-]+)/u;
const SANSKRIT_LETTER = /[^\x00-\x7f]|^-\p{L}/u;
const ENGLISH_SHAPE = /[fqwxz]|e[aeo]|o[aou]|(?:ed|ing|ip|e[rs]|ly?|ment|ness)$/;
const POINTS_AHEAD = /(?:√|=|(?<!\p{L})(?:v|cp)\.)\s*(?:\d\.\s*)?$/u;
const FORM_AHEAD = /(?:\b(?:pp|cs|des|intv|ps|gd|inf|[IVX]+)|\bP|Ā)\.\s$/;

export function createMacdonellMarker(abbreviations, wholeText) {
  const names = [...abbreviations].filter((name) => /^\p{L}.*\.$/u.test(name));
  const splitNames = createNameSplitter(names);
  const englishWords = new Set(wholeText.match(/\b[a-z]*sh[a-z]*\b/g));

  /** The digitiser turned sh into ṣ in some English words too: "fleṣ", "blemiṣed". */
  function spelled(word) {
    const english = word.replaceAll('ṣ', 'sh');
    const isEnglish =
      english !== word &&
      /^[a-z-]{5,}$/.test(english) &&
      (ENGLISH_SHAPE.test(english) || englishWords.has(english));
    return isEnglish ? english : word.replaceAll('‡', '-');
  }

  function writeWords(entry, text, textBefore) {
    let before = textBefore;
    text.split(WORDS).forEach((piece, index, pieces) => {
      const word = index % 2 ? spelled(piece) : piece;
      const isWord = index % 2 === 1 && /^-?\p{Ll}/u.test(word);
      const endsPhrase = /^(?:[,;:.)\]]| \(| ?$)/.test(pieces[index + 1] ?? '');
      const isSanskrit = isWord && (SANSKRIT_LETTER.test(word) || piece.includes('‡'));
      const isForm = isWord && endsPhrase && /[aiu]$/.test(word) && FORM_AHEAD.test(before);
      const isRoot = /√[^√\p{L}]*$/u.test(before);
      const isPointedAt = isWord && POINTS_AHEAD.test(before);
      const isLink = isPointedAt && (isSanskrit || isRoot || (endsPhrase && /[aiu]$/.test(word)));
      if (isLink) entry.add('link', word, (isRoot ? '√' : '') + keyOfRomanised(word));
      else if (isSanskrit || isForm) entry.add('sanskrit', word.replaceAll('--', '–'));
      else entry.add('text', word.replaceAll('--', '–'));
      if (isLink || !(isSanskrit || isForm || /^[IVX]+$/.test(word)))
        entry.addMeaning(word.replace(/^--$/, '–'));
      before = before.slice(-8) + piece;
    });
  }

  function write(entry, line, previous) {
    const text = line.replaceAll('¤', '');
    let at = 0;
    for (const piece of splitNames(text)) {
      const before = text.slice(Math.max(0, at - 8), at);
      const endsSentence =
        AMBIGUOUS.has(piece.text) && /(?<!\b(?:with|or|and))(?<=\p{L}) $/u.test(before);
      if (piece.isName && !endsSentence && !/[-‡']$/.test(before)) {
        const isGrammar = LABEL_CLASSES.has(piece.text) || VERB_LABELS.has(piece.text);
        entry.add(isGrammar ? 'grammar' : 'abbreviation', piece.text);
        entry.addMeaning({ 'N.': 'name', 'ep.': 'epithet', 'T.': 'title' }[piece.text] ?? '');
        if (piece.text === 'id.' && !/\p{L}/u.test(entry.word().meaning)) entry.addSameAs(previous);
      } else writeWords(entry, piece.text, before);
      at += piece.text.length;
    }
  }

  return { spelled, write };
}

// Puts a paragraph's punctuation right, and breaks a long one into lines.
import { CITATION } from './paragraph.js';
import { withoutStrayMarks } from './punctuation.js';

const LONG_PARAGRAPH = 260;
const LONG_LINE = 420;
const SHORT_FORMS = 60;
const OPENS_DERIVED = /^ ?(?:Caus|Desid|Intens)\./;
const DERIVED_VERB = /(?<=\) \.) (?=(?:Caus|Desid|Intens)\. ⟦)/;
// The edition writes some accents as a digit after the letter: DivyA7v. is Divyâv.
const ACCENT_CODES = {
  1: '\u0304',
  2: '\u0323',
  3: '\u0307',
  4: '\u0301',
  7: '\u0302',
  9: '\u0302',
  0: '\u0308',
};
const CODED_LETTER = /(?<=\p{L})([A-Za-z])(\d)(?=[a-z])|\b([A-Za-z])(\d)(?=[a-z]{2})/gu;
const SPEAKS_OF_GREEK = /Gk\.|(?:cf\.|=) \d{1,2}(?: \d)? ?[;,)]|\d [A-Z][a-z]+(?:ae|is|i)\b/;
const GREEK_NUMBER = new RegExp(
  String.raw`${CITATION.source}|⟦[^⟧]*⟧|\b(?:cl|p|pp|cols?)\. ?\d+|(?<![\d:-])\b(?<number>\d{1,2})\b(?!\. ?(?:⟦|√|sg|du|pl|and)|[-/])`,
  'gu',
);

// Greek words became their numbers within the paragraph: 1, 2, 3.
function markGreek(text) {
  const start = text.search(SPEAKS_OF_GREEK);
  if (start < 0) return text;
  let last = 0;
  const marked = text.slice(start).replace(GREEK_NUMBER, (whole, ...rest) => {
    const number = Number(rest.at(-1).number);
    const isNext = number === last + 1 || (last === 0 && number <= 9);
    if (!isNext) return whole;
    last = number;
    return '[Greek]';
  });
  return (
    text.slice(0, start) +
    marked
      .replace(/\[Greek\](?: ?, \[Greek\])+/g, '[Greek]')
      .replace(/Gk\. ?(?:\[Greek\]|\d)/g, 'Gk. [Greek]')
  );
}

const decodeLetter = (whole, inner, innerCode, first, firstCode) => {
  const accent = ACCENT_CODES[innerCode ?? firstCode] ?? '';
  return ((inner?.toLowerCase() ?? first) + accent).normalize('NFC');
};

const decoded = (text) =>
  markGreek(text.replace(CODED_LETTER, decodeLetter))
    .replace(/\^([aiu])/g, (_, vowel) => `${vowel}\u0300`.normalize('NFC'))
    .replace(/[\^@`>]|(?<=\p{L})\d(?=\p{L})|(?<!\.)\}/gu, '')
    .replace(/\.\} ?\./g, '.}')
    .replace(/(?<=(?:Pers\.|Arab\.|Arabic|Hind\.|=) ?)\$/g, '[Arabic script]')
    .replace(/\$/g, '[sign]')
    .replace(/:\d⟧/g, '⟧')
    .replace(/⟧ :(\d)/g, '⟧ $1.')
    .replace(/Lit\. , (?=\(\p{Ll})/gu, 'Lit. ')
    .replace(/ ?\bLit\.(?= ?[,;)]|$)/g, '')
    .replace(/(?<=[ (-]):(?=\d)/g, '')
    .replace(/ \.\. /g, ' … ')
    .replace(/\bPreverb\. /g, '')
    .replace(/\b([mfn]) \( (⟦[^⟧]*⟧) \) \./g, '$1. $2')
    .replace(/\( ?\(((?:[^()]|\((?:[^()]|\([^()]*\))*\))*)\) ?\)/g, '[$1]')
    .replace(/" ?([^"]*?) ?"/g, '“$1”')
    .replace(/'?"/g, '');

export const cleanParagraph = (text) => withoutStrayMarks(decoded(text));

// Cuts at semicolons and colons no deeper than `deepest`, but not inside a citation or Sanskrit.
function cutAt(text, deepest, shortest) {
  const lines = [];
  let [depth, start] = [0, 0];
  const marks = new RegExp(`${CITATION.source}|⟦[^⟧]*⟧|“[^”]*”|[()[\\];:]`, 'gu');
  for (const { 0: mark, index } of text.matchAll(marks)) {
    if (mark === '(' || mark === '[') depth++;
    else if (mark === ')' || mark === ']') depth = Math.max(0, depth - 1);
    else if ((mark === ';' || mark === ':') && depth <= deepest && index - start >= shortest) {
      lines.push(text.slice(start, depth > 0 ? index + 1 : index));
      start = index + 1;
    }
  }
  return [...lines, text.slice(start)];
}

// A verb's forms, however many, stay on one line up to its first meaning, so that they can be folded.
function verbLines(text) {
  const lines = [];
  for (const clause of cutAt(text, 0, 12).flatMap((line) => line.split(DERIVED_VERB))) {
    const start = meaningStart(clause);
    const last = lines.at(-1);
    const goesOn = last?.isForms && !OPENS_DERIVED.test(clause);
    if (start >= 0 && start < SHORT_FORMS && !goesOn) {
      lines.push({ text: clause });
      continue;
    }
    const forms = start < 0 ? clause : clause.slice(0, start);
    const isForms = start >= 0 || !last || goesOn || OPENS_DERIVED.test(clause);
    if (goesOn) last.text += `;${forms}`;
    else lines.push({ text: forms, isForms });
    if (start >= 0) lines.push({ text: clause.slice(start) });
  }
  return lines;
}

function meaningStart(clause) {
  let depth = 0;
  for (const { 0: mark, index } of clause.matchAll(
    /[()[\]]|(?<=^ ?|[^a-z ] ?)“?\bto (?=[a-z(])/g,
  )) {
    if (mark === '(' || mark === '[') depth++;
    else if (mark === ')' || mark === ']') depth--;
    else if (depth <= 0) return index;
  }
  return -1;
}

/** A verb's senses each get a line; so do the clauses of any long paragraph. */
export function linesOf(text, isVerb) {
  const clauses = () => (text.length > LONG_PARAGRAPH ? cutAt(text, 0, 70) : [text]);
  const lines = isVerb ? verbLines(text) : clauses().map((clause) => ({ text: clause }));
  return lines
    .flatMap(({ text: line, isForms }) =>
      line.length > LONG_LINE && !isForms ? cutAt(line, 1, 160) : line,
    )
    .map((line) => line.replace(/^[ ,;:.]+|[ ,;:]+$/g, ''));
}

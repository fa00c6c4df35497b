// Apte gives a noun in the nominative, whose ending tells its stem and gender.
import { unique } from '../unique.js';
import { isKey, restatesEnd, withClassNasals, withEnding } from './spelling.js';

// ending, the stem's possible endings, the gender unless a label says otherwise
const NOMINATIVES = [
  [/aH$/, ['a', 'as', 'ar'], 'm'],
  [/aM$/, ['a', 'am'], 'n'],
  [/AH$/, ['a', 'A', 'As'], 'm'],
  [/(?<=[iu])H$/, ['', 's', 'r'], 'm'],
  [/(?<=[IUOoE])H$/, ['', 's'], 'f'],
  [/H$/, ['s', 'r'], null],
  [/M$/, ['m'], null],
  [/(?<=[AIU])$/, [''], 'f'],
  [/(?<=[iu])$/, [''], 'n'],
  [/O$/, ['a', 'O'], 'm'],
];

const ONE_SYLLABLE = /^[^aAiIuU]+[aAiIuU][HM]?$/;

const ruleFor = (form) => NOMINATIVES.find(([ending]) => ending.test(form));

export const genderOfNominative = (form) => ruleFor(form)?.[2] ?? null;

/** The stems that a printed form may stand for, likeliest first. */
export function stemsOfNominative(form, classes = []) {
  const word = withClassNasals(form);
  if (classes[0] === 'verb') return unique([word.replace(/(?<=ya)t[ie]$/, ''), word]);
  const [ending, replacements] = ruleFor(word) ?? [/$/, ['']];
  const stems = replacements.map((replacement) => word.replace(ending, replacement));
  return unique(classes[0] === 'indecl' ? [...stems.slice(1), word, stems[0]] : [...stems, word]);
}

/** Tells compounds where their heading is missing: "--aMgaM" is no ending of the word. */
export const isNewMember = (word, ending) =>
  ending.length > 4 && (/^[aAiIuUfe]/.test(ending) ? word.length > 1 : !word.includes(ending[0]));

/** The whole forms in a heading such as "patamaH, patasaH" or "yuvatiH --tI". */
export function formsInHeading(heading) {
  const forms = [];
  for (const part of heading.replace(/\(.*?\)/g, '').split(/[\s,;]+|(?<=\w)(?=--)/)) {
    const isShort = ONE_SYLLABLE.test(part) && restatesEnd(forms[0] ?? '', part);
    const isEnding = forms.length > 0 && (part.startsWith('-') || isShort);
    const form = isEnding ? withEnding(forms[0], part.replace(/^-+/, '')) : part;
    if (form && isKey(form)) forms.push(form);
  }
  return forms;
}

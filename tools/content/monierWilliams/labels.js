// Gives each paragraph of a record the word it is about: { key, pos, genders, isRoot }.
// A label holds until the next one, as in the book.
import { withNumeralClass } from '../lexicon/closedClasses.js';
import { outsideParentheses, printedToKey, withoutCitations } from './paragraph.js';

const GENDER = String.raw`\{?\b[mfn]{1,3}(?:\.\}?|(?= \{| [fn]\.))`;
const GENDERS = String.raw`${GENDER}(?:(?: [.,]| or| and| rarely)* ${GENDER})*`;
const LEAD_IN = String.raw`^(?:⟦[^⟧]*⟧|and\b|or\b|[ ,.;])*`;
const OPENING_GENDERS = new RegExp(`${LEAD_IN}(?!f\\. of )(${GENDERS})`);
const MARKED_GENDERS = new RegExp(String.raw`(?=\{)${GENDERS}`);
const INDECLINABLE = new RegExp(String.raw`${LEAD_IN}(?:(?:acc|instr|abl|loc|dat)\. )?ind\.`);
const VERB = new RegExp(
  String.raw`${LEAD_IN}(?:Nom\.|cl\.|P\.|Ā\.|Caus\.|Desid\.|Intens\.|to (?!the|a ))(?! of)`,
);
const PARTICLE = /^[^;]{0,30}\b(?:ind\.|interj(?:ection|\.)|particle|onomat)/;
const NESTED_WORD = /^⟦([^⟧ °-]+)⟧/;
const NOUN_PHRASE =
  /^(?:N\. of|"[^"]*" ?, (?:N\. of|\p{Lu}|an? |the )|patr\.|(?:an?|the) (?!\d|same|first|best|most|\w+(?:th|st)\b))/u;
const OTHER_GENDER =
  /^[^(]{0,40}\} \((?:(?!ifc)[^()⟦]){0,40}?\b(?:rarely|also|or|and|sometimes) ([mfn]{1,2})\.(?! ?⟦)/;
const NUMBER_LABEL = /^[^a-z]*(?:[mfn]+\.\}? )(?:pl|du)\./;

/** A label as the book or content/lexicon writes it: 'mfn', 'mn', 'f', 'root', 'numeral n'. */
export function parseLabel(label) {
  const [name, genders = ''] = label.split(' ');
  if (/^mf.*n/.test(name) || name === 'adj') return { pos: 'adj', genders: [] };
  if (/^[mfn]+$/.test(name)) return { pos: 'noun', genders: [...new Set(name)] };
  if (name === 'root') return { pos: 'verb', genders: [], isRoot: true };
  return { pos: name, genders: [...genders] };
}

const gendersLabel = (printed) =>
  parseLabel(printed.replace(/\b(?:or|and|rarely)\b/g, '').replace(/[^mfn]/g, ''));

function labelIn(outside) {
  if (INDECLINABLE.test(outside)) return parseLabel('indecl');
  const genders = outside.match(OPENING_GENDERS)?.[1] ?? outside.match(MARKED_GENDERS)?.[0];
  return genders ? gendersLabel(genders) : null;
}

function openingLabel(
  { key, printed, label: stated, paragraphs: [text] },
  outside,
  { listedLabels },
) {
  if (stated) return parseLabel(stated);
  if (text.startsWith('Root')) return parseLabel('root');
  const label = labelIn(outside);
  // The edition often loses the end of "mf(ā)n."
  const isCutShort = text.includes('{mf.}') && !listedLabels(key).includes('mf');
  if (isCutShort && listedLabels(key).includes('mfn')) return parseLabel('adj');
  // A verb may be known only by its absolutive, "ind.p."
  const isVerb = printed.includes('√') || /^.{0,9}Preverb/.test(text);
  if (label && !(isVerb && label.pos === 'indecl')) return label;
  if (isVerb || VERB.test(outside)) return parseLabel('verb');
  if (PARTICLE.test(outside)) return parseLabel('indecl');
  return { pos: null, genders: [] };
}

// A bare "f." under a stem in -a belongs to its feminine, and "m." or "n." under a feminine to -a.
function stemFor(key, [gender], listedGenders) {
  const base = key.slice(0, -1);
  let stems = [];
  if (gender === 'f' && key.endsWith('a')) stems = [`${base}A`, `${base}I`];
  if (gender === 'n' && key.endsWith('A')) stems = [`${base}a`];
  return stems.find((stem) => listedGenders(stem).includes(gender)) ?? key;
}

// The edition lost the label of many a noun that follows its adjective.
function lostNounLabel({ key, paragraphs: all }, { listedGenders, corpusGender }) {
  // Masculines come before feminines, so a later "m." is not the label that is missing.
  const feminine = all.findIndex((text) => /^⟦[^⟧]*⟧ \{f\.\}/.test(text));
  const paragraphs = all.filter(
    (text, index) => feminine < 0 || index < feminine || !text.includes('{m.}'),
  );
  const isUnlabelled = (gender) =>
    !paragraphs.some(
      (text) =>
        text.includes(`{${gender}.}`) &&
        text.startsWith('⟦') &&
        printedToKey(text.match(/⟦(.*?)⟧/)[1]) === key,
    );
  const gender = [...listedGenders(key), corpusGender(key)].filter(Boolean).find(isUnlabelled);
  return gender ? parseLabel(gender) : null;
}

function laterLabel(record, word, outside, context) {
  const label = labelIn(outside);
  const mayBeNoun =
    !label && word.pos === 'adj' && word.key === record.key && NOUN_PHRASE.test(outside);
  return mayBeNoun ? lostNounLabel(record, context) : label;
}

const nameOf = ({ key, pos, genders }) => `${key} ${pos} ${genders}`;

/**
 * `listedGenders(key)` gives the genders that the stem list has for a key,
 * `corpusGender(key)` the one that the corpus gives it as a noun, and
 * `correction(record, text, index)` a label that replaces the edition's.
 * A sense is { text, word, hasFalseLabel, otherGenders }, the last as in "m. (rarely n.)".
 */
export function labelSenses(record, context) {
  const { listedGenders, correction } = context;
  const seen = new Set();
  let word;
  return record.paragraphs.map((text, index) => {
    const outside = withoutCitations(outsideParentheses(text));
    const corrected = record.label ? null : correction(record, text, index);
    const label =
      corrected ??
      (index === 0
        ? withNumeralClass(record.key, openingLabel(record, outside, context))
        : laterLabel(record, word, outside, context));
    let hasFalseLabel = false;
    if (label) {
      const nested = index > 0 && text.match(NESTED_WORD)?.[1];
      const isInflected =
        nested &&
        label.pos === 'noun' &&
        /(?:[oO]|[AI]s|Ani)$/.test(printedToKey(nested)) &&
        NUMBER_LABEL.test(outside.replace(NESTED_WORD, ''));
      let key = record.key;
      if (nested && !isInflected) key = printedToKey(nested);
      if (index > 0 && key === record.key) key = stemFor(key, label.genders, listedGenders);
      const next = { key, ...label };
      // The edition often repeats a record's earlier gender where the book simply goes on.
      hasFalseLabel =
        !corrected &&
        next.pos === 'noun' &&
        seen.has(nameOf(next)) &&
        nameOf(next) !== nameOf(word) &&
        word.pos !== 'adj' &&
        !/\b(?:pl|du)\./.test(outside.slice(0, key.length + 20));
      if (!hasFalseLabel) word = next;
      seen.add(nameOf(word));
    }
    const otherGenders = word.pos === 'noun' ? [...(text.match(OTHER_GENDER)?.[1] ?? '')] : [];
    return { text, word, hasFalseLabel, otherGenders };
  });
}

// Reads Friš's glossary: a line of Sanskrit and grammar, then the meaning in three languages.
import { keyToIast } from '../../../sanskrit/transliterate.js';
import { createNameSplitter } from '../articles/abbreviations.js';
import { unique } from '../unique.js';
import { createEntryWriter, shortGloss } from './entryWriter.js';
import { isKey, keyOfRomanised, rootKeys, weakStems } from './spelling.js';

const LABEL_CLASSES = new Map([
  ...['m', 'f', 'n'].map((gender) => [`${gender}.`, gender]),
  ...['pp.', 'a.', 'compar.', 'superl.', 'particip.'].map((label) => [label, 'adj']),
  ...['adv.', 'pcl.', 'prep.', 'conj.', 'interj.', 'absol.'].map((label) => [label, 'indecl']),
  ['pron.', 'pronoun'],
  ['num.', 'numeral'],
]);
const HOMONYMS = ['I', 'II', 'III', 'IV', 'V', 'VI'];
const POINTS_AHEAD = /(?:\bv\.|\bcf\.|[<=])\s*(?:[IV]+ )* ?√?$/;
const LATIN_WORD = /(-?[\p{Script=Latin}][\p{Script=Latin}\p{M}-]*\.?)/u;

const textIn = (body, language) =>
  new RegExp(`<lang n="${language}">([^]*?)</lang>`).exec(body)?.[1].replace(/\s+/g, ' ') ?? '';

const tidied = (text) =>
  text
    .replace(/ ?[✓ѵ√]/g, ' √')
    .replace(/ ?[*|]|^\p{M}/gu, '')
    .replace(/≺/g, '<')
    .replace(/˚/g, '°')
    .replace(/(?<=[а-яё])- (?=[а-яё])/g, '')
    .replace(/(?<=[а-яё]) \((ся|сь)\)/g, '($1)')
    .replace(/(?<=° ?)а\./g, 'a.')
    .replace(/ ([mfn])\s*$/, ' $1.');

// The scan has Cyrillic look-alikes in Sanskrit words: "араbrū".
const LOOKALIKES = new Map([...'аеорсухгкп'].map((letter, at) => [letter, 'aeopcyxrkn'[at]]));
const inLatin = (heading) =>
  heading.replace(/[а-я]/g, (letter) => LOOKALIKES.get(letter) ?? letter);

// A derived form, or a phrase that opens with an accusative, belongs to the word before it.
const SUB_ENTRY = /^(?:-\p{L}+ \w\. abstr|pass|caus|desid)\.|^\p{L}+ṃ \p{L}+(?![\p{L}.])/u;
const ADJECTIVE = /^(?:не |[а-яё]+о )?[а-яё]+(?:[иыо]й|йся)(?![а-яё])|^(?:тот|котор)/;

// "kāṃk-, kāṃc- v. kāṅk-, kāñc-" tells where to look in the printed book, and names no word.
const SPELLING_GUIDE = /^\S+-[, ].*\bv\. \S+-.*/;

// The scan has run one such guide into the next word's record.
const withKey = (heading, key) =>
  heading.replace(SPELLING_GUIDE.test(heading) ? SPELLING_GUIDE : /[\p{L}\p{M}]+/u, keyToIast(key));

/** `meant` is the right key, where the edition has mistyped it. */
function readRecord({ key, meant, body }) {
  const line = tidied(inLatin(body.split(/<div|\n/)[0])).trim();
  const [, plus, homonym, heading] = /^(\+ ?)?(?:([IV]+) +)? ?(.*)/s.exec(line);
  const [russian, english] = ['russian', 'english'].map((language) =>
    tidied(textIn(body, language)),
  );
  return {
    key: meant ?? key,
    heading: meant ? withKey(heading, meant) : heading,
    russian,
    english,
    isNested: Boolean(plus) || SUB_ENTRY.test(heading),
    homonym,
  };
}

/** Sub-entries, which start with a plus, follow the word that they belong to. */
export function frisArticles(records) {
  const articles = [];
  for (const record of records.map(readRecord)) {
    if (!record.russian && SPELLING_GUIDE.test(record.heading)) continue;
    if (record.isNested && articles.length > 0) articles.at(-1).push(record);
    else articles.push([record]);
  }
  return articles;
}

const isVerb = ({ key, heading }) =>
  heading.startsWith('√') ||
  /^\S+[īū]-(?:kar|bhū)/.test(heading) ||
  (/y$/.test(key) && /yat[ie]\b/.test(heading));

const PARTS = /; (?=(?:-?°-? ?)?[a-z]+\.)/;

const LABELS = /(?:-?°-? ?)?\b[a-z]{1,6}\.,?/g;
const LITERAL_MEANING = /^букв\. "[^"]*"[;,] /;

const russianGloss = (russian) =>
  shortGloss(russian.replace(LITERAL_MEANING, '').replace(LABELS, ''));

/** The gloss of the whole word, and of each part that opens with a word class: "m. сын". */
function russianGlosses(russian) {
  const parts = russian.split(PARTS);
  const classed = parts.flatMap((part) =>
    (
      /^[^а-яё]*/i
        .exec(part)[0]
        .replace('n. pr.', '')
        .match(/[a-z]+\./g) ?? []
    ).map((label) => [LABEL_CLASSES.get(label), russianGloss(part)]),
  );
  return {
    ...Object.fromEntries(classed.filter(([wordClass]) => wordClass).reverse()),
    main: russianGloss(parts[0]),
  };
}

export function createFrisParser(abbreviations) {
  const splitNames = createNameSplitter(abbreviations);

  function write(entry, text) {
    let before = '';
    for (const piece of splitNames(text)) {
      if (piece.isName)
        entry.add(LABEL_CLASSES.has(piece.text) ? 'grammar' : 'abbreviation', piece.text);
      else {
        piece.text.split(LATIN_WORD).forEach((word, index, words) => {
          const isSanskrit = index % 2 === 1 && !/^[IV]+$|\.$/.test(word);
          const isLink = isSanskrit && POINTS_AHEAD.test(before + words.slice(0, index).join(''));
          if (isLink)
            entry.add('link', word, (text.includes('pp. <') ? '√' : '') + keyOfRomanised(word));
          else entry.add(isSanskrit ? 'sanskrit' : 'text', word);
        });
      }
      before = piece.text;
    }
  }

  function addClasses(entry, { heading, russian }) {
    const labelsIn = (text) =>
      splitNames(text)
        .map((piece) => LABEL_CLASSES.get(piece.text))
        .filter(Boolean);
    const own = labelsIn(heading.replace(/\([fn]\..*?\)|\b(?:v|cf)\. .*/g, ''));
    // An adjective has no label.
    const isUnlabelled =
      own.length === 0 && ADJECTIVE.test(russian) && !heading.replace(/\(.*\)/, '').includes('.');
    const later = russian.split(';').flatMap((part) => labelsIn(/^[^а-яё]*/.exec(part)[0]));
    for (const each of [...(isUnlabelled ? ['adj'] : own), ...later]) entry.addClass(each);
  }

  function writeRecord(entry, record) {
    const [, head, rest] = /^(√?[\p{L}\p{M}-]+(?![\p{L}\p{M}.-]))?(.*)/su.exec(record.heading);
    const isPreverb = entry.word().preverbs && head;
    entry.add('strong', isPreverb ? `${head}-` : (head ?? ''));
    write(entry, isPreverb ? rest.replace(/ \([^)]*\)/, '') : rest);
    record.russian
      .replace(/,\s*$/, '')
      .split(PARTS)
      .forEach((part, index) => {
        if (index > 0 || !record.isNested) entry.endSense();
        write(entry, ` ${part}`);
      });
    entry.addMeaning(record.english.replace(LABELS, ''));
  }

  function describeNested(record, parent) {
    const preverbs = /^([\p{L}, ]+?) \(/u
      .exec(record.heading)?.[1]
      .split(/, ?/)
      .map(keyOfRomanised);
    const russian = russianGlosses(record.russian);
    if (preverbs && isVerb(parent)) return { preverbs, classes: ['verb'], russian };
    const isPrefixed =
      isVerb(parent) &&
      record.heading === record.heading.split(' ')[0] &&
      record.key.endsWith(parent.key.slice(1));
    if (isPrefixed) return { keys: rootKeys(record.key), classes: ['verb'], russian };
    const isWholeWord = keyOfRomanised(record.heading.replace(/\S+\.|\(.*/g, '')) === record.key;
    return {
      keys:
        isWholeWord && !/[aoAI]t[ie]$/.test(record.key)
          ? [...weakStems(record.key), record.key]
          : [],
      russian,
    };
  }

  return ([main, ...subEntries]) => {
    const entry = createEntryWriter();
    if (isVerb(main)) entry.addClass('verb');
    else addClasses(entry, main);
    writeRecord(entry, main);
    for (const record of subEntries) {
      entry.startNested(describeNested(record, main));
      if (entry.word().classes.length === 0) addClasses(entry, record);
      writeRecord(entry, record);
    }
    entry.endNested();
    const { key } = main;
    const numeral = entry.word().classes[0] === 'numeral' ? key.replace(/a$/, 'an') : key;
    const stems = [
      ...weakStems(key),
      numeral,
      key,
      key.replace(/H$/, 's'),
      key.replace(/Yc$/, 'c'),
    ];
    const words = main.heading.split(/[\s,]+/).map(keyOfRomanised);
    return entry.finish({
      key,
      isDefined: main.russian !== '',
      keys: unique(isVerb(main) ? rootKeys(key) : stems).filter(isKey),
      homonym: main.homonym ? String(HOMONYMS.indexOf(main.homonym) + 1) : '',
      russian: russianGlosses(main.russian),
      forms: words.filter((word) => /t[ie]$/.test(word)),
    });
  };
}

// Reads a record of Apte's dictionary, which is in Cologne markup.
import { keyToIast } from '../../../sanskrit/transliterate.js';
import { createNameSplitter } from '../articles/abbreviations.js';
import { formsInHeading, genderOfNominative, isNewMember, stemsOfNominative } from './apteKeys.js';
import { createEntryWriter } from './entryWriter.js';
import { isKey, restatesEnd, withClassNasals, withEnding } from './spelling.js';

const TOKEN = new RegExp(
  [
    /\{#(?<sanskrit>.*?)#\}/,
    /\{@(?<bold>.*?)@\}/,
    /\{%(?<italic>.*?)%\}/,
    /\{(?<number>\d+)\}/,
    /\{c(?<conjugation>\d+)c\}/,
    /\{v(?<part>[IVX]+\.)v\}/,
    /<ab(?: [^>]*)?>(?<label>.*?)<\/ab>/,
    /<ls(?: n="(?<work>[^"]*)")?>(?<citation>.*?)<\/ls>/,
    /(?<preverbs>-*\bWITH\b)/,
    /(?<text>--|[^][^{<W-]*)/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);
const LABEL_CLASSES = new Map([
  ...['m', 'f', 'n'].map((gender) => [`${gender}.`, gender]),
  ...['a.', 'p. p.', 'pot. p.', 'pres. p.'].map((label) => [label, 'adj']),
  ...['ind.', 'adv.'].map((label) => [label, 'indecl']),
  ...['P.', 'A.', 'U.', 'Den.'].map((label) => [label, 'verb']),
  ['pron. a.', 'pronoun'],
  ['num. a.', 'numeral'],
]);
const POINTS_AHEAD = /(?:\b[Ss]ee(?: under| also)?|[Ss]ame as|=|\bcf\.)\s*$/;

const withoutLayout = (body) =>
  body
    .replace(/<lbinfo[^>]*>|\[Page[^\]]*\]|<(?:P|HI?|HS|NI)>|¦/g, '')
    .replace(/\{\?\?\}/g, '[?]')
    .replace(' fi3 ', ' {@--3@} ')
    .replace(/(?<!@)--Comp\./g, '{@--Comp.@}')
    .replace(/\s+/g, ' ')
    .replace(/(\{@-*(\d+)@\}) \{\2\}/g, '$1')
    .replace(/#\}(,?) \{#(?!--|°)/g, '$1 ')
    .replace(/(?<=,)#\} \{#|#\}(?=, \{#--)(, )\{#/g, '$1 ')
    .replace(/%\} \{%(?!--)/g, ' ');

const romanised = (sanskrit) =>
  keyToIast(
    withClassNasals(
      sanskrit
        .replaceAll('|', 'L')
        .replaceAll('%', '')
        .replace(/(?<=[a-zA-Z])0/g, '°'),
    ),
  )
    .replace(/-{2,}/g, '-')
    .replace(/ \.\./g, ' ||')
    .replace(/ \.(?= |$)/g, ' |');

function startState(record, splitWorks) {
  return { entry: createEntryWriter(), splitWorks, form: record.key, depth: 0, section: 'senses' };
}

function addText(state, text) {
  const { entry } = state;
  for (const piece of text.split(/([()[\]])/)) {
    if (piece === '(' || piece === '[') state.depth++;
    else if (piece === ')' || piece === ']') state.depth = Math.max(0, state.depth - 1);
    else if (state.depth === 0) entry.addMeaning(piece);
  }
  entry.add('text', text.replace(/\s*--\s*/g, ' – '));
}

function addCitation({ entry, splitWorks }, text, work) {
  const name = splitWorks(work ?? text).find(({ isName }) => isName)?.text;
  entry.addCitation(text, name);
}

/** A label classes the word if it opens the description, or opens a part of it: "--m.". */
function addLabel(state, label, opensPart) {
  const { entry } = state;
  const wordClass = LABEL_CLASSES.get(label);
  const isEarly = entry.isInFirstSense() && state.depth === 0 && !/\w/.test(entry.word().meaning);
  if (opensPart || isEarly) entry.addClass(wordClass);
  if (isEarly && wordClass) state.impliedGenders = [];
  if (label === 'N.') entry.addMeaning('name');
  entry.add(wordClass || opensPart ? 'grammar' : 'abbreviation', label);
}

/** Nominative endings give the gender only where no label follows them. */
function settleGender(state) {
  for (const gender of state.impliedGenders ?? []) state.entry.addClass(gender);
  state.impliedGenders = [];
}

function startCompound(state, endings) {
  settleGender(state);
  const members = endings.filter((ending, at) => at === 0 || !restatesEnd(endings[0], ending));
  state.entry.startNested({ members: members.map((member) => stemsOfNominative(member)) });
  state.impliedGenders = endings.map(genderOfNominative);
  state.depth = 0;
}

/** "--vaH" carries on with the same stem in another gender, and "--vI" opens a word of its own. */
function startGender(state, endings) {
  const { entry } = state;
  settleGender(state);
  const [ownStem] = stemsOfNominative(state.form);
  const feminine = /[AIU]$/.test(endings[0]) && withEnding(ownStem, endings[0]);
  if (feminine && feminine !== ownStem)
    entry.startNested({ keys: [withClassNasals(feminine)], classes: ['f'] });
  else entry.endNested();
  if (!feminine) for (const ending of endings) entry.addClass(genderOfNominative(ending));
}

function addSanskrit(state, sanskrit) {
  const { entry } = state;
  const before = entry.current().at(-1)?.text ?? '';
  const parts = sanskrit
    .replace(/\(.*?\)/g, '')
    .split(/[\s,]+/)
    .map((part) => part.replace(/^-+|\W+$/g, ''));
  const endings = parts.filter(isKey);
  if (
    state.section === 'senses' &&
    sanskrit.startsWith('--') &&
    state.depth === 0 &&
    isNewMember(state.form, endings[0] ?? '')
  ) {
    startSection(state, 'compounds', 'Compounds');
  }
  const { section } = state;
  const opensWord = sanskrit.startsWith('--') || (section === 'preverbs' && !state.hasPreverb);
  if (opensWord && endings.length > 0 && !before.endsWith('(')) {
    if (section === 'compounds') startCompound(state, endings);
    else if (section === 'preverbs') entry.startNested({ preverbs: endings, classes: ['verb'] });
    else if (state.depth === 0 && entry.word().meaning.trim()) startGender(state, endings);
    else return entry.add('sanskrit', romanised(sanskrit));
    state.hasPreverb = section === 'preverbs';
    return entry.add('strong', romanised(state.hasPreverb ? `${endings.join('-, ')}-` : sanskrit));
  }
  if (opensWord && before.endsWith('(') && section === 'compounds') {
    settleGender(state);
    if (restatesEnd(entry.word().members?.[0][0] ?? '', endings[0] ?? '')) {
      entry.addClass(genderOfNominative(endings[0]));
    }
  }
  if (isKey(sanskrit) && POINTS_AHEAD.test(before)) {
    if (state.depth === 0) entry.addMeaning(romanised(sanskrit));
    return entry.add('link', romanised(sanskrit), stemsOfNominative(sanskrit)[0]);
  }
  if (state.depth === 0 && /\bof\s*$/.test(before)) entry.addMeaning(romanised(sanskrit));
  return entry.add('sanskrit', romanised(sanskrit));
}

function startSection(state, section, title) {
  settleGender(state);
  state.entry.endNested();
  Object.assign(state, { section, hasPreverb: false, depth: 0 });
  if (title) state.entry.add('strong', title);
}

function addItalic(state, italic) {
  const { entry } = state;
  const opensPart = italic.startsWith('--');
  if (opensPart && state.depth === 0) {
    settleGender(state);
    if (state.section === 'senses') entry.endNested();
    else entry.endSense();
    entry.addMeaning('; ');
  }
  for (const { groups } of italic.replace(/^--/, '').matchAll(TOKEN)) {
    if (groups.label) addLabel(state, groups.label, opensPart);
    else if (groups.text) {
      if (state.depth === 0) entry.addMeaning(groups.text);
      entry.add('emphasis', groups.text);
    } else addToken(state, groups);
  }
}

function addNumber(state, number) {
  const { entry } = state;
  const isShortOpening = number === '1' && entry.isNested() && entry.current().length < 2;
  if (isShortOpening) entry.add('strong', ' 1. ');
  else entry.startSense(`${number}.`);
  if (number !== '1') entry.word().meaning = entry.word().meaning.replace(/[\s.]*$/, '; ');
  state.depth = 0;
}

function addToken(state, token) {
  const { entry } = state;
  if (token.text) addText(state, token.text);
  else if (token.sanskrit) addSanskrit(state, token.sanskrit.trim());
  else if (token.citation) addCitation(state, token.citation, token.work);
  else if (token.label) addLabel(state, token.label, false);
  else if (token.italic) addItalic(state, token.italic);
  else if (token.number) addNumber(state, token.number);
  else if (token.bold === '--Comp.') startSection(state, 'compounds', 'Compounds');
  else if (/^(?!1$)\d+$/.test(token.bold) && state.depth > 0) entry.add('text', token.bold);
  else if (token.bold) addNumber(state, token.bold.replace(/\D/g, ''));
  else if (token.preverbs) startSection(state, 'preverbs', 'With prefixes');
  else if (token.part) {
    startSection(state, 'senses');
    entry.startSense(token.part);
  } else if (token.conjugation) {
    const followsMeaning = entry.current().length > 1 && /\.\s*$/.test(entry.word().meaning);
    if (state.depth === 0 && followsMeaning) entry.endSense();
    state.impliedGenders = [];
    entry.addClass('verb');
    entry.add('grammar', `cl. ${token.conjugation}`, 'cl.');
  }
}

export function createApteParser(workNames) {
  const splitWorks = createNameSplitter(workNames);

  return (record) => {
    const state = startState(record, splitWorks);
    const { entry } = state;
    const [, heading = record.key, rest] = /^(?:(?:\d )?\{#([^#]*)#\}\s*¦)?([^]*)/.exec(
      record.body,
    );
    const forms = [record.key, ...formsInHeading(heading)];
    const ownForms = forms.filter((form) => form.slice(0, -1) === record.key.slice(0, -1));
    state.impliedGenders = ownForms.map(genderOfNominative);
    entry.add('strong', `${romanised(heading)} `);
    for (const { groups } of withoutLayout(rest).matchAll(TOKEN)) addToken(state, groups);
    settleGender(state);

    const parsed = entry.finish({ homonym: record.homonym });
    const keys = stemsOfNominative(record.key, parsed.classes);
    const isNoun = genderOfNominative(record.key) === parsed.classes[0];
    const synonyms = forms.map((form) => ({
      keys: stemsOfNominative(form, parsed.classes),
      classes: isNoun && genderOfNominative(form) ? [genderOfNominative(form)] : parsed.classes,
    }));
    return {
      ...parsed,
      key: keys[0],
      keys,
      synonyms: synonyms.filter((other) => other.keys[0] !== keys[0]),
    };
  };
}

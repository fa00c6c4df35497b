// Turns the entries of Böhtlingk-Roth (see tei.js), taken in their printed order, into records.
import { createNameSplitter } from '../articles/abbreviations.js';
import { feminineOf, glossOf, isVerb, keyOf, keysOf, presentForms } from './boehtlingkRothWord.js';
import { createEntryWriter } from './entryWriter.js';
import { decodeGreek, decodeName, decodeProse, decodeSanskrit } from './letterCodes.js';
import { isKey } from './spelling.js';

const PROSE_CLASSES = new Map([
  ...'adv. Adv. interj. Interj. indecl. praep. conj. absol.'
    .split(' ')
    .map((label) => [label, 'indecl']),
  ['pron.', 'pronoun'],
  ['nom. ag.', 'm'],
]);
const VERB_LABELS = new Set('caus. desid. intens. denom. pass. partic. act. med.'.split(' '));
const MISSING_SCRIPTS = { arabic: '[arabische Schrift]', russian: '[kyrillische Schrift]' };
const SENSE_NUMBER = /^\s*(\w+)\)/;
const POINTS_AHEAD =
  /(?:\b(?:[Vv]gl\.(?: auch| noch)?|[sS]\.(?: u\.)?|von|für)|[=+])\s*(?:\d\.\s*)?$/;
const LIST_GOES_ON = /^\s*(?:,|und|oder)\s*(?:\d\.\s*)?$/;
const DANDA = /^ \.\.? $/;
const AS_ABOVE = '(wie eben)';

function addWords({ entry, splitNames, previous }, text, isEarly) {
  if (isEarly && /^\W*(?:\w+ )?Partikel/.test(text)) entry.addClass('indecl');
  if (isEarly && /^\W*Pronominal/.test(text)) entry.addClass('pronoun');
  for (const { text: piece, isName } of splitNames(decodeProse(text))) {
    const wordClass = isName && PROSE_CLASSES.get(piece);
    if (wordClass && isEarly && entry.word().classes.length === 0) entry.addClass(wordClass);
    const isGrammar = wordClass || VERB_LABELS.has(piece);
    entry.add(isName ? (isGrammar ? 'grammar' : 'abbreviation') : 'text', piece);
    if (isEarly && (piece === 'dass.' || piece === 'desgl.')) entry.addSameAs(previous);
  }
}

/** A double hyphen after a full stop parts two paragraphs; elsewhere it is a dash. */
function addProse(state, text, at) {
  const { entry, runs, previous } = state;
  if (text.length < 2) return entry.add('text', text);
  if (DANDA.test(text) && runs[at - 1]?.kind === 'sanskrit')
    return entry.add('sanskrit', text.replaceAll('.', '|'));
  if (at === 0 && text.startsWith(AS_ABOVE) && previous) {
    entry.add('text', '(wie ');
    entry.add('link', decodeSanskrit(previous.key), previous.key);
    return addProse(state, text.slice(AS_ABOVE.length - 1), -1);
  }
  const next = runs[at + 1]?.kind ?? 'sense';
  return text.split(/\s*--\s*/).forEach((part, index, parts) => {
    const endsRun = index === parts.length - 1 && !part.trim();
    if (index > 0 && !(endsRun && next === 'sense')) {
      const endsSentence = /[.)]\s*$/.test(entry.current().at(-1)?.text ?? '.');
      if (endsSentence && !(endsRun && next === 'meaning')) entry.endSense();
      else entry.add('text', ' – ');
    }
    addWords(state, part, !state.hasMeaning);
  });
}

function addSanskrit({ entry, runs, links }, text, at) {
  const before = runs[at - 1]?.kind === 'text' ? runs[at - 1].text : ' ';
  const standsAlone = !(runs[at + 1]?.text === ' ' && runs[at + 2]?.kind === 'sanskrit');
  const isPointedAt =
    before !== ' ' &&
    (POINTS_AHEAD.test(before) ||
      (links.has(at - 2) && LIST_GOES_ON.test(before)) ||
      (at === 1 && runs[2]?.text?.includes('+')));
  if (!isPointedAt || !standsAlone || !isKey(keyOf(text)))
    return entry.add('sanskrit', decodeSanskrit(text));
  links.add(at);
  return entry.add('link', decodeSanskrit(text), keyOf(text));
}

/** A label after a Sanskrit word is that word's, and an adjective's "f." only gives its ending. */
function addGrammar({ entry, runs }, label, at) {
  const { classes } = entry.word();
  const isAnothers = runs[at - 1]?.text === ' ' && runs[at - 2]?.kind === 'sanskrit';
  const isEnding = label === 'f.' && classes.includes('adj') && entry.current().length > 2;
  if (classes[0] !== 'verb' && !isAnothers && !isEnding) entry.addClass(label.replace('.', ''));
  entry.add('grammar', label);
}

function startSense({ entry, runs, key, asVerb }, level, at) {
  const next = runs[at + 1];
  const number = next?.kind === 'text' && SENSE_NUMBER.exec(next.text);
  if (!number) return;
  if (level === 'n' && !asVerb) {
    const feminine = feminineOf(key, runs.slice(at + 2, at + 5));
    if (feminine) entry.startNested({ keys: [feminine] });
    else if (entry.isNested()) entry.endNested();
  }
  entry.startSense(level === 'g' ? decodeGreek(`${number[1]})`) : `${number[1]})`);
  next.text = next.text.slice(number[0].length);
}

/** A long dash opens a root's prefixed verb, or a derived conjugation. */
function startParagraph({ entry, runs }, at) {
  const next = runs[at + 2];
  if (runs[at + 1]?.text !== ' ' || next?.kind !== 'sanskrit' || !isKey(keyOf(next.text)))
    return entry.endSense();
  const gloss = glossOf(runs.slice(at + 3, at + 40));
  entry.startNested({ preverbs: [keyOf(next.text)], classes: ['verb'], gloss });
  next.kind = 'preverb';
  return undefined;
}

function addRun(state, { kind, text, level }, at) {
  const { entry } = state;
  if (kind === 'text') addProse(state, text, at);
  else if (kind === 'sanskrit') addSanskrit(state, text, at);
  else if (kind === 'citation') {
    for (const piece of state.readCitations(text)) {
      if (piece.isProse) entry.add('text', piece.text);
      else entry.addCitation(piece.text, piece.name);
    }
  } else if (kind === 'meaning') {
    state.hasMeaning = true;
    entry.add('emphasis', decodeProse(text).replaceAll('--', '–'));
  } else if (kind === 'grammar') addGrammar(state, text, at);
  else if (kind === 'sense') startSense(state, level, at);
  else if (kind === 'dash') startParagraph(state, at);
  else if (kind === 'preverb') entry.add('strong', `${decodeSanskrit(text)}-`);
  else if (kind === 'name') entry.add('text', decodeName(text).replaceAll('--', '–'));
  else if (kind === 'greek') entry.add('text', decodeGreek(text));
  else entry.add('text', MISSING_SCRIPTS[kind]);
}

export function createBoehtlingkRothParser(abbreviations, readCitations) {
  const splitNames = createNameSplitter([...abbreviations].filter((name) => name.endsWith('.')));
  let previous = null;

  return ({ key, heading, homonym, runs }) => {
    const entry = createEntryWriter();
    const asVerb = isVerb(key, runs);
    const word = { key, keys: keysOf(key, runs, asVerb), homonym, gloss: glossOf(runs) };
    if (asVerb) {
      entry.addClass('verb');
      word.forms = presentForms(runs);
    }
    entry.add('strong', `${decodeSanskrit((heading || key).replace('^', '\u0300'))} `);
    const state = {
      entry,
      runs,
      key,
      asVerb,
      previous,
      splitNames,
      readCitations,
      links: new Set(),
    };
    runs.forEach((run, at) => addRun(state, run, at));
    previous = entry.finish(word);
    return previous;
  };
}

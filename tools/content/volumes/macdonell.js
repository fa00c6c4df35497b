// Reads a record of Macdonell's dictionary: a line of Devanagari keys, then unmarked, wrapped text.
import { devanagariToKey } from '../../../sanskrit/transliterate.js';
import { unique } from '../unique.js';
import { createEntryWriter } from './entryWriter.js';
import { createMacdonellMarker, LABEL_CLASSES } from './macdonellWords.js';
import { isKey, keyOfRomanised } from './spelling.js';

const WORD = String.raw`[\p{L}\p{M}‡-]+`;
const LABEL = `(?:${[...LABEL_CLASSES.keys()].join('|').replaceAll('.', '\\.')})`;
const PREVERB =
  '(?:acch[aā]|at[iy]|adh[iy]|an[uv]|antar|ap[aiy]|abh[iy]|ava|ā|u[dt]|upa|n[iy]|ni[sḥr]|parā|par[iy]|pra|prat[iy]|v[iy]|sa[mṃ])';
const PREVERBS = `${PREVERB}(?:[-‡]?${PREVERB})*`;

// What opens a line, outside brackets.
const OPENING = new RegExp(
  [
    String.raw`(?<=[;:.] )(?<members>(?:\(\S+\) ?)?-${WORD}(?:(?:,| or) -${WORD})*)(?=,? (?:¤1\.¤ )?(?:${LABEL}|N\.|des\.|cs\.|den\.))`,
    String.raw`(?<=[;:.,] )(?<preverbs>${PREVERBS}(?:, ${PREVERBS})*)(?=,| \x00)`,
    String.raw`(?<=[;:] )(?<feminine>-?[āīâî]\p{M}*)(?=, f\.)`,
    String.raw`(?<=[;:] )(?<part>)(?=(?:${LABEL}|cs\.|des\.|intv\.|ps\.) )`,
    String.raw`(?<=[;:,.] )¤(?<number>\d+\.)¤(?! ?√)`,
  ].join('|'),
  'gu',
);
const VERB_HEAD =
  /^[\p{Lu}\p{M}-]+(?![\p{L}.])|^\S+ [IVX]+\. |^[^;¤]{0,40}\bden\. (?!pp|a\.)|^\S+[īū]-(?:kṛ|bhū),/u;
const LEADING_LABELS = new RegExp(String.raw`^[\s,]*(?:${LABEL}[\s,]*(?:or |& )?)+`);
const ANY_LABEL = new RegExp(String.raw`(?<![\p{L}.])${LABEL}`, 'gu');

export const macdonellRecords = (text) => text.split(/\n\s*\n/).filter((record) => record.trim());

const unwrapped = (text) =>
  text
    .replace(/\[Pag[eê][^\]]*\]|[%$~|]/g, '')
    .replace(/^\[(?![^\]]*\])/gm, '')
    .replace(/(?<=[\p{L}\p{M}])-\s*\n\s*(-?)(?=\p{L})/gu, (wrap, repeated) => (repeated ? '' : '-'))
    .replace(/(?<=\p{L} \p{L}+)\n(?=-\p{L}\S+, \w{1,2}\. )/gu, '; ')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\b[IVX]+\.)(?=[PĀ])/g, ' ')
    .replace(/[-‡]{2,}(?=\p{L})/gu, ' -')
    .replace(/(?<!\.)\.\.(?!\.)/g, '.');

/** Brackets as spaces of the same length, so that nothing inside them opens a line. */
const withoutBrackets = (text) =>
  text.replace(/\([^()]*\)(?! ?-\p{L})|\[[^[\]]*\]/gu, (match) => '\0'.repeat(match.length));

/** Where the head divides: "guṇ-i-tā" may be carried on from guṇitā, guṇi or guṇ. */
const stemsOfHead = (head) =>
  [...head.matchAll(/[-‡]/g)].map(({ index }) => keyOfRomanised(head.slice(0, index))).reverse();

function linesOf(text, isVerb) {
  const lines = [{ from: 0, opening: {} }];
  for (const { 0: match, index, groups } of withoutBrackets(text).matchAll(OPENING)) {
    if (groups.preverbs && !isVerb) continue;
    lines.at(-1).to = index;
    lines.push({ from: index + match.length, opening: groups });
  }
  return lines.map(({ from, to, opening }) => ({ ...opening, text: text.slice(from, to) }));
}

const keysIn = (words) =>
  words
    .replace(/^\(\S+\)/, '')
    .split(/,| or /)
    .map(keyOfRomanised);

/** Compounds that follow "ī, f." are made from that feminine. A lone "-m" is only an ending. */
function startLine(entry, { members, preverbs, feminine, number }, word) {
  if (number) return entry.startSense(number);
  if (members) {
    const keys = keysIn(members).filter((member) => member.length > 1 || /[AI]/.test(member));
    entry.startNested({ members: keys.map((member) => [member]), stems: [word.feminine] });
  } else if (preverbs) entry.startNested({ preverbs: keysIn(preverbs), classes: ['verb'] });
  else if (feminine && !entry.isNested()) {
    word.feminine = word.key.replace(/a?$/, keyOfRomanised(feminine));
    entry.startNested({ keys: [word.feminine] });
  } else entry.endSense();
  const head = members ?? preverbs?.replace(/(?=,|$)/g, '-') ?? feminine ?? '';
  return entry.add('strong', head.replaceAll('‡', '-'));
}

export function createMacdonellParser(abbreviations, wholeText) {
  const mark = createMacdonellMarker(abbreviations, wholeText);
  let previous = null;

  return (record) => {
    const [keyLine, ...rest] = record.trim().split('\n');
    const body = unwrapped(rest.join('\n')).replace(/[\u0900-\u097f]+°?/g, '');
    const [, homonym = '', head = '', text] =
      /^[\s,]*(?:¤(\d+)\.?¤\.? *)?(\*?[\p{L}\p{M}‡'-]+)?(.*)/u.exec(body.replace(/\s+/g, ' '));
    const printedKeys = keyLine.split('|').map(devanagariToKey).reverse();
    const keys = unique(
      [...printedKeys.flatMap((key) => [key.replace(/H$/, 's'), key]), keyOfRomanised(head)].filter(
        isKey,
      ),
    );
    const isVerb = VERB_HEAD.test(head + text);
    const entry = createEntryWriter();
    entry.add('strong', mark.spelled(isVerb ? head.toLowerCase() : head));
    if (isVerb) entry.addClass('verb');

    const lines = linesOf(text, isVerb);
    const word = { key: keys[0] ?? '' };
    lines.forEach((line, index) => {
      if (index > 0) startLine(entry, line, word);
      const plain = withoutBrackets(line.text).replaceAll('\0', '');
      const opening = index === 0 ? /^[^;:]{0,50}/.exec(plain)[0] : LEADING_LABELS.exec(plain)?.[0];
      const labels = entry.word().classes[0] === 'verb' ? [] : (opening?.match(ANY_LABEL) ?? []);
      for (const label of labels) entry.addClass(LABEL_CLASSES.get(label));
      mark.write(
        entry,
        index < lines.length - 1 ? line.text.replace(/[;:]\s*$/, '') : line.text,
        previous,
      );
      entry.addMeaning('; ');
    });
    const parsed = entry.finish({ key: keys[0], keys, homonym, stems: stemsOfHead(head) });
    previous = parsed.nested.at(-1) ?? parsed;
    return parsed;
  };
}

// Gathers a volume's aligned records (see align.js) into one article for each headword.
import { packArticle } from '../../../services/articleFormat.js';
import { iastToKey, keyToIast } from '../../../sanskrit/transliterate.js';
import { unpackSense } from './entryWriter.js';

// A prefixed verb that takes more room than this moves to its own headword and leaves a link.
const LONGEST_REPEATED = 400;

const SECTION_BREAK = packArticle([{ senses: [] }, { senses: [] }]);

const text = (words) => ({ type: 'text', text: words });
const firstOf = (headwords) => headwords.keys().next().value;

/** A target is stored only where the text does not give it. '√' asks for the verb among homonyms. */
function linkTo({ key, pos }, shown = keyToIast(key)) {
  const target = pos === 'verb' ? `√${key}` : key;
  return { type: 'link', text: shown, ...(target !== iastToKey(shown) && { target }) };
}

/** A link that leads nowhere, or back to its own word, is plain Sanskrit. */
function withResolvedLinks(spans, resolve, own) {
  return spans.map((span) => {
    if (span.type !== 'link') return span;
    const headword = resolve(span.target);
    const leadsAway =
      headword && (headword.key !== own.key || (headword.pos === 'verb') !== (own.pos === 'verb'));
    return leadsAway ? linkTo(headword, span.text) : { type: 'sanskrit', text: span.text };
  });
}

/** A nested word on its own: written in full, with a link to its parent if it is made from it. */
function nestedSenses([first, ...rest], { heading, members }, key, parent) {
  const isDerived = !members || key.startsWith(parent.key.slice(0, -1));
  const origin = isDerived ? [text(' ('), linkTo(parent), text(')')] : [];
  const head = [{ type: 'strong', text: keyToIast(key) }, ...origin];
  const body = first[0].type === 'strong' ? first.slice(1) : [text(' '), ...first];
  return [...(heading ? [unpackSense(heading)] : []), [...head, ...body], ...rest];
}

function signpost([[head]], { headwords, gloss }) {
  const meaning = gloss ? [text(' '), { type: 'emphasis', text: gloss }] : [];
  return [head, text(' → '), linkTo(firstOf(headwords)), ...meaning];
}

const movesOut = ({ preverbs, headwords, from, to }, record) =>
  preverbs && headwords.size > 0 && record.senses.slice(from, to).join().length > LONGEST_REPEATED;

/** The sections that a record gives: its own, and one for each nested word that has a headword. */
function sectionsOf(record, resolve) {
  const parent = firstOf(record.headwords);
  const senses = record.senses.map((sense) =>
    withResolvedLinks(unpackSense(sense), resolve, parent),
  );
  const kept = [...senses];
  const nested = record.nested.flatMap((word) => {
    const own = senses.slice(word.from, word.to);
    if (movesOut(word, record))
      kept.fill(null, word.from, word.to)[word.from] = signpost(own, word);
    return [...word.headwords].map(([headword, wordClass]) => ({
      headwords: new Map([[headword, wordClass]]),
      russian: word.russian,
      packed: packArticle([{ senses: nestedSenses(own, word, headword.key, parent) }]),
    }));
  });
  const packed = packArticle([{ homonym: record.homonym, senses: kept.filter(Boolean) }]);
  return { main: { headwords: record.headwords, russian: record.russian, packed }, nested };
}

/** `{ id, body, russian }` for each headword, by id. A word's own records come first. */
export function articlesOf(records, resolve) {
  const inOrder = records.toSorted(
    (first, second) => Boolean(first.isPointer) - Boolean(second.isPointer),
  );
  const all = inOrder.map((record) => sectionsOf(record, resolve));
  const articles = new Map();
  for (const { headwords, russian, packed } of [
    ...all.map(({ main }) => main),
    ...all.flatMap(({ nested }) => nested),
  ]) {
    for (const [{ id }, wordClass] of headwords) {
      if (!articles.has(id)) articles.set(id, { id, sections: new Set(), russian: '' });
      const article = articles.get(id);
      article.sections.add(packed);
      article.russian ||= russian?.[wordClass] || russian?.main;
    }
  }
  return [...articles.values()]
    .sort((first, second) => first.id - second.id)
    .map(({ sections, ...article }) => ({ ...article, body: [...sections].join(SECTION_BREAK) }));
}

// Gathers a volume's aligned records (see align.js) into one article for each headword.
import { packArticle } from '../../../services/articleFormat.js';
import { keyToIast } from '../../../sanskrit/transliterate.js';
import { unpackSense } from './entryWriter.js';

// A prefixed verb that takes more room than this moves to its own headword and leaves a link.
const LONGEST_REPEATED = 400;

const SECTION_BREAK = packArticle([{ senses: [] }, { senses: [] }]);

const text = (words) => ({ type: 'text', text: words });
const linkTo = (key) => ({ type: 'link', text: keyToIast(key), target: key });
const firstKey = (headwords) => headwords.keys().next().value.key;

/** A link that leads nowhere, or back to its own word, is plain Sanskrit. */
function withResolvedLinks(spans, resolve, ownKey) {
  return spans.map((span) => {
    if (span.type !== 'link') return span;
    const target = resolve(span.target);
    return target && target !== ownKey
      ? { ...span, target }
      : { type: 'sanskrit', text: span.text };
  });
}

/** A nested word on its own: written in full, with a link to the word that it stands under. */
function nestedSenses([first, ...rest], { heading }, key, parentKey) {
  const head = [{ type: 'strong', text: keyToIast(key) }, text(' ('), linkTo(parentKey), text(')')];
  const body = first[0].type === 'strong' ? first.slice(1) : [text(' '), ...first];
  return [...(heading ? [unpackSense(heading)] : []), [...head, ...body], ...rest];
}

function signpost([[head]], { headwords, gloss }) {
  const meaning = gloss ? [text(' '), { type: 'emphasis', text: gloss }] : [];
  return [head, text(' → '), linkTo(firstKey(headwords)), ...meaning];
}

const movesOut = ({ preverbs, headwords, from, to }, record) =>
  preverbs && headwords.size > 0 && record.senses.slice(from, to).join().length > LONGEST_REPEATED;

/** The sections that a record gives: its own, and one for each nested word that has a headword. */
function sectionsOf(record, resolve) {
  const key = firstKey(record.headwords);
  const senses = record.senses.map((sense) => withResolvedLinks(unpackSense(sense), resolve, key));
  const kept = [...senses];
  const nested = record.nested.flatMap((word) => {
    const own = senses.slice(word.from, word.to);
    if (movesOut(word, record))
      kept.fill(null, word.from, word.to)[word.from] = signpost(own, word);
    return [...word.headwords].map(([headword, wordClass]) => ({
      headwords: new Map([[headword, wordClass]]),
      russian: word.russian,
      packed: packArticle([{ senses: nestedSenses(own, word, headword.key, key) }]),
    }));
  });
  const packed = packArticle([{ homonym: record.homonym, senses: kept.filter(Boolean) }]);
  return { main: { headwords: record.headwords, russian: record.russian, packed }, nested };
}

/** `{ id, body, russian }` for each headword, by id. A word's own records come before nested ones. */
export function articlesOf(records, resolve) {
  const all = records.map((record) => sectionsOf(record, resolve));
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

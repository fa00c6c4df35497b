// The form index: from an inflected form to its headword and grammar, whether or not any text has it.
import { pausaForms, spokenForm } from '../sanskrit/sandhi/pausa.js';
import { follow, ROOT, summaryAt } from '../sanskrit/splitter/automaton.js';
import { formsSpelt } from '../sanskrit/splitter/index.js';
import { soundsOf } from '../sanskrit/splitter/sounds.js';
import { unpackTag } from '../sanskrit/tags.js';
import { iastToKey } from '../sanskrit/transliterate.js';
import { createReadingFinder } from './forms/readings.js';
import { remembered } from './remembered.js';

/** The spellings under which a typed form may be indexed. */
function indexedSpellings(key) {
  const spellings = /[^aAiIuUfFxeEoO][sr]$/.test(key) ? [] : pausaForms(key).slice(0, 1);
  return /[aA]H$/.test(key) ? [...spellings, spellings[0].replace(/H$/, 'r')] : spellings;
}

const bufferOf = (bytes) =>
  bytes.byteLength === bytes.buffer.byteLength ? bytes.buffer : bytes.slice().buffer;

export function createForms({ content, headwords }) {
  const modelParts = new Map();

  async function readModelPart(name) {
    const row = await content.get('SELECT data FROM analyzer_model WHERE name = ?', [name]);
    return row && bufferOf(row.data);
  }

  /** One of the analyzer's large tables, as an ArrayBuffer, read once; null if there is none. */
  function modelPart(name) {
    if (!modelParts.has(name)) {
      modelParts.set(
        name,
        remembered(() => readModelPart(name)),
      );
    }
    return modelParts.get(name)();
  }

  const automaton = async () => new Uint32Array(await modelPart('forms'));
  const stems = async () => new Uint32Array(await modelPart('stems'));
  const readingsOf = createReadingFinder(content, stems);

  async function lookupSpellings(spellingsByKey) {
    const wanted = new Set([...spellingsByKey.values()].flat());
    const readings = await readingsOf(wanted);
    const ids = [...wanted].flatMap((form) =>
      readings.get(form).map(({ headwordId }) => headwordId),
    );
    const words = await headwords.unglossedByIds([...new Set(ids)].filter(Boolean));
    const hitsOf = (form) =>
      readings.get(form).map(({ headwordId, lemma, tag, count }) => ({
        key: spokenForm(form),
        headwordId: headwordId || null,
        lemma: lemma ?? words.get(headwordId).key,
        features: unpackTag(tag).features,
        count,
      }));
    const found = new Map();
    for (const [key, spellings] of spellingsByKey) {
      const hits = spellings.flatMap(hitsOf).sort((a, b) => b.count - a.count);
      if (hits.length > 0) found.set(key, hits);
    }
    return found;
  }

  return {
    readingsOf,
    modelPart,
    automaton,

    /** Loads the automata ahead of their first use. */
    prepare: () => Promise.all([automaton(), stems()]),

    /** A Map from each known key to [{ key, headwordId, lemma, features, count }], best first. */
    async lookup(keys) {
      // The automaton knows every form, so a typo costs no query.
      const edges = await automaton();
      const isForm = (spelling) => summaryAt(edges, follow(edges, ROOT, spelling));
      return lookupSpellings(
        new Map(keys.map((key) => [key, indexedSpellings(key).filter(isForm)])),
      );
    },

    /** The same for words in Latin without diacritics; each hit's `key` is the form it matched. */
    async lookupPlain(words) {
      const edges = await automaton();
      const spelt = (word) => formsSpelt(edges, soundsOf(iastToKey(word), true));
      return lookupSpellings(new Map(words.map((word) => [word, spelt(word)])));
    },
  };
}

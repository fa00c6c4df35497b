import { keyToDevanagari } from '../../sanskrit/transliterate.js';
import { segmentOf } from '../analyzer/segments.js';
import { withoutLineBreaks } from './sanskritText.js';

const formsOf = (split) => split.map(({ form }) => form).join(' ');

const isAmong = (features, { features: others, variants }) =>
  Object.entries(features).every(
    ([name, value]) => others[name] === value || variants[name]?.includes(value),
  );

const covers = (other, reading) =>
  other.headword?.id === reading.headword?.id && isAmong(reading.features, other);

/** The corpus's split first, each of its readings followed by the analyzer's others; then the rest. */
function ledBy(corpusSplit, splits) {
  const same = splits.find((split) => formsOf(split) === formsOf(corpusSplit));
  const first = corpusSplit.map(({ form, readings: [reading] }, place) => {
    const others = (same?.[place].readings ?? []).filter((other) => !covers(other, reading));
    return { form, readings: [reading, ...others] };
  });
  return [first, ...splits.filter((split) => split !== same)];
}

export function createWordAnalysis({ content, headwords, analyzer }) {
  async function corpusSplitAt(verseId, start) {
    const row = await content.get(
      'SELECT parts FROM verse_word WHERE passage_id = ? AND start = ?',
      [verseId, start],
    );
    if (!row) return null;
    const parts = JSON.parse(row.parts);
    const found = await headwords.byIds(parts.map(({ headwordId }) => headwordId));
    return parts.map((reading) =>
      segmentOf(reading.form, [{ reading, tags: [reading.tag] }], found),
    );
  }

  // Devanagari, since IAST without diacritics would be taken for plain Latin.
  const written = (text) => keyToDevanagari(withoutLineBreaks(text));

  return {
    /**
     * The analyzer's token for the word that begins at `start` of a stored text. In a verse
     * (`verseId`) that the corpus has, the corpus's analysis leads and `isFromCorpus` is set.
     */
    async analyzeWord({ text, start, verseId }) {
      const [token, corpusSplit] = await Promise.all([
        analyzer.analyzeAt(written(text), written(text.slice(0, start)).length),
        verseId && corpusSplitAt(verseId, start),
      ]);
      if (!corpusSplit) return { ...token, isFromCorpus: false };
      return { ...token, splits: ledBy(corpusSplit, token.splits), isFromCorpus: true };
    },
  };
}

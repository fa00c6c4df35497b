import { keyToIast } from '../../sanskrit/transliterate.js';

const printedReading = ({ lemma, pos, features, variants, headword }) => ({
  lemma: keyToIast(lemma),
  pos,
  features,
  variants,
  meaning: headword?.gloss.en ?? null,
});

const printedSegment = ({ form, readings }) => ({
  form: keyToIast(form),
  readings: readings.map(printedReading),
});

export async function answer({ analyzer }, line) {
  const { tokens } = await analyzer.analyze(line);
  return {
    tokens: tokens.map(({ surface, splits }) => ({
      surface,
      splits: splits.map((split) => split.map(printedSegment)),
    })),
  };
}

// Splits text into words, undoes sandhi, and gives each word's lemma and grammar (docs/analyzer.md).
import { candidateSplits } from '../sanskrit/splitter/index.js';
import { createContextModel } from './analyzer/context.js';
import { rankSplits } from './analyzer/ranking.js';
import { mergedReadings, segmentOf } from './analyzer/segments.js';
import { createSlicer } from './analyzer/timeSlices.js';
import { splitterToken, tokensAround, tokensOf } from './analyzer/tokens.js';

export const MAX_INPUT_LENGTH = 500;

function checkLength(length) {
  if (length > MAX_INPUT_LENGTH) {
    throw new RangeError(`The text has ${length} characters; the limit is ${MAX_INPUT_LENGTH}.`);
  }
}

/** The token as it is written; failing that, as if some diacritics or some sandhi were left out. */
function* splitsOf(automaton, token) {
  const attempt = (options) => candidateSplits(automaton, splitterToken(token, options));
  const splits = yield* attempt({});
  // A last colon may be a visarga, or only a colon.
  if (token.surface.endsWith(':') && token.spelling.endsWith('H')) {
    splits.push(...(yield* attempt({ spelling: token.spelling.slice(0, -1) })));
  }
  if (splits.length > 0 || token.isPlain) return splits;
  const lax = yield* attempt({ isLax: true });
  return token.script === 'devanagari' ? lax : [...lax, ...(yield* attempt({ isPlain: true }))];
}

function* splitAll(automaton, tokens) {
  for (const token of tokens) token.splits = yield* splitsOf(automaton, token);
}

/** `ranksByParts` is false only in the benchmark, to score a ranking by frequency alone. */
export function createAnalyzer({ forms, headwords, ranksByParts = true }) {
  let contextModel;

  async function loadModel() {
    const [automaton, classTags, affinities] = await Promise.all([
      forms.automaton(),
      forms.modelPart('classTags'),
      forms.modelPart('affinities'),
      forms.prepare(),
    ]);
    contextModel ??= createContextModel(
      classTags && new Int32Array(classTags),
      affinities && new Int8Array(affinities),
    );
    return { automaton, weighInContext: contextModel };
  }

  /** Analyses all of `tokens` and describes those in `shown`. */
  async function analyzeTokens(tokens, shown) {
    const { automaton, weighInContext } = await loadModel();
    const inSlices = createSlicer();
    await inSlices(splitAll(automaton, tokens));
    const splits = tokens.flatMap((token) => token.splits);
    if (!ranksByParts) for (const split of splits) split.parts = 0;
    const edges = splits.flatMap((split) => split.edges);
    const readings = await forms.readingsOf(new Set(edges.map(({ form }) => form)));
    await inSlices(weighInContext(tokens, readings));

    const ranked = shown.map(({ splits }) =>
      rankSplits(splits).map(({ edges, words }) =>
        edges.map(({ form }, index) => ({ form, groups: mergedReadings(words[index]) })),
      ),
    );
    const ids = ranked
      .flat(2)
      .flatMap(({ groups }) => groups.map(({ reading }) => reading.headwordId));
    const words = await headwords.byIds([...new Set(ids)].filter(Boolean));
    return shown.map(({ surface, start, end, key }, index) => ({
      surface,
      start,
      end,
      key,
      splits: ranked[index].map((parts) =>
        parts.map(({ form, groups }) => segmentOf(form, groups, words)),
      ),
    }));
  }

  return {
    /** Loads the analyzer's tables ahead of their first use. */
    prepare: loadModel,

    /**
     * { tokens: [{ surface, start, end, key, splits }] }. A split is a list of { form, readings },
     * a reading is { headword, lemma, pos, features, variants }, and both come best first.
     */
    async analyze(text) {
      checkLength(text.length);
      const tokens = tokensOf(text);
      return { tokens: await analyzeTokens(tokens, tokens) };
    },

    /** The token at an offset of a text of any length, analysed among its neighbours; or null. */
    async analyzeAt(text, offset) {
      const { token, tokens } = tokensAround(text, offset, MAX_INPUT_LENGTH);
      if (!token) return null;
      checkLength(token.surface.length);
      return (await analyzeTokens(tokens, [token]))[0];
    },

    /** Whether every token of a short text can be read as known words. It makes no query. */
    async canSplit(text) {
      const tokens = text.length > MAX_INPUT_LENGTH ? [] : tokensOf(text);
      await createSlicer()(splitAll(await forms.automaton(), tokens));
      return tokens.length > 0 && tokens.every(({ splits }) => splits.length > 0);
    },
  };
}

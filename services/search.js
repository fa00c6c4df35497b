// Dictionary search. docs/search.md gives the rules.
import { dictionaryIdsIn, dictionaryMaskOf } from './dictionaries.js';
import { remembered } from './remembered.js';
import { MAX_RESULTS, orderTiers, withCloseHits } from './search/ordering.js';
import { readQuery } from './search/query.js';
import { closeHits, formHits, headwordHits } from './search/tiers.js';
import { loadIndex } from './search/wordIndex.js';

export { MAX_QUERY_LENGTH } from './search/query.js';

const NOTHING = { results: [], closeMatches: false, inUninstalled: 0, suggestAnalyzer: false };

// Words that only begin with a guess must leave room for close matches.
const MAX_GUESSED_PREFIX_HITS = 10;

// An inflected form, and no headword, so that it also has close matches.
const WARM_UP_QUERY = 'devena';

const isPlausibleGuess = ({ match, count }) => match !== 'form' || count > 0;

/** How many dictionaries hold the word, if its best matches are all in ones not installed. */
function uninstalledCount({ literal, variant, form }, installed) {
  const best = [literal, variant, form].find((hits) => hits.length > 0) ?? [];
  const holders = best.reduce((mask, hit) => mask | hit.dictionaries, 0);
  return holders & installed ? 0 : dictionaryIdsIn(holders).length;
}

export function createSearch({ content, volumes, headwords, forms, analyzer }) {
  const openIndex = remembered(() => loadIndex(content));

  async function find(input) {
    const query = readQuery(input);
    if (!query) return NOTHING;
    const index = await openIndex();
    const installed = dictionaryMaskOf(volumes.installedIds());
    const tiersOf = async (readings, prefixLimit) => ({
      ...headwordHits(index, readings, query, installed, prefixLimit),
      form: await formHits({ forms, headwords }, readings),
    });

    const tiers = await tiersOf(query.readings, MAX_RESULTS);
    const found = orderTiers(tiers, installed);
    const has = (...matches) => found.some(({ match }) => matches.includes(match));
    const isLost = found.length === 0;
    const guesses = isLost && (await tiersOf(query.fallbacks, MAX_GUESSED_PREFIX_HITS));
    const others = isLost ? orderTiers(guesses, installed).filter(isPlausibleGuess) : found;
    const targets = query.typoTargets.filter(({ isGuess }) => isLost || !isGuess);
    const close = has('literal', 'variant') ? [] : closeHits(index, targets, installed);
    const hits = withCloseHits(others, close, isLost);

    // A query that begins a word of the texts is more likely half-typed than joined by sandhi.
    const isOneWord = has('literal', 'variant', 'form') || others[0]?.count > 0;
    const [byId, suggestAnalyzer] = await Promise.all([
      headwords.byIds(hits.map(({ id }) => id)),
      query.isPhrase || (!isOneWord && analyzer.canSplit(query.text)),
    ]);
    return {
      results: hits.map(({ id, match, form }) => ({
        headword: byId.get(id),
        match,
        ...(form && { form }),
      })),
      closeMatches: hits.some(({ match }) => match === 'close'),
      inUninstalled: uninstalledCount(tiers, installed),
      suggestAnalyzer,
    };
  }

  return {
    find,

    /** Loads the indexes, which need no parsing, and runs each tier's code and queries once. */
    prepare: () => Promise.all([openIndex(), forms.prepare()]).then(() => find(WARM_UP_QUERY)),
  };
}

// Dictionary search. docs/search.md gives the rules.
import { dictionaryIdsIn, dictionaryMaskOf } from './dictionaries.js';
import { spelledForms } from './search/formMatches.js';
import { closeWords, spelledWords } from './search/headwordMatches.js';
import { IS_ROOT } from './search/indexFormat.js';
import { distinct, MAX_RESULTS, orderHits } from './search/ordering.js';
import { readQuery } from './search/query.js';
import { commonestUnder, loadIndex } from './search/wordIndex.js';

export { MAX_QUERY_LENGTH } from './search/query.js';

const NOTHING = { results: [], closeMatches: false, inUninstalled: 0, suggestAnalyzer: false };

const hitOf = ({ ids, counts, flags }, word, match) => ({
  id: ids[word],
  count: counts[word],
  dictionaries: flags[word],
  match,
});

function closeHits(index, typoTargets, installed) {
  const { counts, places } = index;
  const distances = closeWords(index, typoTargets, installed);
  return [...distances.keys()]
    .sort(
      (a, b) =>
        counts[b] - counts[a] || distances.get(a) - distances.get(b) || places[a] - places[b],
    )
    .map((word) => ({ ...hitOf(index, word, 'close'), distance: distances.get(word) }));
}

/** How many dictionaries hold the word, if its best matches are all in ones not installed. */
function uninstalledCount(tiers, installed) {
  const best = tiers.find((hits) => hits.length > 0) ?? [];
  const holders = best.reduce((mask, hit) => mask | hit.dictionaries, 0);
  return holders & installed ? 0 : dictionaryIdsIn(holders).length;
}

export function createSearch({ content, volumes, headwords, forms, analyzer }) {
  let loading = null;

  function openIndex() {
    loading ??= loadIndex(content).catch((error) => {
      loading = null;
      throw error;
    });
    return loading;
  }

  async function formHits(readings) {
    const found = forms.lookup ? await spelledForms(forms, readings) : [];
    const byId = await headwords.byIds(found.map(({ headwordId }) => headwordId));
    return found.map(({ headwordId, key, features }) => ({
      id: headwordId,
      count: byId.get(headwordId).count,
      dictionaries: dictionaryMaskOf(byId.get(headwordId).dictionaries),
      match: 'form',
      form: { key, features },
    }));
  }

  /** The hits of each tier but the last. Only `prefix` is already limited to what is installed. */
  async function tiersOf(index, readings, { script, wantsRoot }, installed) {
    const { literal, variant, prefixNodes } = spelledWords(index, readings, script);
    const hitsOf = (words, match) => {
      if (wantsRoot) words.sort((a, b) => (index.flags[b] & IS_ROOT) - (index.flags[a] & IS_ROOT));
      return words.map((word) => hitOf(index, word, match));
    };
    return {
      literal: hitsOf(literal, 'literal'),
      variant: hitsOf(variant, 'variant'),
      prefix: hitsOf(commonestUnder(index, prefixNodes, installed, MAX_RESULTS), 'prefix'),
      form: await formHits(readings),
    };
  }

  async function splitsBySandhi(text) {
    const { tokens } = (await analyzer.analyze?.(text)) ?? { tokens: [] };
    return tokens.some(({ splits }) => splits[0]?.length > 1);
  }

  async function find(input) {
    const query = readQuery(input);
    if (!query) return NOTHING;
    const index = await openIndex();
    const installed = dictionaryMaskOf(volumes.installedIds());
    const isInstalled = (hit) => hit.dictionaries & installed;

    let tiers = await tiersOf(index, query.readings, query, installed);
    const isGuess =
      query.fallbacks.length > 0 && Object.values(tiers).every((hits) => hits.length === 0);
    if (isGuess) tiers = await tiersOf(index, query.fallbacks, query, installed);
    const { literal, variant, form, prefix } = tiers;

    const isExact = !isGuess && [...literal, ...variant].some(isInstalled);
    const others = distinct([...literal, ...variant, ...form, ...prefix].filter(isInstalled));
    const targets = query.typoTargets.filter((target) => !target.isGuess || others.length === 0);
    const hits = orderHits(others, isExact ? [] : closeHits(index, targets, installed), isGuess);
    const [byId, suggestAnalyzer] = await Promise.all([
      headwords.byIds(hits.map(({ id }) => id)),
      query.isPhrase || (others.length === 0 && splitsBySandhi(query.text)),
    ]);
    return {
      results: hits.map((hit) => ({
        headword: byId.get(hit.id),
        match: hit.match,
        ...(hit.form && { form: hit.form }),
      })),
      closeMatches: hits.some(({ match }) => match === 'close'),
      inUninstalled: uninstalledCount([literal, variant, form], installed),
      suggestAnalyzer,
    };
  }

  return {
    find,

    /** Loads the index ahead of the first search. The reading is done off the interface's thread. */
    prepare: () => Promise.all([openIndex(), forms.prepare?.()]),
  };
}

// Gathers generated and attested forms into the automaton, each with its summary.
import { expectedCount } from '../../../sanskrit/formFrequency.js';
import { mergeSummaries, packSummary, withKindOf } from '../../../sanskrit/splitter/automaton.js';
import { isMember } from '../../../sanskrit/tags.js';
import { createAutomatonBuilder } from './automatonBuilder.js';

// Lemmas whose counts round to the same power of this share their endings' nodes.
const COUNT_STEP = 8;

const rounded = (count) =>
  count && COUNT_STEP ** Math.round(Math.log(count) / Math.log(COUNT_STEP));

/** A dictionary compound that the corpus never has whole is indexed as its members. */
function partsOfHeadwords(headwords, mostlySplit) {
  const isUnseenCompound = ({ frequency, members }) => frequency === 0 && members?.length > 1;
  const seenKeys = new Set(
    headwords.filter(({ frequency }) => frequency > 0).map(({ key }) => key),
  );
  const compounds = headwords.filter(isUnseenCompound);
  const sizes = new Map(compounds.map(({ key, members }) => [key, members.length]));
  const sizeOf = (member) => (seenKeys.has(member) ? 1 : (sizes.get(member) ?? 1));
  return new Map([
    ...Array.from(mostlySplit, (id) => [id, 2]),
    ...compounds.map(({ id, members }) => [id, members.reduce((sum, key) => sum + sizeOf(key), 0)]),
  ]);
}

function generatedForms(builder, { stems, endingSets }, partsOf, hasCorpus) {
  const endingNodes = new Map();

  function endingNode(endingSet, stemTag, lemmaCount, parts) {
    const entries = [...endingSets[endingSet]].map(([key, tags]) => {
      const counts = { asWord: 0, asMember: 0 };
      for (const tag of tags) {
        const count = expectedCount(lemmaCount, stemTag | tag, hasCorpus);
        const role = isMember(tag) ? 'asMember' : 'asWord';
        counts[role] = Math.max(counts[role], count);
      }
      return { key, node: builder.leaf(packSummary({ ...counts, parts })) };
    });
    return builder.fromEntries(entries, mergeSummaries);
  }

  const entries = stems.map(({ key, headwordId, tag, endingSet, lemmaCount }) => {
    const traits = [endingSet, tag, rounded(lemmaCount), partsOf.get(headwordId) ?? 1];
    const name = traits.join();
    if (!endingNodes.has(name)) endingNodes.set(name, endingNode(...traits));
    return { key, node: endingNodes.get(name) };
  });
  return builder.fromEntries(entries, mergeSummaries);
}

/**
 * `summaries` maps a form to { asWord, asMember, parts, isVedic }. An entry with no counts only
 * says what kind of form it is, and is kept if the grammar makes that form.
 */
export function buildAutomaton(stems, headwords, { summaries, mostlySplit }) {
  const builder = createAutomatonBuilder();
  const partsOf = partsOfHeadwords(headwords, mostlySplit);
  const generated = generatedForms(builder, stems, partsOf, summaries.size > 0);
  const entries = [...summaries]
    .filter(
      ([key, { asWord, asMember }]) => asWord || asMember || builder.summaryOf(generated, key),
    )
    .map(([key, summary]) => ({ key, node: builder.leaf(packSummary(summary)) }));
  const root = builder.union(generated, builder.fromEntries(entries), (made, seen) =>
    withKindOf(seen, mergeSummaries(made, seen)),
  );
  return builder.toEdges(root);
}

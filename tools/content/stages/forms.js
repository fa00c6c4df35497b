// The forms that the corpus has, the automaton of all forms, and what the analyzer knows of neighbours.
import { packReadings } from '../../../services/forms/records.js';
import { ATTESTED_FORM_SCHEMA } from '../../../storage/schema/forms.js';
import { buildAutomaton } from '../forms/buildAutomaton.js';
import { learnNeighbours } from '../forms/neighbours.js';
import { mostlySplitHeadwords, summariesOf } from '../forms/summaries.js';
import { writeModel } from '../forms/writeModel.js';

export const needs = ['corpus', 'attested', 'headwords', 'stems'];

/** Writes all that comes from the running text, which can then be let go. */
function learnFromCorpus({ resultOf, tables }, headwords) {
  const corpus = resultOf('corpus');
  const attested = resultOf('attested');
  const { classTags, affinities } = learnNeighbours(corpus, attested);
  writeModel(tables, { classTags: Int32Array.from(classTags), affinities });
  const byForm = Map.groupBy(attested.readings, ({ form }) => form);
  tables.insert(
    'attested_form',
    [...byForm.keys()].sort().map((key) => ({ key, readings: packReadings(byForm.get(key)) })),
  );
  const mostlySplit = mostlySplitHeadwords(corpus, attested, headwords);
  return { summaries: summariesOf(corpus, attested, mostlySplit), mostlySplit };
}

function build(stage, learn) {
  const { headwords } = stage.resultOf('headwords');
  stage.tables.create(ATTESTED_FORM_SCHEMA);
  const learnt = learn(stage, headwords);
  writeModel(stage.tables, { forms: buildAutomaton(stage.resultOf('stems'), headwords, learnt) });
}

export const run = (stage) => build(stage, learnFromCorpus);
export const runStarter = (stage) =>
  build(stage, () => ({ summaries: new Map(), mostlySplit: new Set() }));

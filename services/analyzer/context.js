// Weighs each token's splits and readings by their neighbours.
//
// Every reading of every part of every split is a node. Its `merit` becomes the log frequency of the
// best way through the whole text that passes through it, with each word's frequency taken after the
// word before. Only the splits with the fewest parts serve as neighbours to other tokens.
import { expectedCount } from '../../sanskrit/formFrequency.js';
import { LOG_TOTAL } from '../../sanskrit/splitter/weights.js';
import { isMember } from '../../sanskrit/tags.js';
import { pairBonus } from '../forms/records.js';
import { AFFINITY_STEPS_PER_NAT, BOUNDARY, createClassifier } from './wordClasses.js';

// Readings this much rarer than a form's commonest, or past this many, are not weighed in context.
const READING_BEAM = 7;
const MOST_READINGS = 8;
// A neighbour this far behind the best is not worth going on from.
const NEIGHBOUR_BEAM = 8;

const NO_WORD = { rank: 0, backoff: 0 };
const boundary = () => [{ reading: NO_WORD, wordClass: BOUNDARY, own: 0, before: 0, after: 0 }];

const best = (nodes, valueOf) =>
  nodes.reduce((most, node) => Math.max(most, valueOf(node)), -Infinity);

function leaders(nodes, valueOf) {
  const least = best(nodes, valueOf) - NEIGHBOUR_BEAM;
  return nodes.filter((node) => valueOf(node) >= least);
}

/** `classTags` and `affinities` are null in the starter content, which knows no neighbours. */
export function createContextModel(classTags, affinities) {
  const hasCorpus = affinities !== null;
  const { size, classOf } = createClassifier(hasCorpus ? Array.from(classTags) : []);

  function link(first, second) {
    if (!hasCorpus) return 0;
    const affinity = affinities[first.wordClass * size + second.wordClass] / AFFINITY_STEPS_PER_NAT;
    return affinity + pairBonus(first.reading, second.reading) - first.reading.backoff;
  }

  function nodesOf(edge, readings) {
    const nodes = readings.map((reading) => {
      const { count, isRegular, lemmaCount, tag } = reading;
      const weight = count + (isRegular ? expectedCount(lemmaCount, tag, hasCorpus) : 0);
      const cost = edge.cost + (isMember(tag) ? edge.memberCost : edge.wordCost);
      const own = Math.log(weight) - LOG_TOTAL - cost;
      return { reading, wordClass: classOf(reading), own, before: 0, after: 0, merit: 0 };
    });
    nodes.sort((a, b) => b.own - a.own);
    return nodes.filter(
      ({ own }, index) => index < MOST_READINGS && own >= nodes[0].own - READING_BEAM,
    );
  }

  function forward(previous, nodes) {
    for (const node of nodes) {
      let most = -Infinity;
      for (const other of previous) most = Math.max(most, other.before + link(other, node));
      node.before = most + node.own;
    }
    return nodes;
  }

  function backward(following, nodes) {
    for (const node of nodes) {
      let most = -Infinity;
      for (const other of following)
        most = Math.max(most, link(node, other) + other.own + other.after);
      node.after = most;
      node.merit = node.before + most;
    }
    return nodes;
  }

  const fewestParts = (splits) => {
    const least = -best(splits, ({ parts }) => -parts);
    return splits.filter(({ parts }) => parts === least);
  };

  /** Gives each split of each token its `words` (the nodes of each part) and its `merit`. A generator. */
  return function* weighInContext(tokens, readings) {
    let neighbours = boundary();
    for (const { splits, next } of tokens) {
      for (const split of splits) {
        split.words = split.edges.map((edge) => nodesOf(edge, readings.get(edge.form)));
        split.words.reduce(forward, neighbours);
        yield;
      }
      const ends = fewestParts(splits).flatMap(({ words }) => words[words.length - 1]);
      neighbours = next && ends.length > 0 ? leaders(ends, (node) => node.before) : boundary();
    }
    neighbours = [];
    for (const { splits, next } of [...tokens].reverse()) {
      if (!next || neighbours.length === 0) neighbours = boundary();
      for (const split of splits) {
        split.merit = best(split.words.reduceRight(backward, neighbours), (node) => node.merit);
        yield;
      }
      const starts = fewestParts(splits).flatMap(({ words }) => words[0]);
      neighbours = leaders(starts, (node) => node.own + node.after);
    }
  };
}

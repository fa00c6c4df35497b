// Learns which words and classes of word follow one another in the corpus.
//
// The chance of a reading after another is that of its class after the other's class, mixed with
// the count of the very pair less a discount. That is kept as a bonus for each known pair, and a
// backoff that each first word pays for them.
import { isMember } from '../../../sanskrit/tags.js';
import {
  AFFINITY_STEPS_PER_NAT,
  BOUNDARY,
  classTagOf,
  createClassifier,
} from '../../../services/analyzer/wordClasses.js';
import { lemmaPairCode, pairCode } from '../../../services/forms/records.js';

const LEAST_PAIR_COUNT = 2;
// A few locative absolutes must not turn every "vanaṃ gacchati" into one.
const LEAST_COUNT_WITH_RARE_READING = 4;
const RARE_READING_SHARE = 0.05;
const DISCOUNT = 1.1;
const LEAST_LEMMA_PAIR_COUNT = 2;
const LEMMA_DISCOUNT = 0.8;
const SMOOTHING = 1;

const toSteps = (ratio) =>
  Math.max(-127, Math.min(127, Math.round(Math.log(ratio) * AFFINITY_STEPS_PER_NAT)));

function forEachPair({ sentenceEnds }, readingOfWord, visit) {
  let start = 0;
  for (const end of sentenceEnds) {
    for (let index = start; index <= end; index++) {
      const first = index > start ? readingOfWord[index - 1] : null;
      const second = index < end ? readingOfWord[index] : null;
      if (first !== -1 && second !== -1) visit(first, second);
    }
    start = end;
  }
}

/** Numbers from 1, commonest first, the readings that can be in a known pair. */
function rankReadings(readings) {
  const common = readings.filter(({ count }) => count >= LEAST_PAIR_COUNT);
  for (const reading of readings) Object.assign(reading, { rank: 0, backoff: 0, pairs: [] });
  for (const [index, reading] of common.sort((a, b) => b.count - a.count).entries()) {
    reading.rank = index + 1;
  }
}

/** How many times likelier than chance each class is after each other. */
function classRatios(corpus, readingOfWord, classes, size) {
  const counts = new Float64Array(size * size);
  const [asFirst, asSecond] = [new Float64Array(size), new Float64Array(size)];
  let total = 0;
  forEachPair(corpus, readingOfWord, (first, second) => {
    const [row, column] = [classes[first] ?? BOUNDARY, classes[second] ?? BOUNDARY];
    counts[row * size + column]++;
    asFirst[row]++;
    asSecond[column]++;
    total++;
  });
  return counts.map((count, cell) => {
    const expected = (asFirst[Math.floor(cell / size)] * asSecond[cell % size]) / total;
    return (count + SMOOTHING) / (expected + SMOOTHING);
  });
}

/** Yields { first, second, count } for each pair of a reading and what `secondOf` makes of the next. */
export function* countPairs(corpus, { readings, readingOfWord }, secondOf) {
  const codes = new Float64Array(readingOfWord.length);
  let length = 0;
  forEachPair(corpus, readingOfWord, (first, next) => {
    const second = first === null || next === null ? -1 : secondOf(readings[first], next);
    if (second >= 0) codes[length++] = first * readings.length + second;
  });
  const sorted = codes.subarray(0, length).sort();
  for (let start = 0, end = 0; start < length; start = end) {
    while (sorted[end] === sorted[start]) end++;
    const first = readings[Math.floor(sorted[start] / readings.length)];
    yield { first, second: readings[sorted[start] % readings.length], count: end - start };
  }
}

/** Pairs of a compound's member and a headword, for which `second` is some one of its readings. */
export function countLemmaPairs(corpus, attested) {
  const { readings } = attested;
  const someReading = new Map(readings.map(({ headwordId }, index) => [headwordId, index]));
  return countPairs(corpus, attested, ({ tag }, next) => {
    const { headwordId } = readings[next];
    return isMember(tag) && headwordId ? someReading.get(headwordId) : -1;
  });
}

/** The readings that are a small share of their form's uses as that headword. */
function rareReadings(readings) {
  const byForm = Map.groupBy(readings, ({ form, headwordId }) => `${form} ${headwordId}`);
  const rareIn = (rivals) => {
    const total = rivals.reduce((sum, { count }) => sum + count, 0);
    return rivals.filter(({ count }) => count < total * RARE_READING_SHARE);
  };
  return new Set(byForm.values().flatMap(rareIn));
}

/** Gives each reading its `rank`, `backoff` and `pairs`, and returns { classTags, affinities }. */
export function learnNeighbours(corpus, attested) {
  const { readings, readingOfWord } = attested;
  rankReadings(readings);
  const classTags = [...new Set(readings.map(({ tag }) => classTagOf(tag)))].sort((a, b) => a - b);
  const { size, classOf } = createClassifier(classTags);
  const ratios = classRatios(corpus, readingOfWord, readings.map(classOf), size);

  const rare = rareReadings(readings);
  const leastCountOf = ({ first, second }) =>
    rare.has(first) || rare.has(second) ? LEAST_COUNT_WITH_RARE_READING : LEAST_PAIR_COUNT;
  const pairs = countPairs(corpus, attested, (_, next) => next)
    .filter((pair) => pair.count >= leastCountOf(pair))
    .toArray();
  const lemmaPairs = countLemmaPairs(corpus, attested)
    .filter(({ first, count }) => first.rank && count >= LEAST_LEMMA_PAIR_COUNT)
    .toArray();
  // What is left of each reading's count for the words that it is not known to precede.
  for (const reading of readings) reading.left = reading.count;
  for (const { first, count } of pairs) if (!isMember(first.tag)) first.left -= count - DISCOUNT;
  for (const { first, count } of lemmaPairs) first.left -= count - LEMMA_DISCOUNT;
  const bonusOf = (first, kept, chanceCount) =>
    Math.log(1 + (kept * readingOfWord.length) / (first.left * chanceCount));

  const isPaired = new Set();
  for (const { first, second, count } of pairs) {
    const ratio = ratios[classOf(first) * size + classOf(second)];
    const bonus = bonusOf(first, count - DISCOUNT, ratio * second.count);
    if (first.rank > second.rank) first.pairs.push([pairCode(second.rank, false), bonus]);
    else second.pairs.push([pairCode(first.rank, true), bonus]);
    isPaired.add(first).add(second);
  }
  const lemmaCounts = new Map();
  for (const { headwordId, count } of readings) {
    lemmaCounts.set(headwordId, (lemmaCounts.get(headwordId) ?? 0) + count);
  }
  for (const { first, second, count } of lemmaPairs) {
    const bonus = bonusOf(first, count - LEMMA_DISCOUNT, lemmaCounts.get(second.headwordId));
    first.pairs.push([lemmaPairCode(second.headwordId), bonus]);
    isPaired.add(first);
  }
  for (const reading of readings) {
    reading.backoff = Math.log(reading.count / reading.left);
    if (!isPaired.has(reading)) reading.rank = 0;
  }
  return { classTags, affinities: Int8Array.from(ratios, toSteps) };
}

// Learns which words and classes of word follow one another in the corpus.
//
// The chance of a reading after another is that of its class after the other's class, mixed with
// the count of the very pair less a discount. That is kept as a bonus for each known pair, and a
// backoff that each first word pays for them.
import {
  AFFINITY_STEPS_PER_NAT,
  BOUNDARY,
  classTagOf,
  createClassifier,
} from '../../../services/analyzer/wordClasses.js';
import { pairCode } from '../../../services/forms/records.js';

const LEAST_PAIR_COUNT = Number(process.env.LP ?? 2);
const DISCOUNT = Number(process.env.DI ?? 1.1);
const SMOOTHING = 1;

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

function* commonPairs(corpus, { readings, readingOfWord }) {
  const codes = new Float64Array(readingOfWord.length);
  let length = 0;
  forEachPair(corpus, readingOfWord, (first, second) => {
    if (first !== null && second !== null) codes[length++] = first * readings.length + second;
  });
  const sorted = codes.subarray(0, length).sort();
  for (let start = 0, end = 0; start < length; start = end) {
    while (sorted[end] === sorted[start]) end++;
    if (end - start < LEAST_PAIR_COUNT) continue;
    const first = Math.floor(sorted[start] / readings.length);
    yield { first, second: sorted[start] % readings.length, kept: end - start - DISCOUNT };
  }
}

/** Gives each reading its `rank`, `backoff` and `pairs`, and returns { classTags, affinities }. */
export function learnNeighbours(corpus, attested) {
  const { readings, readingOfWord } = attested;
  rankReadings(readings);
  const classTags = [...new Set(readings.map(({ tag }) => classTagOf(tag)))].sort((a, b) => a - b);
  const { size, classOf } = createClassifier(classTags);
  const classes = readings.map(classOf);
  const ratios = classRatios(corpus, readingOfWord, classes, size);

  const pairs = [...commonPairs(corpus, attested)];
  const left = readings.map(({ count }) => count);
  for (const { first, kept } of pairs) left[first] -= kept;
  const isPaired = new Set();
  for (const { first, second, kept } of pairs) {
    const [before, after] = [readings[first], readings[second]];
    const chance =
      (ratios[classes[first] * size + classes[second]] * after.count) / readingOfWord.length;
    const bonus = Math.log(1 + kept / (left[first] * chance));
    before.backoff = Math.log(before.count / left[first]);
    if (before.rank > after.rank) before.pairs.push([pairCode(after.rank, false), bonus]);
    else after.pairs.push([pairCode(before.rank, true), bonus]);
    isPaired.add(before).add(after);
  }
  for (const reading of readings) if (!isPaired.has(reading)) reading.rank = 0;

  const toSteps = (ratio) =>
    Math.max(-127, Math.min(127, Math.round(Math.log(ratio) * AFFINITY_STEPS_PER_NAT)));
  return { classTags, affinities: Int8Array.from(ratios, toSteps) };
}

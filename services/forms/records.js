// The readings of an attested form, packed as a run of variable-length integers, seven bits to a byte.
//
// A reading is { headwordId, tag, count, rank, lemma, backoff, pairs }. `lemma` is kept only where
// there is no headword. `rank` numbers the readings that have known neighbours, commonest first,
// and a pair of neighbours is kept with the rarer of the two, so that common words stay small.
import { isMember } from '../../sanskrit/tags.js';

const PAIR_BYTES = 4;
const LEMMA_CODES = 2 ** 23;
const STEPS_PER_NAT = 8;

function pushNumber(bytes, number) {
  for (; number >= 128; number = Math.floor(number / 128)) bytes.push((number % 128) + 128);
  bytes.push(number);
}

function readerOf(bytes) {
  const reader = {
    offset: 0,
    next() {
      let number = 0;
      for (let scale = 1; ; scale *= 128) {
        const byte = bytes[reader.offset++];
        if (byte < 128) return number + byte * scale;
        number += (byte - 128) * scale;
      }
    },
  };
  return reader;
}

const toSteps = (nats) => Math.min(255, Math.round(nats * STEPS_PER_NAT));

/** Names a pair from the side of its rarer word. */
export const pairCode = (otherRank, isOtherFirst) => otherRank * 2 + (isOtherFirst ? 1 : 0);

/** Names a pair of a compound's member and any form of a headword, from the member's side. */
export const lemmaPairCode = (headwordId) => LEMMA_CODES + (headwordId % LEMMA_CODES);

/** `pairs` is a list of [pair code, bonus]. */
export function packReadings(readings) {
  const bytes = [];
  for (const { headwordId, tag, count, rank, lemma, backoff, pairs } of readings) {
    for (const number of [headwordId, tag, count, rank]) pushNumber(bytes, number);
    if (!headwordId) {
      pushNumber(bytes, lemma.length);
      for (const letter of lemma) pushNumber(bytes, letter.charCodeAt(0));
    }
    if (!rank) continue;
    pushNumber(bytes, toSteps(backoff));
    pushNumber(bytes, pairs.length);
    for (const [code, bonus] of [...pairs].sort((a, b) => a[0] - b[0])) {
      bytes.push(code >> 16, (code >> 8) & 255, code & 255, toSteps(bonus));
    }
  }
  return Uint8Array.from(bytes);
}

export function unpackReadings(bytes) {
  const reader = readerOf(bytes);
  const readings = [];
  while (reader.offset < bytes.length) {
    const reading = newReading(reader.next(), reader.next());
    reading.count = reader.next();
    reading.rank = reader.next();
    if (!reading.headwordId) {
      reading.lemma = String.fromCharCode(...Array.from({ length: reader.next() }, reader.next));
    }
    if (reading.rank) {
      reading.backoff = reader.next() / STEPS_PER_NAT;
      const size = reader.next() * PAIR_BYTES;
      reading.pairs = bytes.subarray(reader.offset, (reader.offset += size));
    }
    readings.push(reading);
  }
  return readings;
}

export const newReading = (headwordId, tag) => ({
  headwordId,
  tag,
  count: 0,
  lemmaCount: 0,
  isRegular: false,
  rank: 0,
  lemma: null,
  backoff: 0,
  pairs: null,
});

function bonusOf(pairs, wanted) {
  let low = 0;
  let high = pairs.length / PAIR_BYTES;
  while (low < high) {
    const middle = (low + high) >> 1;
    const at = middle * PAIR_BYTES;
    const code = (pairs[at] << 16) | (pairs[at + 1] << 8) | pairs[at + 2];
    if (code === wanted) return pairs[at + 3] / STEPS_PER_NAT;
    if (code < wanted) low = middle + 1;
    else high = middle;
  }
  return 0;
}

/** How much likelier, in nats, the second reading is after the first than their tags suggest. */
export function pairBonus(first, second) {
  if (!first.rank) return 0;
  const ofForm =
    first.rank > second.rank
      ? second.rank && bonusOf(first.pairs, pairCode(second.rank, false))
      : bonusOf(second.pairs, pairCode(first.rank, true));
  if (ofForm || !isMember(first.tag)) return ofForm;
  return bonusOf(first.pairs, lemmaPairCode(second.headwordId));
}

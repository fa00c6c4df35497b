// What the splitter needs to know of each attested form: its counts, whether only the Veda has it,
// and whether its letters are as a rule two words.
import { join } from '../../../sanskrit/sandhi/join.js';
import { withClassNasals } from '../../../sanskrit/sandhi/pausa.js';
import { isMember } from '../../../sanskrit/tags.js';
import { countsByRole } from './attested.js';
import { countLemmaPairs } from './neighbours.js';

const VEDIC_TEXTS =
  /^(Ṛgveda|Atharvaveda|Maitrāyaṇī|Kāṭhakasaṃ|Taittirīya(saṃ|brā)|Vājasaneyi)|brāhmaṇa$|śrautasūtra$/i;

// A form is indexed as two words if the corpus has those this many times as often as the whole:
// as members of a compound (mahā-bāho), or as words of a phrase (ca api, not the rare cāpin).
const AS_COMPOUND = 1;
const AS_PHRASE = 10;
const AS_LEMMA = 1;
const UNSEEN_COUNT = 0.5;

const joined = (first, second) => withClassNasals(join(first, second));

function formsOutsideVeda({ chapters, sentenceEnds }, { readings, readingOfWord }) {
  const forms = new Set();
  const isSeen = new Uint8Array(readings.length);
  for (const { text, firstSentence, endSentence } of chapters) {
    if (VEDIC_TEXTS.test(text)) continue;
    const words = readingOfWord.subarray(
      sentenceEnds[firstSentence - 1] ?? 0,
      sentenceEnds[endSentence - 1],
    );
    for (const reading of words) isSeen[reading] = 1;
  }
  for (const [index, { form }] of readings.entries()) if (isSeen[index]) forms.add(form);
  return forms;
}

/** For each spelling that two words of one token make, how often it is a compound and a phrase. */
function joinedPairs({ startsToken }, { readings, readingOfWord }) {
  const counts = new Map();
  for (let index = 1; index < readingOfWord.length; index++) {
    if (startsToken[index] || readingOfWord[index - 1] < 0 || readingOfWord[index] < 0) continue;
    const pair = readingOfWord[index - 1] * readings.length + readingOfWord[index];
    counts.set(pair, (counts.get(pair) ?? 0) + 1);
  }
  const spellings = new Map();
  for (const [pair, count] of counts) {
    const [first, second] = [Math.floor(pair / readings.length), pair % readings.length];
    const spelling = joined(readings[first].form, readings[second].form);
    if (!spellings.has(spelling)) spellings.set(spelling, { compound: 0, phrase: 0 });
    spellings.get(spelling)[isMember(readings[first].tag) ? 'compound' : 'phrase'] += count;
  }
  return spellings;
}

/** The ids of the headwords that the corpus has more often as two members than whole. */
export function mostlySplitHeadwords(corpus, attested, headwords) {
  const keys = new Map(headwords.map(({ id, key }) => [id, withClassNasals(key)]));
  const counts = new Map();
  for (const { first, second, count } of countLemmaPairs(corpus, attested)) {
    const key = joined(first.form, keys.get(second.headwordId));
    counts.set(key, (counts.get(key) ?? 0) + count);
  }
  const isMostlySplit = ({ id, pos, count }) =>
    pos !== 'verb' && counts.get(keys.get(id)) > count * AS_LEMMA;
  return new Set(headwords.filter(isMostlySplit).map(({ id }) => id));
}

/** A Map from a form to { asWord, asMember, parts, isVedic }, for buildAutomaton. */
export function summariesOf(corpus, attested, mostlySplit) {
  const laterForms = formsOutsideVeda(corpus, attested);
  const summaries = new Map();
  for (const [form, readings] of Map.groupBy(attested.readings, (reading) => reading.form)) {
    const parts = readings.every(({ headwordId }) => mostlySplit.has(headwordId)) ? 2 : 1;
    summaries.set(form, { ...countsByRole(readings), parts, isVedic: !laterForms.has(form) });
  }
  for (const [form, { compound, phrase }] of joinedPairs(corpus, attested)) {
    const summary = summaries.get(form) ?? { asWord: 0, asMember: 0 };
    const whole = summary.asWord + summary.asMember || UNSEEN_COUNT;
    if (compound > whole * AS_COMPOUND || phrase > whole * AS_PHRASE) {
      summaries.set(form, { ...summary, parts: 2 });
    }
  }
  return summaries;
}

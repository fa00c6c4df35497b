// What the splitter needs to know of each attested form: its counts, whether only the Veda has it,
// and whether its letters are as a rule two words.
import { join } from '../../../sanskrit/sandhi/join.js';
import { isMember } from '../../../sanskrit/tags.js';
import { countsByRole } from './attested.js';

const VEDIC_TEXTS =
  /^(Ṛgveda|Atharvaveda|Maitrāyaṇī|Kāṭhakasaṃ|Taittirīya(saṃ|brā)|Vājasaneyi)|brāhmaṇa$|śrautasūtra$/i;

// A form is indexed as two words if the corpus has those this many times as often as the whole:
// as members of a compound (mahā-bāho), or as words of a phrase (ca api, not the rare cāpin).
const AS_COMPOUND = Number(process.env.AC ?? 1);
const AS_PHRASE = Number(process.env.AP ?? 10);
const UNSEEN_COUNT = 0.5;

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
    if (startsToken[index] || readingOfWord[index] < 0) continue;
    const pair = readingOfWord[index - 1] * readings.length + readingOfWord[index];
    counts.set(pair, (counts.get(pair) ?? 0) + 1);
  }
  const spellings = new Map();
  for (const [pair, count] of counts) {
    const [first, second] = [Math.floor(pair / readings.length), pair % readings.length];
    const spelling = join(readings[first].form, readings[second].form);
    if (!spellings.has(spelling)) spellings.set(spelling, { compound: 0, phrase: 0 });
    spellings.get(spelling)[isMember(readings[first].tag) ? 'compound' : 'phrase'] += count;
  }
  return spellings;
}

/** A Map from a form to { asWord, asMember, parts, isVedic }, for buildAutomaton. */
export function summariesOf(corpus, attested) {
  const laterForms = formsOutsideVeda(corpus, attested);
  const summaries = new Map();
  for (const [form, readings] of Map.groupBy(attested.readings, (reading) => reading.form)) {
    summaries.set(form, { ...countsByRole(readings), isVedic: !laterForms.has(form) });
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

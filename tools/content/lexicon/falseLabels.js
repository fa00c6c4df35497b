// The edition labels many a noun "mfn.", runs a noun's senses on after its adjective's, and now and
// then calls an adjective "m.". The English, the corpus and the other dictionaries put that right.
import { unique } from '../unique.js';
import { canHave } from './genders.js';
import { headwordId } from './identity.js';
import { commonestFirst } from './lemmas.js';
import { looseSpelling } from './lemmaSpellings.js';
import { textOf, wordFrom } from './words.js';

// In log odds (see wording.js).
const LIKELY = 1;
const CERTAIN = 3;
// A rarer noun is as likely to be the name that the edition gives as the sense that it mislabels.
const USES_TO_COMPLETE = 20;

const isBefore = (first, second) =>
  (first.record - second.record || first.paragraph - second.paragraph) < 0;
const isGender = (label) => /^[mfn]$/.test(label);

/** The id stays that of the printed label, so that no correction loses a favourite. */
function correct(word, label) {
  Object.assign(word, label, { id: headwordId(word) });
}

/** The genders of the corpus's nouns of this spelling, and those of the other dictionaries. */
function gendersOf(key, { lemmas, witnessed }) {
  const possible = (genders) =>
    genders.filter((gender) => isGender(gender) && canHave(key, gender));
  const nouns = lemmas.filter(({ pos }) => pos === 'noun');
  const used = possible(nouns.map(({ genders }) => commonestFirst(genders)[0]?.[0]));
  return { used, named: possible(witnessed) };
}

/** "mfn. a physician": no source but this edition makes an adjective of it. */
function wholeAsNoun(adjective, homonyms, odds, context) {
  const isAdjective =
    context.witnessed.includes('adj') || context.lemmas.some(({ pos }) => pos === 'adj');
  if (isAdjective || odds[0] <= 0) return false;
  const { used, named } = gendersOf(adjective.key, context);
  const agreed = used.find((gender) => named.includes(gender));
  const isPlain = odds[0] >= CERTAIN && odds.every((each) => each > -LIKELY);
  const gender = agreed ?? (isPlain && (named[0] ?? used[0]));
  if (!gender) return false;
  const noun = homonyms.find(({ genders }) => genders.includes(gender));
  if (!noun) correct(adjective, { pos: 'noun', genders: [gender] });
  else if (noun.isMinor && isPlain)
    Object.assign(noun, wordFrom({}, [...adjective.senses, ...noun.senses]));
  return !noun;
}

/** The senses of an adjective that read as a noun's, or that name the gender: "(m.) an ascetic". */
function nounSensesOf({ senses }, gender, isNoun, records) {
  const label = new RegExp(
    String.raw`(?<!ifc\. (?:also )?|[ivx\d] |\p{L}|\{)${gender}\.(?! ⟦|\})`,
    'u',
  );
  return senses.filter((sense, index) => isNoun(index) || label.test(textOf(sense, records)));
}

/** "mfn. laughable; laughter, mirth": the corpus has a noun, and the edition none of its gender. */
function addNoun(adjective, homonyms, odds, context) {
  const { key, senses } = adjective;
  const { used, named } = gendersOf(key, context);
  const wanted = used.filter((each) => !homonyms.some(({ genders }) => genders.includes(each)));
  const hasNoun = homonyms.some(({ pos }) => pos === 'noun');
  const gender = wanted.find((each) => named.includes(each)) ?? (!hasNoun && wanted[0]);
  if (!gender) return false;
  const least = named.includes(gender) ? LIKELY : CERTAIN;
  const own = nounSensesOf(adjective, gender, (index) => odds[index] >= least, context.records);
  if (own.length === 0) return false;
  homonyms.push(wordFrom({ key, pos: 'noun', genders: [gender] }, own));
  adjective.senses = senses.filter((_, index) => index === 0 || odds[index] < CERTAIN);
  adjective.keepsRow = true;
  return true;
}

/** "mfn. powerful; a ruler, lord; m. a husband": the noun's label comes after its main sense. */
function completeNoun(adjective, homonyms, odds, context) {
  const [gender] = gendersOf(adjective.key, context).used;
  const noun = homonyms.find(({ pos, genders }) => pos === 'noun' && genders.includes(gender));
  const { count } = context.lemmas.find(({ pos }) => pos === 'noun') ?? {};
  if (!noun || count < USES_TO_COMPLETE) return;
  const text = (sense) => textOf(sense, context.records);
  const earlier = adjective.senses.filter(
    (sense) => !sense.isListed && noun.senses.every((own) => isBefore(sense, own)),
  );
  // A name there is a man's, whatever the gender of the common noun.
  const leading = earlier.filter(
    (sense) =>
      odds[adjective.senses.indexOf(sense)] >= CERTAIN &&
      (gender === 'm' || !text(sense).startsWith('N. of')),
  );
  // "Practising austerities, (m.) an ascetic" opens with the adjective, and so must not lead.
  const inPassing = new RegExp(String.raw`(?:\( ?|\bor )${gender}\.(?! ⟦)`);
  const lost = earlier.filter((sense) => inPassing.test(text(sense)));
  noun.senses = unique([...leading, ...noun.senses, ...lost]);
}

function nounInAdjective(adjective, homonyms, context) {
  const { records, nounOdds } = context;
  const odds = adjective.senses.map((sense) =>
    sense.weight ? nounOdds(textOf(sense, records)) : 0,
  );
  [wholeAsNoun, addNoun, completeNoun].some((rule) => rule(adjective, homonyms, odds, context));
}

function adjectiveAsNoun(noun, { records, lemmas, witnessed, nounOdds }) {
  const isAdjective =
    noun.senses[0].paragraph === 0 &&
    nounOdds(textOf(noun.senses[0], records)) <= -LIKELY &&
    witnessed.includes('adj') &&
    !noun.genders.some((gender) => witnessed.includes(gender)) &&
    lemmas.some(({ pos }) => pos === 'adj');
  if (isAdjective) correct(noun, { pos: 'adj', genders: [] });
  return isAdjective;
}

/** `witnesses` comes from witnesses.js, `nounOdds` from wording.js, and `lemmas` from the corpus. */
export function correctFalseLabels(wordsByKey, { lemmas, witnesses, ...context }) {
  const commonest = lemmas.toSorted((first, second) => second.count - first.count);
  const lemmasByKey = Map.groupBy(commonest, ({ key }) => looseSpelling(key.replace(/ant$/, 'at')));
  for (const [key, homonyms] of wordsByKey) {
    const own = {
      ...context,
      lemmas: lemmasByKey.get(looseSpelling(key)) ?? [],
      witnessed: witnesses(key),
    };
    if (own.lemmas.length + own.witnessed.length === 0) continue;
    const adjective = homonyms.find(({ pos }) => pos === 'adj');
    if (adjective && !adjective.isPointer) nounInAdjective(adjective, homonyms, own);
    if (!adjective) homonyms.some((word) => word.pos === 'noun' && adjectiveAsNoun(word, own));
  }
}

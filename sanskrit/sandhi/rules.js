// The rules of sandhi between words, each under its number in Pāṇini. Words are in pausa (pausa.js).
//
// A rule says how the end of one word and the first sound of the next are written: 'aH>o' before
// 'g' turns rāmaḥ gacchati into rāmo gacchati. `onset` is how that first sound is written, where
// it changes; if it is '', the two words fuse and no space can part them. A `rare` rule is one of
// two options, or a spelling, that texts seldom take; an `unspaced` one is rare before a space.

const VOWELS = 'aAiIuUfFxeEoO';
const VOICELESS = 'kKcCwWtTpPSzs';
const VOICED = 'gGNjJYqQRdDnbBmyrlvh';
const CONSONANTS = VOICELESS + VOICED;
const except = (sounds, others) => [...sounds].filter((sound) => !others.includes(sound)).join('');

const each = (sounds, change) => Array.from(sounds, change).join(' ');
const same = (sounds) => each(sounds, (sound) => `${sound}>${sound}`);
const visargaAfter = (vowels, written) => each(vowels, (vowel) => `${vowel}H>${vowel}${written}`);
const ICH = except(VOWELS, 'aA');
const visargaTo = (written) => `${visargaAfter(VOWELS, written)} ar>a${written} Ar>A${written}`;

const rule = (sutra, name, changes, before, options) => ({
  sutra,
  name,
  changes: changes.split(' ').map((change) => change.split('>')),
  before,
  ...options,
});
const FUSED = { onset: '' };
const RARE = { rare: true };

const VOWEL_RULES = [
  rule('6.1.101', 'like vowels make a long one', 'a>A A>A', 'aA', FUSED),
  rule('6.1.101', 'like vowels make a long one', 'i>I I>I', 'iI', FUSED),
  rule('6.1.101', 'like vowels make a long one', 'u>U U>U', 'uU', FUSED),
  rule('6.1.101', 'like vowels make a long one', 'f>F', 'f', FUSED),
  rule('6.1.101', 'an avagraha marks the lost a', 'a>A A>A', 'aA', { onset: "'" }),
  rule('6.1.101', 'two avagrahas mark the lost ā', 'a>A A>A', 'A', { onset: "''" }),
  rule('6.1.87', 'guṇa', 'a>e A>e', 'iI', FUSED),
  rule('6.1.87', 'guṇa', 'a>o A>o', 'uU', FUSED),
  rule('6.1.87', 'guṇa', 'a>ar A>ar', 'f', FUSED),
  rule('6.1.88', 'vṛddhi', 'a>E A>E', 'eE', FUSED),
  rule('6.1.88', 'vṛddhi', 'a>O A>O', 'oO', FUSED),
  rule('6.1.95', 'a is lost before om and oṣṭha', 'a>o A>o', 'o', { ...FUSED, ...RARE }),
  rule('6.1.128', 'a may stay before ṛ', 'a>a A>a', 'f'),
  rule('6.1.77', 'a vowel becomes its semivowel', 'i>y I>y', except(VOWELS, 'iI')),
  rule('6.1.77', 'a vowel becomes its semivowel', 'u>v U>v', except(VOWELS, 'uU')),
  rule('6.1.77', 'a vowel becomes its semivowel', 'f>r', except(VOWELS, 'fF')),
  rule('6.1.109', 'a is lost after e and o', 'e>e o>o', 'a', { onset: "'" }),
  rule('6.1.109', 'a is lost with no avagraha', 'e>e o>o', 'a', { ...FUSED, ...RARE }),
  rule('8.3.19', 'e and ai lose their glide', 'e>a', except(VOWELS, 'a')),
  rule('8.3.19', 'e and ai lose their glide', 'E>A', VOWELS),
  rule('8.3.19', 'o and au lose their glide', 'o>a O>A', except(VOWELS, 'a'), RARE),
  rule('6.1.78', 'au becomes āv', 'O>Av', VOWELS),
  rule('6.1.78', 'e, ai and o become ay, āy and av', 'e>ay E>Ay o>av', VOWELS, RARE),
  rule('1.1.11', 'a dual in ī, ū or e stays', same('IUe'), VOWELS, RARE),
  rule('1.1.15', 'a particle in o stays', 'o>o', VOWELS, RARE),
  rule('6.1.73', 'ch doubles after a vowel', same('aiufAIU'), 'C', { onset: 'cC' }),
  rule('6.1.72', 'a vowel stays before a consonant', same(VOWELS), CONSONANTS),
];

const VISARGA_RULES = [
  rule('6.1.132', 'saḥ and eṣaḥ lose their visarga', 'aH>a', CONSONANTS, {
    words: ['saH', 'ezaH'],
  }),
  rule('6.1.113', 'aḥ and a make o', 'aH>o', 'a', { onset: "'" }),
  rule('6.1.113', 'aḥ and a make o, with no avagraha', 'aH>o', 'a', { ...FUSED, ...RARE }),
  rule('6.1.114', 'aḥ becomes o before a voiced consonant', 'aH>o', VOICED),
  rule('8.3.19', 'aḥ becomes a before a vowel', 'aH>a', except(VOWELS, 'a')),
  rule('8.3.22', 'āḥ becomes ā before a voiced sound', 'AH>A', VOWELS + VOICED),
  rule('8.2.66', 'visarga becomes r', visargaAfter(ICH, 'r'), VOWELS + except(VOICED, 'r')),
  rule('8.2.66', 'an original r stays', 'ar>ar Ar>Ar', VOWELS + except(VOICED, 'r')),
  rule('6.3.111', 'r is lost before r, and the vowel lengthens', 'iH>I uH>U ar>A', 'r'),
  rule('8.3.14', 'r is lost before r', `${visargaAfter('IUeEoO', '')} Ar>A`, 'r'),
  rule('8.3.34', 'visarga becomes s before t', visargaTo('s'), 'tT'),
  rule('8.4.40', 'visarga becomes ś before c', visargaTo('S'), 'cC'),
  rule('8.4.41', 'visarga becomes ṣ before ṭ', visargaTo('z'), 'wW'),
  rule('8.3.37', 'visarga stays before k and p', visargaTo('H'), 'kKpP'),
  rule('8.3.36', 'visarga stays before a sibilant', visargaTo('H'), 'Szs'),
  rule('8.3.35', 'visarga stays before ts', visargaTo('H'), 't', RARE),
  rule('8.3.36', 'visarga may double a sibilant', visargaTo('S'), 'S', RARE),
  rule('8.3.36', 'visarga may double a sibilant', visargaTo('z'), 'z', RARE),
  rule('8.3.36', 'visarga may double a sibilant', visargaTo('s'), 's', RARE),
  rule('8.3.46', 'aḥ may keep its s before k and p', 'aH>as', 'kKpP', RARE),
  rule('8.3.44', 'iḥ and uḥ may take ṣ before k and p', 'iH>iz uH>uz', 'kKpP', RARE),
  rule('8.3.103', 'iḥ and uḥ may make t retroflex', 'iH>iz uH>uz', 't', { onset: 'w', ...RARE }),
];

const PLAIN_VOICED = except(VOICED, 'NYRnmh');

const STOP_RULES = [
  rule('8.2.39', 'a stop is voiced before a voiced sound', 'k>g w>q p>b', VOWELS + PLAIN_VOICED),
  rule('8.2.39', 't is voiced before a voiced sound', 't>d', VOWELS + 'gGdDbByrv'),
  rule('8.4.45', 'a stop becomes nasal before a nasal', 'k>N w>R t>n p>m', 'nm'),
  rule('8.4.45', 'a stop may be only voiced before a nasal', 'k>g w>q t>d p>b', 'nm', RARE),
  rule('8.4.62', 'h becomes an aspirate', 'k>g', 'h', { onset: 'G' }),
  rule('8.4.62', 'h becomes an aspirate', 'w>q', 'h', { onset: 'Q' }),
  rule('8.4.62', 'h becomes an aspirate', 't>d', 'h', { onset: 'D' }),
  rule('8.4.62', 'h becomes an aspirate', 'p>b', 'h', { onset: 'B' }),
  rule('8.4.62', 'h may stay after a stop', 'k>g w>q t>d p>b', 'h', RARE),
  rule('8.4.55', 'a stop stays before a voiceless sound', same('kwp'), VOICELESS),
  rule('8.4.55', 't stays before a voiceless sound', 't>t', 'kKtTpPzs'),
  rule('8.4.40', 't becomes palatal', 't>c', 'cC'),
  rule('8.4.40', 't becomes palatal', 't>j', 'jJ'),
  rule('8.4.41', 't becomes retroflex', 't>w', 'wW'),
  rule('8.4.41', 't becomes retroflex', 't>q', 'qQ'),
  rule('8.4.60', 't becomes l', 't>l', 'l'),
  rule('8.4.63', 'ś becomes ch after t', 't>c', 'S', { onset: 'C' }),
  rule('8.4.63', 'ś may become ch after other stops', same('kwp'), 'S', { onset: 'C', ...RARE }),
  rule('8.4.40', 'ś may stay after t', 't>c', 'S', RARE),
];

const NASAL_RULES = [
  rule('8.3.23', 'm becomes anusvāra before a consonant', 'm>M', CONSONANTS),
  rule('8.4.59', 'anusvāra may become the class nasal', 'm>N', 'kKgG', { unspaced: true }),
  rule('8.4.59', 'anusvāra may become the class nasal', 'm>Y', 'cCjJ', { unspaced: true }),
  rule('8.4.59', 'anusvāra may become the class nasal', 'm>R', 'wWqQ', { unspaced: true }),
  rule('8.4.59', 'anusvāra may become the class nasal', 'm>n', 'tTdDn', { unspaced: true }),
  rule('8.4.59', 'anusvāra may become the class nasal', 'm>m', 'pPbBm'),
  rule('8.3.23', 'm stays before a vowel', 'm>m', VOWELS),
  rule(
    '8.3.32',
    'a nasal doubles after a short vowel',
    'an>ann in>inn un>unn aN>aNN aR>aRR',
    VOWELS,
  ),
  rule('8.3.32', 'a nasal stays after a long vowel', 'An>An In>In Un>Un Fn>Fn AN>AN', VOWELS),
  rule('6.3.74', 'the prefix an- stays', 'an>an', VOWELS, { words: ['an'] }),
  rule('8.3.9', 'ān may be nasalised in the Veda', 'An>AM', VOWELS, RARE),
  rule('8.3.7', 'n takes a sibilant', 'n>Ms', 'tT'),
  rule('8.3.7', 'n takes a sibilant', 'n>MS', 'cC'),
  rule('8.3.7', 'n takes a sibilant', 'n>Mz', 'wW'),
  rule('8.4.40', 'n becomes palatal', 'n>Y', 'jJ'),
  rule('8.4.63', 'ś becomes ch after n', 'n>Y', 'S', { onset: 'C' }),
  rule('8.4.40', 'n becomes palatal', 'n>Y', 'S'),
  rule('8.3.31', 'n may take c before ś', 'n>Yc', 'S', { onset: 'C', ...RARE }),
  rule('8.4.41', 'n becomes retroflex', 'n>R', 'qQ'),
  rule('8.4.60', 'n becomes a nasal l', 'n>Ml n>lM', 'l'),
  rule('8.4.60', 'n becomes a nasal l', 'n>M n>l', 'l', RARE),
  rule('8.3.30', 'n may take t before s', 'n>nt', 's', RARE),
  rule('8.3.7', 'n stays elsewhere', 'n>n', 'kKgGdDnpPbBmyrvzsh'),
  rule('8.3.28', 'ṅ and ṇ stay before a consonant', same('NR'), CONSONANTS),
  rule('6.1.72', 'l stays', 'l>l', VOWELS + CONSONANTS),
];

export const RULES = [...VOWEL_RULES, ...VISARGA_RULES, ...STOP_RULES, ...NASAL_RULES];

/** How a word is written when nothing follows it. */
export const PAUSE_RULES = [
  rule('1.4.110', 'a word in pausa', same(`${VOWELS}kwtpNRnml`), ''),
  rule('8.3.15', 'final s and r become visarga', visargaTo('H'), ''),
  rule('8.4.56', 'a final stop may be voiced', 'k>g w>q t>d p>b', '', RARE),
  rule('8.2.66', 'a final s or r is left as it is', `${visargaAfter(VOWELS, 's')} ar>ar`, '', RARE),
  rule('8.2.30', 'a stem is cited as it is', 'k>c k>j k>S k>h w>j w>S w>z w>h t>D p>B', '', RARE),
  rule('8.3.23', 'a final m is written as anusvāra', 'm>M', '', RARE),
];

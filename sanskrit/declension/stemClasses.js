// Which model word a stem follows. The first class that matches, and has the gender, decides.
//
// A pattern is tested on the key with a hyphen before its last member ('-deva', 'su-DI'), so '-'
// asks for a whole word or member, and '^-' for the word alone. `like` names the model for every
// gender that it has; `m`, `f` and `n` name one for a single gender. A feminine or neuter with a
// stem of its own is given as [model, ...ways to make the stem from the key and its weak stem].

const swap = (pattern, ending) => (key) => key.replace(pattern, ending);
const inI = (...makers) => ['nadI', ...makers];

const LONG_A = ['senA', swap(/a$/, 'A')];
const WEAK_I = inI((key, weak) => `${weak}I`);
const PLAIN_I = inI(swap(/$/, 'I'));
const STRONG_I = inI(swap(/t$/, 'ntI'));
const EITHER_I = [...STRONG_I, swap(/$/, 'I')];
const SHORT_I = ['Suci', swap(/I$/, 'i')];
const SHORT_U = ['mfdu', swap(/[UoO]$/, 'u')];

/** A word's class by its key alone, whatever gender the dictionary gives. */
export const PRONOUNS_AND_NUMERALS = [
  [/^-(asma[dt]|mad)$/, { like: 'asmad', stem: 'asmad' }],
  [/^-(yuzma[dt]|tvad)$/, { like: 'yuzmad', stem: 'yuzmad' }],
  [/^-(kim|ka)$/, { like: 'kim', stem: 'kim' }],
  [/^-(tad|ta|sa)$/, { like: 'tad', stem: 'tad' }],
  [/^-(etad|eta)$/, { like: 'etad', stem: 'etad' }],
  [/^-(yad|ya)$/, { like: 'yad', stem: 'yad' }],
  [/^-(enad|ena)$/, { like: 'enad', stem: 'enad' }],
  [/^-(tyad|tya)$/, { like: 'tyad', stem: 'tyad' }],
  [/^-kaSci[dt]$/, { like: 'kaScid', stem: 'kaScid' }],
  [/^-kaScana$/, { like: 'kaScana' }],
  [/^-idam$/, { like: 'idam' }],
  [/^-adas$/, { like: 'adas' }],
  [/^-dvi$/, { like: 'dvi' }],
  [/^-dva$/, { like: 'dvi', stem: 'dvi' }],
  [/^-uBa$/, { like: 'uBa' }],
  [/^-tri$/, { like: 'tri' }],
  [/^-catur$/, { like: 'catur' }],
  [/^-zaz$/, { like: 'zaz' }],
  [/^-azwan$/, { like: 'azwan' }],
  [/^-(kati|tati|yati)$/, { like: 'kati' }],
  [/(^-paYcan|^-saptan|^-navan|[dq]aSan)$/, { like: 'paYcan' }],
];

/** Adjectives with a pronoun's endings. The same words as nouns decline like any other. */
export const PRONOMINAL_ADJECTIVES = [
  [/^-(sarva|viSva|eka|ekEka|ekatara|aneka|nema|sima|tva)$/, { like: 'sarva' }],
  [/^-uBaya$/, { like: 'sarva', f: inI(swap(/a$/, 'I')) }],
  [/^-(anya|anyatara|itara|[kyt]ata[rm]a|ekatama)$/, { like: 'anya' }],
  [/^-(pUrva|para|avara|dakziRa|uttara|apara|aDara|sva|antara)$/, { like: 'pUrva' }],
  [/^-(praTama|carama|alpa|arDa|katipaya)$/, { m: 'praTama' }],
  [/^-(dvitIya|tftIya)$/, { like: 'dvitIya' }],
];

/** Nouns that are only feminine are no feminines of another word: parāvat, not parāvatī. */
export const FEMININE_NOUNS = [[/at$/, { f: 'marut' }]];

/** Pairs that the dictionaries cite in the dual, and that have no other number. */
export const DUALS = [
  [/pitarO$/, { m: 'mAtarapitarO' }],
  [/.-.*tArO$/, { m: 'hotApotArO' }],
  [/.-.*(?<!n|as|vy|marut|jit)O$/, { m: 'agnIzomO' }],
  [/(patI|A-?gnI)$/, { m: 'dampatI' }],
];

export const ADJECTIVES = [
  [/^-(ur|bah|sAD|gur|laG|mfd|tan|pfT|svAd|paw|aR|fj)u$/, { f: inI(swap(/u$/, 'vI')) }],
  [/mAtf$/, { f: inI(swap(/f$/, 'rI')) }],
  [/(akzi|asTi|daDi|sakTi)$/, { n: 'akzi' }],
  // Neuters in i and u may also take the masculine's endings (7.1.74).
  [/i$/, { n: 'Suci' }],
  [/u$/, { n: 'mfdu' }],
];

const REDUPLICATED = /(dadat|daDat|biBrat|jAgrat|juhvat|SAsat|jakzat|cakAsat|jahat|biByat)$/;
const ATHEMATIC =
  /(^-?(a|sada)?-?sat|uSat|^-?A-?yat|kurvat|[SkBv]fRvat|[ct]invat|sunvat|[^d]tanvat|bruvat|stuvat|Apnuvat|Saknuvat|jAnat|Gnat|dvizat|bfhat|jagat|pfzat|rudat|svapat|-adat|-yat|udyat|gfhRat|aSnat|yuYjat|udat)$/;
const THEMATIC_IN_V_OR_M = /(jIvat|DAvat|[sd]ravat|-namat|Bramat|krAmat)$/;

export const STEM_CLASSES = [
  [/(maya|dfSa|Gna|(adya|idAnIn|[Ms]|purA|sanA|nU)-?tana)$/, { f: inI(swap(/a$/, 'I')) }],
  [/a$/, { m: 'deva', f: LONG_A, n: 'Pala' }],
  [/^-(ambA|akkA|allA)$/, { f: 'ambA' }],
  [/^-jarA$/, { f: 'jarA' }],
  [/A$/, { m: 'viSvapA', f: 'senA', n: ['Pala', swap(/A$/, 'a')] }],

  [/^-saKi$/, { m: 'saKi' }],
  [/saKi$/, { m: 'susaKi' }],
  [/^-pati$/, { m: 'pati' }],
  [/(-akzi|[-A]sTi|asTi|-daDi|sakTi)$/, { n: 'akzi' }],
  [/i$/, { m: 'agni', f: 'mati', n: 'vAri' }],

  [/-a?strI$/, { f: 'strI' }],
  [/(lakzmI|^-tarI|^-tantrI)$/, { f: 'lakzmI' }],
  [/^-pra-?DI$/, { m: 'praDI' }],
  [/(-DI|SrI|hrI|suDI|^-(BI|vI|nI|prI))$/, { like: 'DI', n: SHORT_I }],
  [/-BI$/, { m: 'DI' }],
  [/-[nR]I$/, { like: 'senAnI', n: SHORT_I }],
  [/[nR]I$/, { m: 'senAnI' }],
  [/[^aAiIuUfeEoO-]{2}I$/, { m: 'DI' }],
  [/I$/, { m: 'praDI', f: 'nadI', n: SHORT_I }],

  [/krozwu$/, { m: 'krozwu' }],
  [/u$/, { m: 'Satru', f: 'Denu', n: 'maDu' }],
  [/(punar|varzA)-?BU$/, { m: 'KalapU', f: 'vaDU' }],
  [/(BU|BrU|-(sU|jU|dyU|drU|srU|lU|DU))$/, { like: 'BU', n: SHORT_U }],
  [/[^aAiIuUfeEoO-]{2}U$/, { m: 'BU' }],
  [/U$/, { m: 'KalapU', f: 'vaDU', n: SHORT_U }],

  [/-nf$/, { m: 'nf' }],
  [/(-a?pitf|BrAtf|jAmAtf|devf|SaMstf|savye-?zWf|savye-?zwf)$/, { m: 'pitf', f: 'mAtf' }],
  [/(svasf|zvasf)$/, { f: 'svasf' }],
  [/(duhitf|nan[aA]ndf)$/, { m: 'pitf', f: 'mAtf' }],
  [/(mAtf|^-yAtf)$/, { f: 'mAtf' }],
  [/f$/, { like: 'kartf', f: inI(swap(/f$/, 'rI')) }],
  [/(go|dyo)$/, { like: 'go', n: SHORT_U }],
  [/(-nO|glO)$/, { like: 'nO', n: SHORT_U }],
  [/rE$/, { like: 'rE' }],

  [/mahat$/, { like: 'mahat', f: PLAIN_I }],
  [REDUPLICATED, { like: 'dadat', f: PLAIN_I }],
  [/jagat$/, { n: 'jagat' }],
  [/([MA]Sat|saMvat|vehat|saMhat|napAt)$/, { like: 'marut', n: 'jagat' }],
  [ATHEMATIC, { like: 'kurvat', f: PLAIN_I }],
  [THEMATIC_IN_V_OR_M, { like: 'gacCat', f: STRONG_I }],
  [/([mv]at|^-k?iyat)$/, { like: 'Bagavat', f: PLAIN_I }],
  [/(zyat|[yB]At)$/, { like: 'tudat', f: EITHER_I }],
  [/at$/, { like: 'gacCat', f: STRONG_I }],
  [/[tT]$/, { like: 'marut', n: 'jagat' }],
  [/^-pad$/, { m: 'pad' }],
  [/.-?pAd$/, { like: 'dvipAd' }],
  [/d$/, { like: 'suhfd' }],
  [/D$/, { like: 'samiD' }],
  [/^-ap$/, { f: 'ap' }],
  [/[pbB]$/, { like: 'kakuB' }],

  [/[aA]Yc$/, { like: 'pratyaYc', f: WEAK_I }],
  [/Yc$/, { like: 'kruYc' }],
  [/(c|G|Dfk)$/, { like: 'vAc' }],
  [/^-asfj$/, { like: 'vaRij' }],
  [/(rAj|(?<!t)yaj|yAj|[sm]fj|jj|q)$/, { like: 'samrAj' }],
  [/j$/, { like: 'vaRij' }],
  [/(diS|dfS|spfS|Dfz)$/, { like: 'diS' }],
  [/[SzC]$/, { like: 'dviz' }],
  [/anaq-?uh$/, { like: 'anaquh', f: PLAIN_I }],
  [/sAh$/, { like: 'turAsAh' }],
  [/nah$/, { like: 'upAnah' }],
  [/vah$/, { like: 'havyavah' }],
  [/(duh|druh|dah|dih|[nR]ih|[nm]uh)$/, { like: 'kAmaduh' }],
  [/h$/, { like: 'maDulih' }],
  [/div$/, { like: 'div' }],
  [/([rlR]|pra-?SAm)$/, { like: 'gir' }],

  [/uMs$/, { like: 'puMs', f: PLAIN_I }],
  [/(Iyas|[Sp]reyas|sTeyas|BUyas|jyAyas|navyas|vasyas)$/, { like: 'Sreyas', f: PLAIN_I }],
  [/(vari-?vas|Buvas|duvas)$/, { like: 'candramas', n: 'manas' }],
  [/([^aAIe-]-?vas|ninIvas)$/, { like: 'vidvas', f: WEAK_I }],
  [/uSanas$/, { m: 'uSanas' }],
  [/as$/, { like: 'candramas', n: 'manas' }],
  [/(A|pra)-?Sis$/, { like: 'ASis' }],
  [/is$/, { like: 'havis' }],
  [/[uo]s$/, { like: 'cakzus' }],
  [/As$/, { like: 'BAs' }],

  [/(paTin|^-maTin)$/, { m: 'paTin' }],
  [/fBu-?kzin$/, { m: 'fBukzin' }],
  [/in$/, { like: 'yogin', f: PLAIN_I }],
  [/(-ahan|Ahan)$/, { n: 'ahan' }],
  [/(pl[iI]han|snehan|^-mahan)$/, { m: 'rAjan', n: 'nAman' }],
  [/han$/, { like: 'vftrahan', f: WEAK_I }],
  [/yuvan$/, { f: ['mati', swap(/n$/, 'ti')] }],
  [/(mAtari|fji)-?Svan$/, { m: 'Atman' }],
  [/(-Svan|yuvan|maGa-?van)$/, { like: 'Svan', f: WEAK_I }],
  [/(pUzan|aryaman)$/, { m: 'pUzan' }],
  [/(-van|[tjI]van)$/, { f: inI(swap(/n$/, 'rI')) }],
  [/[^aAiIuUfFeEoO-]-?[mv]an$/, { like: 'Atman', n: 'karman' }],
  [/^-rAjan$/, { f: WEAK_I }],
  [/an$/, { like: 'rAjan', n: 'nAman' }],
];

/** Participles, whose class the verb's conjugation decides and not their look. */
export const PARTICIPLE_CLASSES = {
  inA: { m: 'deva', f: LONG_A, n: 'Pala' },
  thematic: { like: 'gacCat', f: STRONG_I },
  either: { like: 'tudat', f: EITHER_I },
  athematic: { like: 'kurvat', f: PLAIN_I },
  reduplicated: { like: 'dadat', f: PLAIN_I },
  perfect: { like: 'vidvas', f: WEAK_I },
  past: { like: 'Bagavat', f: PLAIN_I },
};

// Every scheme against a table that this project did not write, or where the sources have none,
// against the paradigm of the grammars.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { keyToIast } from '../../sanskrit/transliterate.js';
import { NEEDS_SOURCES } from '../support/content.js';
import {
  CELLS,
  checkedTables,
  endingsTable,
  learnSanskritTables,
  listedTables,
} from './referenceTables.js';
import { declension, stemsOf, tableOf } from './support.js';

const SARVA_CLASS =
  '(sarva|viSva|uBaya|[kyt]ata[rm]a|ekata[rm]a|anya|anyatara|itara|nema|sima|pUrva|a?para|avara|dakziRa|uttara|aDara|sva|antara|eka|uBa|dvi)';

// Where a source has a form that we do not, matched as 'word gender case number form'.
// Numbers are Pāṇini's rules.
const SETTLED = [
  [/balByaH|karmaARi|kruYN|pumAMso|aneayoH|rAbyaH|saKIzu|^fBukSin|^svasf f voc/, 'misprints'],
  [/^azwan none (acc|ins|abl|gen)/, 'the rows are numbered one case too early'],
  [new RegExp(`^${SARVA_CLASS} n loc`), 'the vocative is entered as a locative'],
  [
    new RegExp(`^${SARVA_CLASS} . voc sg`),
    'the vocative drops its ending (6.1.69), as in the other source',
  ],
  [/^asTi n .* asT[iI]n/, 'asthi has a stem in -an before vowels (7.1.75), as in the other source'],
  [
    /^\w+(viMSati|triMSati|Ravati) f .* (viMSat|triMSat|Ravat)y/,
    'the alternative lacks its prefix',
  ],
  [/^akzi n .*n[iI]$/, 'ṣ makes the n retroflex (8.4.2)'],
  [/^gohan m .*R/, 'go has no sound that could make the n retroflex (8.4.1)'],
  [/^vftrahan m .*GR/, 'ghn keeps its n (8.4.22), as in the other source'],
  [
    /^(bahuvftrahan|bahupUzan|bahvaryaman) n/,
    'the neuter drops its n (8.2.7) and has -ī in the dual (7.1.19); some rows are of another word',
  ],
  [/^adas . gen pl amInAm/, 'pronouns take -sām (7.1.52), as in the other source'],
  [/^zaz none .* zaz$/, 'a word cannot end in ṣ (8.2.39)'],
  [
    /^(tri|catur) . gen pl/,
    'trayāṇām (7.1.53), tisṛṇām and catasṛṇām (6.4.4); the longer vowels are Vedic or epic',
  ],
  [/saKAyA$/, 'the dual in -ā is Vedic'],
  [
    /^\w+saKi m .* \w+saKy(A|e|uH|O)$/,
    'compounds of sakhi have the regular weak cases (1.4.7), as in the other source',
  ],
  [/^etad . .* en\w+$/, 'the ena- forms (2.4.34) are given once, with idam'],
  [/^ekatara n .*ekatarat$/, 'ekatara is excepted from the neuter in -at (vārttika on 7.1.26)'],
  [/^uBaya f/, 'the feminine is ubhayī (4.1.15)'],
  [/^sama /, 'sama is pronominal only in its Vedic sense "any"'],
  [/^ekEka /, 'ekaika declines like eka'],
  [/^muh . .* mu[wq]/, 'both muk and muṭ are allowed (8.2.33); the first is given'],
  [/^(tvat|kamal) /, "grammarians' words, declined here by the general rule"],
  [/^(turAsAh|svanaquh) /, 'turāṣāṭ (8.3.56) and the neuter of anaḍuh are beyond the engine'],
];
const NOT_DECLINED = ['hiMs', 'ekEkA'];

// The sources have no table for these schemes. Cases run nominative to vocative.
const FROM_GRAMMAR = {
  'strī f':
    'strī striyau striyaḥ | striyam/strīm striyau striyaḥ/strīḥ | striyā strībhyām strībhiḥ | striyai strībhyām strībhyaḥ | striyāḥ strībhyām strībhyaḥ | striyāḥ striyoḥ strīṇām | striyām striyoḥ strīṣu | stri striyau striyaḥ',
  'śrī f':
    'śrīḥ śriyau śriyaḥ | śriyam śriyau śriyaḥ | śriyā śrībhyām śrībhiḥ | śriye/śriyai śrībhyām śrībhyaḥ | śriyaḥ/śriyāḥ śrībhyām śrībhyaḥ | śriyaḥ/śriyāḥ śriyoḥ śriyām/śrīṇām | śriyi/śriyām śriyoḥ śrīṣu | śrīḥ śriyau śriyaḥ',
  'bhrū f':
    'bhrūḥ bhruvau bhruvaḥ | bhruvam bhruvau bhruvaḥ | bhruvā bhrūbhyām bhrūbhiḥ | bhruve/bhruvai bhrūbhyām bhrūbhyaḥ | bhruvaḥ/bhruvāḥ bhrūbhyām bhrūbhyaḥ | bhruvaḥ/bhruvāḥ bhruvoḥ bhruvām/bhrūṇām | bhruvi/bhruvām bhruvoḥ bhrūṣu | bhrūḥ bhruvau bhruvaḥ',
  'āpad f':
    'āpat āpadau āpadaḥ | āpadam āpadau āpadaḥ | āpadā āpadbhyām āpadbhiḥ | āpade āpadbhyām āpadbhyaḥ | āpadaḥ āpadbhyām āpadbhyaḥ | āpadaḥ āpadoḥ āpadām | āpadi āpadoḥ āpatsu | āpat āpadau āpadaḥ',
  'budh m':
    'bhut budhau budhaḥ | budham budhau budhaḥ | budhā bhudbhyām bhudbhiḥ | budhe bhudbhyām bhudbhyaḥ | budhaḥ bhudbhyām bhudbhyaḥ | budhaḥ budhoḥ budhām | budhi budhoḥ bhutsu | bhut budhau budhaḥ',
  'ṛtvij m':
    'ṛtvik ṛtvijau ṛtvijaḥ | ṛtvijam ṛtvijau ṛtvijaḥ | ṛtvijā ṛtvigbhyām ṛtvigbhiḥ | ṛtvije ṛtvigbhyām ṛtvigbhyaḥ | ṛtvijaḥ ṛtvigbhyām ṛtvigbhyaḥ | ṛtvijaḥ ṛtvijoḥ ṛtvijām | ṛtviji ṛtvijoḥ ṛtvikṣu | ṛtvik ṛtvijau ṛtvijaḥ',
  'ap f':
    '— — āpaḥ | — — apaḥ | — — adbhiḥ | — — adbhyaḥ | — — adbhyaḥ | — — apām | — — apsu | — — āpaḥ',
  'div f':
    'dyauḥ divau divaḥ | divam/dyām divau divaḥ | divā dyubhyām dyubhiḥ | dive dyubhyām dyubhyaḥ | divaḥ dyubhyām dyubhyaḥ | divaḥ divoḥ divām | divi divoḥ dyuṣu | dyauḥ divau divaḥ',
  'āśis f':
    'āśīḥ āśiṣau āśiṣaḥ | āśiṣam āśiṣau āśiṣaḥ | āśiṣā āśīrbhyām āśīrbhiḥ | āśiṣe āśīrbhyām āśīrbhyaḥ | āśiṣaḥ āśīrbhyām āśīrbhyaḥ | āśiṣaḥ āśiṣoḥ āśiṣām | āśiṣi āśiṣoḥ āśīḥṣu/āśīṣṣu | āśīḥ āśiṣau āśiṣaḥ',
  'ahan n':
    'ahaḥ ahnī/ahanī ahāni | ahaḥ ahnī/ahanī ahāni | ahnā ahobhyām ahobhiḥ | ahne ahobhyām ahobhyaḥ | ahnaḥ ahobhyām ahobhyaḥ | ahnaḥ ahnoḥ ahnām | ahni/ahani ahnoḥ ahaḥsu/ahassu | ahaḥ ahnī/ahanī ahāni',
};

const schemeOf = ({ paradigm }) => declension.paradigms[paradigm].schemeId;

for (const [word, expected] of Object.entries(FROM_GRAMMAR)) {
  test(`${word} declines as the grammars have it`, () => {
    const cellText = (cell) => cell.map(keyToIast).join('/') || '—';
    const rows = tableOf(word).map((row) => row.map(cellText).join(' '));
    assert.equal(rows.join(' | '), expected);
  });
}

function compareWithSources() {
  const tables = [
    ...checkedTables(),
    ...listedTables(),
    ...learnSanskritTables(),
    endingsTable('viSvapA', 'A', 'm'),
    endingsTable('rE', 'rE', 'm'),
    endingsTable('gacCat', 'at', 'm'),
    endingsTable('vidvas', 'vas', 'm'),
    endingsTable('vidvas', 'vas', 'n'),
    endingsTable('tasTivas', 'ivas', 'm'),
  ].filter(({ key }) => !NOT_DECLINED.includes(key));

  return tables.map(({ gender, cells, ...word }) => {
    const stem = declension
      .stemsOf({ ...word, genders: [gender] })
      .find(({ paradigm }) => [gender, 'none'].includes(declension.paradigms[paradigm].gender));
    const own = declension.decline(stem.stem, stem.paradigm).flat();
    const lacking = CELLS.flatMap((cell, index) =>
      (cells.get(cell) ?? [])
        .filter((form) => !own[index].includes(form))
        .map((form) => `${word.key} ${gender} ${cell} ${form}`),
    );
    return { schemeId: schemeOf(stem), lacking };
  });
}

describe('the tables in the sources', NEEDS_SOURCES, () => {
  test('all their forms are ours, but for disagreements settled by the grammar', () => {
    const compared = compareWithSources();
    const lacking = compared.flatMap((table) => table.lacking);
    assert.equal(compared.length, 500);
    assert.deepEqual(
      lacking.filter((line) => !SETTLED.some(([pattern]) => pattern.test(line))),
      [],
    );
    assert.deepEqual(
      SETTLED.filter(([pattern]) => !lacking.some((line) => pattern.test(line))),
      [],
    );
  });

  test('no scheme goes unchecked', () => {
    const checked = new Set([
      ...compareWithSources().map(({ schemeId }) => schemeId),
      ...Object.keys(FROM_GRAMMAR).map((word) => schemeOf(stemsOf(word)[0])),
    ]);
    assert.equal(checked.size, 68);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { athematicPresentSystem } from '../../sanskrit/conjugation/athematic.js';
import { joinPreverbs, stripPreverbs, traitsOf } from '../../sanskrit/conjugation/preverbs.js';
import { causativeStem } from '../../sanskrit/conjugation/stems.js';
import { derivedVerb } from '../../sanskrit/conjugation/thematic.js';
import { iastToKey, keyToIast } from '../../sanskrit/transliterate.js';
import { SEEDED } from '../support/content.js';

const spellingsOf = (inflections) => inflections.map(({ form, stem }) => keyToIast(form ?? stem));
const lacking = (expected, made) => expected.split(' ').filter((form) => !made.includes(form));

// the verb as the dictionary spells it, preverbs, root, a form of the root, and that form joined
const PREFIXED = [
  ['anugam', 'anu', 'gam', 'agacchat', 'anvagacchat'],
  ['samāgam', 'sam ā', 'gam', 'agacchat', 'samāgacchat'],
  ['praṇam', 'pra', 'nam', 'namati', 'praṇamati'],
  ['praṇipat', 'pra ni', 'pat', 'patya', 'praṇipatya'],
  ['prahā', 'pra', 'hā', 'hīna', 'prahīṇa'],
  ['prabhid', 'pra', 'bhid', 'bhinna', 'prabhinna'],
  ['prāp', 'pra', 'āp', 'āpnoti', 'prāpnoti'],
  ['niṣad', 'ni', 'sad', 'sīdati', 'niṣīdati'],
  ['niṣad', 'ni', 'sad', 'asīdat', 'nyaṣīdat'],
  ['niṣad', 'ni', 'sad', 'sanna', 'niṣaṇṇa'],
  ['visṛj', 'vi', 'sṛj', 'sṛjati', 'visṛjati'],
  ['adhiṣṭhā', 'adhi', 'sthā', 'sthāya', 'adhiṣṭhāya'],
  ['utthā', 'ud', 'sthā', 'sthita', 'utthita'],
  ['utthā', 'ud', 'sthā', 'tiṣṭhati', 'uttiṣṭhati'],
  ['uddhṛ', 'ud', 'hṛ', 'aharat', 'udaharat'],
  ['saṃskṛ', 'sam', 'kṛ', 'karoti', 'saṃskaroti'],
  ['saṃskṛ', 'sam', 'kṛ', 'akarot', 'samaskarot'],
  ['niṣkram', 'nis', 'kram', 'cakrāma', 'niścakrāma'],
  ['upe', 'upa', 'i', 'eti', 'upaiti'],
  ['preṣ', 'pra', 'iṣ', 'eṣayati', 'preṣayati'],
  ['vicchid', 'vi', 'chid', 'chidya', 'vicchidya'],
  ['namaskṛ', 'namas', 'kṛ', 'kṛtya', 'namaskṛtya'],
];

test('preverbs join with their sandhi, and the augment stays inside', () => {
  for (const row of PREFIXED) {
    const [verb, preverbs, root, form, expected] = row.map(iastToKey);
    const traits = traitsOf(preverbs.split(' '), root, verb);
    assert.ok(traits, row[0]);
    assert.equal(joinPreverbs(preverbs.split(' '), form, traits)[0], expected);
  }
});

test('stripping undoes joining', () => {
  const preverbs = fc.array(
    fc.constantFrom(...'ati aDi anu apa aBi ava A ud upa ni nis pari pra prati vi sam'.split(' ')),
    { minLength: 1, maxLength: 2 },
  );
  const root = fc.constantFrom(...'gam i As Ikz uz hf Sru Cid nam sad sTA kf ruD car f'.split(' '));
  const isRecovered = (joined, form) =>
    stripPreverbs(joinPreverbs(joined, form)[0], (rest) => rest === form).some(
      (parse) => `${parse.preverbs}` === `${joined}`,
    );
  fc.assert(fc.property(preverbs, root, isRecovered), SEEDED);
});

test('athematic presents join their endings by sandhi', () => {
  const verbs = [
    ['as', 2, 'active', 'asti santi asi āsīt āsan edhi syāt sat'],
    ['kṛ', 8, 'active', 'karoti kurvanti kurmaḥ akarot kuru karavāṇi kuryāt kurvat'],
    ['śru', 5, 'active', 'śṛṇoti śṛṇvanti śṛṇu aśṛṇot'],
    ['āp', 5, 'active', 'āpnoti āpnuvanti āpnuhi āpnot'],
    ['yuj', 7, 'middle', 'yuṅkte yuñjate yuṅkṣva ayuṅkta yuñjīta yuñjāna'],
    ['rudh', 7, 'active', 'ruṇaddhi rundhanti ruṇatsi aruṇat'],
    ['grah', 9, 'active', 'gṛhṇāti gṛhṇanti gṛhāṇa gṛhṇīyāt'],
    ['dā', 3, 'active', 'dadāti dattaḥ dadati dehi adaduḥ dadyāt'],
    ['duh', 2, 'active', 'dogdhi dhokṣi duhanti adhok'],
    ['han', 2, 'active', 'hanti ghnanti jahi ahan hanyāt'],
  ];
  for (const [root, verbClass, voice, expected] of verbs) {
    const made = spellingsOf(athematicPresentSystem(iastToKey(root), verbClass, voice));
    assert.deepEqual(lacking(expected, made), []);
  }
});

test('a causative has all its tenses, participles and absolutives', () => {
  const causatives = {
    kṛ: 'kārayati akārayat kārayiṣyati kārayāmāsa kāryate kārita kārayamāṇa kāraṇīya kārayitvā kārayitum',
    gam: 'gamayati gamayya gamita',
    sthā: 'sthāpayet sthāpya',
    budh: 'bodhayatu',
  };
  for (const [root, expected] of Object.entries(causatives)) {
    const made = spellingsOf(derivedVerb(causativeStem(iastToKey(root)), ['active', 'middle']));
    assert.deepEqual(lacking(expected, made), []);
  }
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { iastToKey, keyToIast } from '../../sanskrit/transliterate.js';
import { MAX_INPUT_LENGTH } from '../../services/analyzer.js';
import { comparable } from '../../tools/bench/support/analyzerScore.js';
import { openServices } from '../../tools/openServices.js';
import { NEEDS_SOURCES } from '../support/content.js';

const { analyzer } = await openServices();

const tokensOf = async (text) => (await analyzer.analyze(text)).tokens;
const segmentsOf = async (text) => (await tokensOf(text)).flatMap(({ splits }) => splits[0] ?? []);
const spelling = (split) => split.map(({ form }) => keyToIast(form)).join(' ');

/** The first reading of a word, as 'lemma feature feature…' with its features in a fixed order. */
async function firstReading(text, index = 0) {
  const [{ lemma, features }] = (await segmentsOf(text))[index].readings;
  const order = ['person', 'gender', 'number', 'case', 'tense', 'voice', 'verbForm', 'derivation'];
  return [keyToIast(lemma), ...order.map((name) => features[name])].filter(Boolean).join(' ');
}

test("any content reads rāmo'pi, and the core vocabulary's nouns and verbs", async () => {
  assert.equal(spelling(await segmentsOf("rāmo'pi")), 'rāmaḥ api');
  assert.equal(await firstReading("rāmo'pi"), 'rāma m sg nom');
  assert.equal(await firstReading('dharmeṇa'), 'dharma m sg ins');
  assert.equal(await firstReading('agacchan'), 'gam 3 pl imperfect active');
  assert.equal(await firstReading('anvagacchat'), 'anugam 3 sg imperfect active');
});

test('text past the limit is refused, and text at the limit is not', async () => {
  await assert.rejects(analyzer.analyze('a'.repeat(MAX_INPUT_LENGTH + 1)), /limit is 500/);
  assert.equal((await tokensOf('ca '.repeat(200).slice(0, MAX_INPUT_LENGTH))).length, 167);
});

describe('the analyzer on the full content', NEEDS_SOURCES, () => {
  const SPLITS = {
    'rāmo’pi': 'rāmaḥ api',
    "rāmo 'pi": 'rāmaḥ api',
    रामोऽपि: 'rāmaḥ api',
    "ramo'pi": 'rāmaḥ api',
    पश्यैतां: 'paśya etām',
    śrīrapi: 'śrīḥ api',
    अज्ञानेनावृतं: 'ajñānena āvṛtam',
    'rāmo vanaṃ gacchati': 'rāmaḥ vanam gacchati',
    'tac chrutvā': 'tat śrutvā',
    'sa uvāca': 'saḥ uvāca',
    तस्मिंस्तु: 'tasmin tu',
    rāmas: 'rāmaḥ',
    'मा फलेषु कदाचन ॥२-४७॥': 'mā phaleṣu kadācana',
    tvevāhaṃ: 'tu eva aham',
    'Arjuna uvāca:\nnaiva': 'arjunaḥ uvāca na eva',
    'tad dhi': 'tat hi',
    'devā ūcuḥ': 'devāḥ ūcuḥ',
    rājaputreṇa: 'rāja putreṇa',
    varṣabhogyeṇa: 'varṣa bhogyena',
    puttrasya: 'putrasya',
    'paro veti ganana': 'paraḥ vā iti gaṇanā',
    'sa tan uvaca': 'saḥ tān uvāca',
    'gyanam amrutam': 'jñānam amṛtam',
    ahinsa: 'ahiṃsā',
    pitta: 'pitta',
    shloka: 'śloka',
  };
  for (const [text, forms] of Object.entries(SPLITS)) {
    test(`${JSON.stringify(text)} is ${forms}`, async () => {
      assert.deepEqual(
        (await segmentsOf(text)).map(({ form }) => comparable(form)),
        iastToKey(forms).split(' ').map(comparable),
      );
    });
  }

  const READINGS = {
    karoti: 'kṛ 3 sg present active',
    kurute: 'kṛ 3 sg present middle',
    kriyate: 'kṛ 3 sg present passive',
    cakāra: 'kṛ 3 sg perfect active',
    abhūt: 'bhū 3 sg aorist active',
    kārayati: 'kṛ 3 sg present active causative',
    vyākaraṇataḥ: 'vyākaraṇa n sg abl',
    asṛjata: 'sṛj 3 sg imperfect middle',
    lelihyase: 'lih 2 sg present middle intensive',
    jaṅgamyate: 'gam 3 sg present middle intensive',
    karavāvahai: 'kṛ 1 du imperative middle',
    gatvā: 'gam absolutive',
    gantum: 'gam infinitive',
    vāgbhiḥ: 'vāc f pl ins',
    śatapuṣpāsu: 'śatapuṣpā f pl loc',
  };
  for (const [form, reading] of Object.entries(READINGS)) {
    test(`${form} is read as ${reading}`, async () => {
      assert.equal(await firstReading(form), reading);
    });
  }

  test('a few uses beside one neighbour do not bring a rare reading first', async () => {
    const { readings } = (await segmentsOf('rāmo vanaṃ gacchati')).at(-1);
    assert.equal(readings[0].features.person, 3);
  });

  test('a direct hit comes first, and a far commoner split is still offered', async () => {
    const [{ splits }] = await tokensOf('nāsam');
    assert.equal(splits[0].length, 1);
    assert.ok(splits.map(spelling).includes('na āsam'));
  });

  test('readings that differ in one feature are merged', async () => {
    const [{ readings }] = await segmentsOf('phalam');
    assert.deepEqual(readings[0].variants, { case: ['nom', 'acc'] });
  });

  test('a word agrees with its neighbour', async () => {
    assert.equal(await firstReading('tasya devasya'), 'tad m sg gen');
    assert.equal(await firstReading('tasya phalasya'), 'tad n sg gen');
  });

  test('junk is not recognised, and the words around it still are', async () => {
    const tokens = await tokensOf('ca qwerty zxcvbn government टठडढण api');
    assert.deepEqual(
      tokens.map(({ splits }) => splits.length > 0),
      [true, false, false, false, false, true],
    );
  });

  test('English is not given diacritics to make it Sanskrit, nor a misspelling a letter', async () => {
    const words = ['for', 'under', 'matter', 'need', 'gaccati', 'the end'];
    for (const word of words) assert.deepEqual(await segmentsOf(word), [], word);
  });

  test('a word of a long text is analysed in its place', async () => {
    const text = `${'na ca | '.repeat(200)}tac chrutvā`;
    assert.equal(spelling((await analyzer.analyzeAt(text, text.length - 2)).splits[0]), 'śrutvā');
  });
});

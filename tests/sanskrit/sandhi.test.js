import assert from 'node:assert/strict';
import { test } from 'node:test';
import { join, spells } from '../../sanskrit/sandhi/join.js';
import { iastToKey, keyToIast } from '../../sanskrit/transliterate.js';

// Pāṇini's rule, two words, and how they join.
const JOINS = `
  6.1.101 na asti nāsti
  6.1.101 iti iva itīva
  6.1.87 ca iti ceti
  6.1.87 mahā ṛṣiḥ maharṣiḥ
  6.1.88 tathā eva tathaiva
  6.1.77 iti api ityapi
  6.1.77 tu eva tveva
  6.1.109 vane api vane'pi
  8.3.19 vane iva vanaïva
  6.1.78 tau ubhau tāvubhau
  6.1.73 na chidyate nacchidyate
  6.1.132 saḥ gacchati sagacchati
  6.1.113 rāmaḥ api rāmo'pi
  6.1.114 rāmaḥ gacchati rāmogacchati
  8.3.22 devāḥ gacchanti devāgacchanti
  8.2.66 śrīḥ api śrīrapi
  8.2.66 punar api punarapi
  6.3.111 hariḥ ramate harīramate
  8.3.34 rāmaḥ tu rāmastu
  8.4.40 rāmaḥ ca rāmaśca
  8.2.39 tat eva tadeva
  8.4.45 tat na tanna
  8.4.62 tat hi taddhi
  8.4.63 tat śrutvā tacchrutvā
  8.4.60 tat labhate tallabhate
  8.3.23 vanam gacchati vanaṃgacchati
  8.3.32 gacchan api gacchannapi
  8.3.7 tasmin tu tasmiṃstu
  8.3.7 tān ca tāṃśca`;

for (const line of JOINS.trim().split('\n')) {
  const [sutra, left, right, joined] = line.trim().split(' ');
  test(`${sutra}: ${left} + ${right} is ${joined}`, () => {
    const words = [left, right].map(iastToKey);
    assert.equal(keyToIast(join(...words)), joined);
    assert.ok(spells(words, iastToKey(joined)));
  });
}

test('words do not spell what the rules cannot make of them', () => {
  for (const line of ['na asti nasti', 'rāmaḥ api rāmarapi', 'tat eva tateva', 'ca iti caiti']) {
    const [left, right, text] = line.split(' ').map(iastToKey);
    assert.equal(spells([left, right], text), false, line);
  }
});

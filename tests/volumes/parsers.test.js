import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { worksOf } from '../../tools/content/volumes/boehtlingkRothCitations.js';
import { unpackSense } from '../../tools/content/volumes/entryWriter.js';
import { decodeGreek, decodeName } from '../../tools/content/volumes/letterCodes.js';
import { keysOfNested } from '../../tools/content/volumes/nestedWords.js';
import { SEEDED } from '../support/content.js';
import { apte, boehtlingkRoth, fris, linesOf, macdonell, spansOf } from './support.js';

const cited = (text) => `<cit><bibl>${text}</bibl></cit>`;

test('Apte: a nominative gives stem and gender, and senses and compounds get lines', () => {
  const record = apte(
    'DarmaH',
    '{#DarmaH#}¦ {@1@} <lbinfo n="Reli+gion"/>\nReligion. {@--2@} Law; <ls>Ms. 1. 114</ls>,\n[Page0592-c+ 57]\n<ls n="Ms.">8. 1.</ls>\n{@--Comp.@} {#--aMgaH#} a crane.',
  );
  assert.deepEqual(
    [record.keys[0], record.classes, record.gloss],
    ['Darma', ['m'], 'Religion; Law'],
  );
  assert.deepEqual(linesOf(record), [
    'dharmaḥ',
    '1. Religion.',
    '2. Law; Ms. 1. 114, 8. 1.',
    'Compounds',
    '-aṅgaḥ a crane.',
  ]);
  assert.equal(spansOf(record, 'citation')[1].target, 'Ms.');
  assert.equal(keysOfNested(record.nested[0], ['Darma'])[0][0], 'DarmANga');
});

test('Apte: a label outweighs the ending', () => {
  assert.deepEqual(apte('matiH', '{#matiH#}¦ {%<ab>f.</ab>%} Mind.').classes, ['f']);
  const adverb = apte('tataH', '{#tataH#}¦ {%<ab>ind.</ab>%} Thence.');
  assert.deepEqual([adverb.keys[0], adverb.classes], ['tatas', ['indecl']]);
});

test('Apte: a part number stays on the line of its conjugation', () => {
  const record = apte('Sru', '{#Sru#}¦ {vI.v} {c1c} <ab>P.</ab> To go. {vII.v} {c5c} To hear.');
  assert.deepEqual(linesOf(record), ['śru', 'I. cl. 1 P. To go.', 'II. cl. 5 To hear.']);
});

test('Macdonell: lines are unwrapped, and English words keep their sh', () => {
  const record = macdonell(
    'मांस\nमांस māṃsá, n. fleṣ;\n to abound in. -bhak-\n-ṣa, a. [√ bhakṣ] eating\nmeat: -āda, a. id.',
  );
  assert.deepEqual(linesOf(record), [
    'māṃsá, n. flesh; to abound in.',
    '-bhakṣa, a. [√ bhakṣ] eating meat',
    '-āda, a. id. [eating meat]',
  ]);
  assert.deepEqual(
    spansOf(record, 'abbreviation').map(({ text }) => text),
    ['id.'],
  );
  assert.equal(spansOf(record, 'link')[0].target, '√Bakz');
});

test('Macdonell: the prefixed verbs of a root are nested words', () => {
  const record = macdonell('गम्\nगम् GAM, I. gáccha, go. anu, follow. sam-ā,\nmeet.');
  const keys = record.nested.map((word) => keysOfNested(word, ['gam'])[0][0]);
  assert.deepEqual([record.classes, keys], [['verb'], ['anugam', 'samAgam']]);
});

test('Böhtlingk-Roth: codes are decoded, and each cited work is a span', () => {
  const record = boehtlingkRoth(
    'pitar',
    `<gram>m.</gram> <sense ana="n" n="1)">1) <hi rendition="#i">Vater</hi> ${cited('JA10G4N4. 1, 5. MBH. 3, 7. JONES')} -- </sense><sense ana="n" n="2)">2) <hi rendition="#wide">Vishn2u</hi>. -- Vgl. <w>mAta/r</w>.</sense>`,
  );
  assert.deepEqual([record.keys[0], record.classes, record.gloss], ['pitf', ['m'], 'Vater']);
  assert.deepEqual(linesOf(record), [
    'pitar m.',
    '1) Vater Yājñ. 1, 5. MBh. 3, 7. Jones',
    '2) Viṣṇu.',
    'Vgl. mātár.',
  ]);
  assert.equal(spansOf(record, 'citation').length, 3);
  assert.equal(decodeName('C2a10kjamuni'), 'Śākyamuni');
  assert.equal(decodeGreek('Juga4thr, lo4goz'), 'θυγάτηρ, λόγος');
});

test('Böhtlingk-Roth: the bracket after a root tells kṝ from kṛ', () => {
  const forms = `<w>kira/ti</w> ${cited('DHA10TUP. 28')}`;
  assert.equal(boehtlingkRoth('kar', `(<w>kF</w>), ${forms}`).keys[0], 'kF');
  assert.equal(boehtlingkRoth('kar', forms).keys[0], 'kf');
});

test('Böhtlingk-Roth: the description of a work is plain text', () => {
  const description =
    "M. = MANU'S {%Gesetz-&#13;&#10;buch%},&#13;&#10;SAM\u0303HITĀ [Cologne addition]";
  assert.deepEqual(
    [...worksOf([['', 'M.', '', description]])],
    [['M.', "Manu's Gesetzbuch, Saṃhitā"]],
  );
});

test('Friš: only the Russian is shown, with a gloss for each part of speech', () => {
  const record = fris(['nandana', 'nandana', 'радующий; m. сын, пото- мок']);
  assert.deepEqual(linesOf(record), ['nandana', 'радующий', 'm. сын, потомок']);
  assert.deepEqual(record.classes, ['adj', 'm']);
  assert.deepEqual(record.russian, { main: 'радующий', m: 'сын, потомок' });
});

const FRAGMENTS = [
  ...' |\n|, |; |. |(|)|[|]|-|--|°|√|=|1|a|word|Darma|rāma|сын|\x01|\x0f|\x1d'.split('|'),
  ...'{#|#}|{#--kaH#}|{%|%}|{@--2@}|{@--Comp.@}|{c1c}|--WITH |<ab>f.</ab>|<ls>R. 1</ls>|¦'.split(
    '|',
  ),
  ...'m. |pp. |id.|¤1.¤| -tā, f. |. anu, |‡|धर्म|GAM| +|v. '.split('|'),
  ...'<w>|</w>|<w>pra</w>|<c>—</c> |<gram>f.</gram>|<bibl>C2A10K. 1</bibl>|<sense ana="n" n="1)">1) |</sense>'.split(
    '|',
  ),
];
const anyMarkup = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 25 })
  .map((parts) => parts.join(''));

for (const [name, parse] of Object.entries({
  Apte: (text) => apte('devaH', text),
  Macdonell: (text) => macdonell(`देव\n${text}`),
  'Böhtlingk-Roth': (text) => boehtlingkRoth('deva', text),
  Friš: (text) => fris(['deva', text, text], ['devI', ` +${text}`, text]),
})) {
  test(`${name}: broken markup still gives well-formed senses`, () => {
    const isWellFormed = (text) => {
      const { senses, nested } = parse(text);
      for (const spans of senses.map(unpackSense)) {
        assert.ok(spans.length > 0);
        for (const span of spans) assert.match(span.text, /^[^\x00-\x1f]+$/);
      }
      for (const word of nested) {
        assert.ok(word.from < word.to && word.to <= senses.length);
        assert.ok(
          keysOfNested(word, ['deva'])
            .flat()
            .every((key) => typeof key === 'string'),
        );
      }
    };
    fc.assert(fc.property(anyMarkup, isWellFormed), SEEDED);
  });
}

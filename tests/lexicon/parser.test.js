import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { packArticle, senseText, unpackArticle } from '../../services/articleFormat.js';
import { createArticleWriter } from '../../tools/content/monierWilliams/article.js';
import { labelSenses } from '../../tools/content/monierWilliams/labels.js';
import { readPage } from '../../tools/content/monierWilliams/readPage.js';
import { SEEDED } from '../support/content.js';

const sanskrit = (text) => `[<i><a class="Blue"> ${text} </a></i>]`;
const gender = (text) => `<a class="Red" href="#">${text}</a></i>`;
const page = (first, ...later) =>
  `<hr><p><span class="Deva">देव</span> ${sanskrit('deva')} ${sanskrit('dev&#225;')}2 ${first}</p>` +
  later.map((text) => `<p xmlns="">&#160; ${text}</p>`).join('');

const CONTEXT = {
  listedGenders: (key) => ({ deva: ['m'], devI: ['f'] })[key] ?? [],
  listedLabels: () => [],
  corpusGender: () => undefined,
  correction: () => null,
};

function articleOf(html, pos = 'noun') {
  const records = readPage(html);
  const write = createArticleWriter({
    records,
    names: ['cf.', 'Gk.'],
    isHeadword: (key) => key === 'div',
  });
  return write({ key: 'deva', pos }, [[0, ...records[0].paragraphs.keys()]]);
}

const linesOf = ({ sections }) => sections.flatMap(({ senses }) => senses.map(senseText));

test('punctuation, quotations and lost Greek are put right', () => {
  const article = articleOf(
    page(
      `${gender('m.')} " shining " , a god ( ( Lit. RV. i , 2 Lit. AV. ) ) ( cf. Gk. 1 , 2 ; ${sanskrit('div')} ) .`,
    ),
  );
  assert.deepEqual(linesOf(article), [
    'devá m. “shining”, a god [RV. i, 2; AV.] (cf. Gk. [Greek]; div).',
  ]);
  assert.equal(article.sections[0].homonym, '2');
  assert.equal(article.gloss, '“shining”, a god');
});

test('a label holds until the next, and a nested word has its own key', () => {
  const [record] = readPage(
    page(
      `${['m.', 'f.', 'n.'].map(gender).join(' ')} heavenly`,
      'divine',
      'N. of Indra',
      `${sanskrit('dev&#299;')} ${gender('f.')} a goddess`,
      `${sanskrit('deva')} ${gender('m.')} a queen`,
      `${sanskrit('devam')} ind. divinely`,
    ),
  );
  assert.deepEqual(
    labelSenses(record, CONTEXT).map(({ word }) => `${word.key} ${word.genders[0] ?? word.pos}`),
    ['deva adj', 'deva adj', 'deva m', 'devI f', 'devI f', 'devam indecl'],
  );
});

test('any jumble of the edition’s markup gives a clean article that survives packing', () => {
  const piece = fc.constantFrom(
    ...[
      '(',
      ')',
      '( (',
      ') )',
      ',',
      ';',
      ':',
      '.',
      '"',
      '=',
      '√',
      '1',
      '2.',
      '&amp;',
      '&#160;',
      '</i>',
      '</a>',
      '<b>',
    ],
    ...[
      'Lit.',
      'Lit. RV. x , 3',
      'Lit. ib.',
      'Gk.',
      'cf.',
      'see',
      'id.',
      'ind.',
      'N. of',
      'to go',
      'Caus.',
      'Root',
    ],
    ...['div', '°va', '-ka', 'a-d', '°', '√ div:1'].map(sanskrit),
    ...['m.', 'f.', 'n.'].map(gender),
  );
  const paragraph = fc.array(piece, { maxLength: 25 }).map((pieces) => pieces.join(' '));
  fc.assert(
    fc.property(
      paragraph,
      paragraph,
      fc.constantFrom('noun', 'verb', 'indecl'),
      (first, second, pos) => {
        const html = page(`${first} kept`, `${second} too`);
        assert.equal(labelSenses(readPage(html)[0], CONTEXT).length, 2);
        const article = articleOf(html, pos);
        const lines = linesOf(article);
        assert.match(lines.join(' '), /kept[^]*too/);
        for (const line of lines)
          assert.doesNotMatch(line, /[<>⟦⟧{}\xa0]|&\w+;|Lit\.|  |^ | $| [,;]/);
        assert.deepEqual(unpackArticle(packArticle(article.sections)), article.sections);
      },
    ),
    SEEDED,
  );
});

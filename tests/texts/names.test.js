import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createNameLinker, readNames } from '../../tools/content/texts/names.js';
import { openServices } from '../../tools/openServices.js';

const names = readNames();
const linkNames = createNameLinker(names);
const linked = (text) =>
  linkNames(text).flatMap((span) => span.names?.map((id) => names[id - 1].russian) ?? []);

describe('names in Russian prose', () => {
  for (const [name, forms] of Object.entries({
    Рама: 'Рама Рамы Раме Раму Рамой Рамою',
    Ганга: 'Ганги Гангой',
    Айодхья: 'Айодхьи Айодхье Айодхью Айодхьей',
    Хануман: 'Ханумана Хануману Хануманом Ханумане',
    Прародитель: 'Прародителя Прародителем',
    Вишну: 'Вишну',
    Рагхава: 'Рагхавов Рагхавами',
    Ракшасы: 'Ракшасы ракшасов ракшасами ракшас ракшасом',
    Апсары: 'апсар апсара апсарой',
    Дайтьи: 'дайтьев дайтьями дайтья',
  })) {
    it(`links ${name} in every case`, () => {
      for (const form of forms.split(' ')) assert.deepEqual(linked(form), [name], form);
    });
  }

  it('offers both owners of a shared form', () => {
    assert.deepEqual(linked('Джанаки'), ['Джанаки', 'Джанака']);
  });

  it('leaves common words and longer words alone', () => {
    assert.deepEqual(linked('лишился ума, пил сому, сел на траву куша с ними, читал Рамаяну'), []);
  });

  it('keeps the text whole', () => {
    const text = 'Рама, «сын Дашаратхи», — и Сита';
    assert.equal(
      linkNames(text)
        .map((span) => span.text ?? span)
        .join(''),
      text,
    );
  });
});

describe('the glossary', async () => {
  const { texts } = await openServices();
  const found = async (query) => (await texts.findNames(query)).map(({ russian }) => russian);

  it('lists every name alphabetically', async () => {
    const all = await found(' ');
    assert.equal(all.length, names.length);
    assert.deepEqual(all, all.toSorted(new Intl.Collator('ru').compare));
  });

  it('finds a name in any script', async () => {
    for (const query of [' ВИШВАМИТ', 'Viśvāmitra', 'vishvamitra', 'Viçwāmitra', 'विश्वामित्र']) {
      assert.deepEqual(await found(query), ['Вишвамитра'], query);
    }
  });

  it('puts names that begin with the query first', async () => {
    const all = await found('рама');
    assert.equal(all[0], 'Рама');
    assert.ok(all.includes('Парашурама'));
  });

  it('finds nothing for signs', async () => {
    assert.deepEqual(await found("%'"), []);
  });
});

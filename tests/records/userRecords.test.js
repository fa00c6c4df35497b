import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openUserRecords } from '../../services/userRecords.js';
import { migrate } from '../../storage/migrate.js';
import { openNodeDatabase } from '../../storage/nodeDatabase.js';
import { USER_MIGRATIONS } from '../../storage/schema/user.js';
import { openServices } from '../../tools/openServices.js';

const open = (user = openNodeDatabase(':memory:')) => openUserRecords({ user, newId: randomUUID });

async function savedByVersion1() {
  const user = openNodeDatabase(':memory:');
  await user.exec(readFileSync(new URL('version1.sql', import.meta.url), 'utf8'));
  return user;
}

test('a database of version 1 opens whole, and its favourites find their headwords', async () => {
  const records = await open(await savedByVersion1());
  assert.deepEqual(await records.settings.read(), { script: 'devanagari', fontScale: 130 });
  assert.deepEqual(await records.history.list(), ["rāmo'pi", 'धर्म']);
  assert.deepEqual(
    { ...(await records.positions.read('gita')) },
    { passageId: 100002047, offset: 0.25 },
  );
  const [{ passageId, label }] = await records.bookmarks.list();
  assert.deepEqual([passageId, label], [100002013, 'О душе']);

  const ids = (await records.favourites.list()).map(({ headwordId }) => headwordId);
  const headwords = await (await openServices()).headwords.byIds(ids);
  assert.deepEqual(
    ids.map((id) => headwords.get(id).key),
    ['gam', 'Darma'],
  );
});

test('a migration that fails changes nothing', async () => {
  const user = await savedByVersion1();
  await assert.rejects(migrate(user, [...USER_MIGRATIONS, 'DELETE FROM favourite; NOT SQL']));
  assert.equal((await (await open(user)).favourites.list()).length, 2);
});

test('records of a newer version are refused, and left as they are', async () => {
  const user = await savedByVersion1();
  await user.exec('PRAGMA user_version = 99');
  await assert.rejects(open(user), /newer version/);
  assert.equal((await user.all('SELECT * FROM favourite')).length, 2);
});

test('history keeps the last 20 searches as text, each once', async () => {
  const { history } = await open();
  const hostile = "'); DROP TABLE favourite; --";
  for (let count = 1; count <= 25; count++) await history.add(`word ${count}`);
  for (const query of [' word 10 ', '   ', hostile]) await history.add(query);
  const queries = await history.list();
  assert.equal(new Set(queries).size, 20);
  assert.deepEqual(queries.slice(0, 3), [hostile, 'word 10', 'word 25']);
  await history.clear();
  assert.deepEqual(await history.list(), []);
});

test('a setting outside its range is refused', async () => {
  const { settings } = await open();
  for (const scale of [70, 105, 210]) await assert.rejects(settings.save('fontScale', scale));
  await assert.rejects(settings.save('script', 'cyrillic'));
  assert.deepEqual(await settings.read(), { script: 'iast', fontScale: 100 });
});

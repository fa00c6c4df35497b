// Builds the starter content in a copy of the project that can reach no sources.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { keyToIast } from '../../sanskrit/transliterate.js';
import { readVocabulary } from '../../tools/content/vocabulary/readVocabulary.js';
import { ROOT } from '../../tools/paths.js';

const COPIED = 'app.json metro.config.cjs package.json content sanskrit services storage tools';
const copy = mkdtempSync(path.join(os.tmpdir(), 'sanskrit-starter-'));
const NO_SOURCES = { SOURCES_MIRROR: path.join(copy, 'mirror'), SOURCES_GIT_BASE: copy };

function run(words, { input, env } = {}) {
  const options = { cwd: copy, input, encoding: 'utf8', maxBuffer: Infinity };
  return spawnSync(process.execPath, words, {
    ...options,
    env: { ...process.env, ...NO_SOURCES, ...env },
  });
}

const query = (verb, lines) =>
  run(['tools/query.js', verb], { input: lines.join('\n') })
    .stdout.trim()
    .split('\n')
    .map((line) => JSON.parse(line));

let build;

before(() => {
  for (const name of COPIED.split(' ')) {
    cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  build = run(['tools/content/build.js']);
});

after(() => rmSync(copy, { recursive: true }));

test('the build says that it made the starter content, and why', () => {
  assert.equal(build.status, 0, build.stderr);
  assert.match(build.stderr, /The sources cannot be reached: .* git failed/);
  assert.match(build.stderr, /Starter content \w+ is ready/);
});

test('words are found and analysed, and the schemes and translations are there', () => {
  assert.equal(query('search', ['धर्म'])[0].results[0].iast, 'dharma');
  const [split] = query('analyze', ["rāmo'pi"])[0].tokens[0].splits;
  assert.deepEqual(
    split.map(({ readings }) => readings[0].lemma),
    ['rāma', 'api'],
  );
  assert.equal(query('scheme', [68])[0].error, undefined);
  assert.match(query('passage', ['ramayana 1.1.1'])[0].russian, /Вальмики/);
});

test("each root's stated thematic stems conjugate", () => {
  const forms = readVocabulary().flatMap(({ headword: { key, isRoot, verb } }) =>
    (isRoot ? verb.presentStems : [])
      .filter((stem) => stem.endsWith('a'))
      .map((stem) => [key, stem + (verb.voices.includes('active') ? 'ti' : 'te')].map(keyToIast)),
  );
  const answers = query(
    'analyze',
    forms.map(([, form]) => form),
  );
  const isRead = ([root], at) =>
    answers[at].tokens[0].splits.some(([{ readings }]) =>
      readings.some(({ lemma, features }) => lemma === root && features.person === 3),
    );
  assert.ok(forms.length > 50);
  assert.deepEqual(
    forms.filter((form, at) => !isRead(form, at)),
    [],
  );
});

test('a later run tries the sources again, and CI refuses the starter content', () => {
  const { status, stderr } = run(['tools/test.js'], { env: { CI: 'true' } });
  assert.equal(status, 1);
  assert.match(stderr, /git failed.*CI runs every test on the full content/s);
});

test('a release export refuses it', () => {
  const { status, stderr } = run(['tools/export.js', 'web']);
  assert.equal(status, 1);
  assert.match(stderr, /A release needs the full content/);
});

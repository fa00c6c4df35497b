// Small packs of made-up rows, laid out as the content build lays out real ones.
import { hash } from 'node:crypto';
import { mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PICTURE_SCHEMA } from '../../../storage/schema/pictures.js';
import { GLOSS_SCHEMA, VOLUME_SCHEMA } from '../../../storage/schema/volumes.js';
import { openTableWriter } from '../../../tools/content/pipeline/tableWriter.js';

const SCRATCH = mkdtempSync(path.join(os.tmpdir(), 'sanskrit-downloads-'));
process.on('exit', () => rmSync(SCRATCH, { recursive: true, force: true }));

export const scratchFolder = () => mkdtempSync(path.join(SCRATCH, 'folder-'));

export const PUBLISHED = scratchFolder();

/** Ids are as large as real ones. */
export const headwordId = (index) => 2 ** 40 + index * 7;

function publish(id, rowCount, fill) {
  const draft = path.join(PUBLISHED, id);
  const writer = openTableWriter(draft);
  fill(writer);
  writer.close();
  const bytes = readFileSync(draft);
  const head = { sizeBytes: bytes.length, sha256: hash('sha256', bytes) };
  const remotePath = `${id}-${head.sha256.slice(0, 12)}.pack`;
  renameSync(draft, path.join(PUBLISHED, remotePath));
  writeFileSync(path.join(PUBLISHED, `${remotePath}.json`), JSON.stringify(head));
  return { id, remotePath, bytes, rowCount, ...head };
}

const rows = (length, rowOf) =>
  Array.from({ length }, (_, index) => ({ headword_id: headwordId(index), ...rowOf(index) }));

function writeArticles(writer, count, word, width) {
  const texts = Array.from({ length: count }, (_, id) => ({
    id,
    body: `${word} ${id}`.padEnd(width),
  }));
  writer.create(VOLUME_SCHEMA);
  writer.insert('article_text', texts);
  writer.insert(
    'article_of',
    rows(count, (index) => ({ text_id: index })),
  );
}

// Larger than SQLite's cache, an import's batch and a phone's range.
export const APTE = publish('apte', 5000, (writer) => writeArticles(writer, 2500, 'apte', 3500));

export const REVISED_APTE = publish('apte', 20, (writer) =>
  writeArticles(writer, 10, 'revised', 0),
);

export const FRIS = publish('fris', 60, (writer) => {
  writeArticles(writer, 20, 'fris', 0);
  writer.create(GLOSS_SCHEMA);
  writer.insert(
    'gloss',
    rows(20, (index) => ({ russian: `слово ${index}` })),
  );
});

export const PICTURES = publish('illustrations-1', 9, (writer) => {
  writer.create(PICTURE_SCHEMA);
  writer.insert(
    'picture',
    [...'ihgfedcba'].map((id) => ({ id, jpeg: Uint8Array.of(0xff, 0xd8, id.charCodeAt(0)) })),
  );
});

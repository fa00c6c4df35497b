// Runs one stage in a process of its own, so that its memory is given back when it ends.
import { hash } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PACK_SCHEMA } from '../../../storage/schema/packs.js';
import { importFile } from '../../modulesIn.js';
import { sourceFolder } from './sources.js';
import { packsFolder, readResult, tablesFile, writeResult } from './stageOutput.js';
import { openTableWriter } from './tableWriter.js';

const { file, sources, needed, starter, output } = JSON.parse(process.argv[2]);
const tables = openTableWriter(tablesFile(output));
const packs = [];

/** Writes a downloadable SQLite file, and beside it the size and checksum that `head` returns. */
async function writePack(id, fill) {
  const folder = packsFolder(output);
  mkdirSync(folder, { recursive: true });
  const draft = path.join(folder, id);
  const writer = openTableWriter(draft);
  await fill(writer);
  writer.close();
  const bytes = readFileSync(draft);
  const sha256 = hash('sha256', bytes);
  const name = `${id}-${sha256.slice(0, 12)}.pack`;
  const head = { sizeBytes: bytes.length, sha256 };
  renameSync(draft, path.join(folder, name));
  writeFileSync(path.join(folder, `${name}.json`), JSON.stringify(head));
  packs.push({ id, remote_path: name, size_bytes: bytes.length, sha256 });
}

const stage = await importFile(file);
const withoutSources = stage.runStarter ?? (sources.length > 0 ? () => null : stage.run);
const result = await (starter ? withoutSources : stage.run)({
  source: (id, ...parts) => path.join(sourceFolder(id), ...parts),
  resultOf: (name) => readResult(needed[name]),
  tables,
  writePack,
});
tables.create(PACK_SCHEMA);
tables.insert('pack', packs);
tables.close();
writeResult(output, result ?? null);

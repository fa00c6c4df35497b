// Joins the stages' tables into the bundled database, and gathers their packs.
import {
  cpSync,
  existsSync,
  mkdirSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { CONTENT_DATABASE, CONTENT_MANIFEST, PACKS_DIR } from '../../paths.js';
import { packsFolder, tablesFile } from './stageOutput.js';

function copyTables(database, file, created) {
  database.prepare('ATTACH ? AS part').run(file);
  const objects = database
    .prepare('SELECT type, name, sql FROM part.sqlite_schema WHERE sql IS NOT NULL ORDER BY rowid')
    .all();
  for (const { name, sql } of objects) {
    if (!created.has(name)) database.exec(sql);
    created.add(name);
  }
  for (const { type, name } of objects) {
    if (type === 'table') database.exec(`INSERT INTO main.${name} SELECT * FROM part.${name}`);
  }
  database.exec('DETACH part');
}

/** The manifest is removed first and written last: with it, the generated folder is whole. */
export function assemble(stages, { version, starter }) {
  const draft = `${CONTENT_DATABASE}.draft`;
  for (const stale of [CONTENT_MANIFEST, draft, PACKS_DIR]) {
    rmSync(stale, { recursive: true, force: true });
  }
  mkdirSync(PACKS_DIR, { recursive: true });

  const database = new DatabaseSync(draft);
  database.exec('PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF');
  const created = new Set();
  for (const { folder } of stages) {
    copyTables(database, tablesFile(folder), created);
    const packs = packsFolder(folder);
    if (existsSync(packs)) cpSync(packs, PACKS_DIR, { recursive: true });
  }
  // Written last, so that it lies at the end of the file: a copy that has it is complete.
  database.exec('CREATE TABLE content_version (version TEXT NOT NULL)');
  database.prepare('INSERT INTO content_version VALUES (?)').run(version);
  database.close();
  renameSync(draft, CONTENT_DATABASE);

  const manifest = { version, starter, sizeBytes: statSync(CONTENT_DATABASE).size };
  writeFileSync(CONTENT_MANIFEST, JSON.stringify(manifest));
  return manifest;
}

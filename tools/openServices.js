import { existsSync } from 'node:fs';
import path from 'node:path';
import { dictionaryById } from '../services/dictionaries.js';
import { readCatalogue } from '../services/downloads/catalogue.js';
import { createVolumes } from '../services/downloads/volumes.js';
import { createServices } from '../services/index.js';
import { openNodeDatabase } from '../storage/nodeDatabase.js';
import { CONTENT_DATABASE, PACKS_DIR } from './paths.js';

/** Answers as if the packs were installed, through views of their files: nothing is imported. */
async function volumesOver(packs) {
  const database = openNodeDatabase(':memory:');
  for (const { id, remotePath } of packs) {
    await database.run(`ATTACH ? AS ${id}`, [path.join(PACKS_DIR, remotePath)]);
  }
  for (const name of ['article', 'gloss']) {
    const holders = await database.all('SELECT schema FROM pragma_table_list(?)', [name]);
    const parts = holders.map(
      ({ schema }) => `SELECT '${schema}' AS pack_id, * FROM ${schema}.${name}`,
    );
    if (parts.length > 0)
      await database.exec(`CREATE TEMP VIEW ${name} AS ${parts.join(' UNION ALL ')}`);
  }
  const isInstalled = (id) => packs.some((pack) => pack.id === id);
  return createVolumes({ read: database.all, isInstalled });
}

/** The app's services on the built content, under Node. */
export async function openServices({ allVolumes = false } = {}) {
  if (!existsSync(CONTENT_DATABASE)) throw new Error('No content yet: run "npm run content".');
  const content = openNodeDatabase(CONTENT_DATABASE, { readOnly: true });
  const packs = allVolumes ? await readCatalogue(content) : [];
  const volumes = await volumesOver(packs.filter(({ id }) => dictionaryById(id)));
  return { content, volumes, ...createServices({ content, volumes }) };
}

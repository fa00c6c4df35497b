import { existsSync } from 'node:fs';
import { BASE_DICTIONARY } from '../services/dictionaries.js';
import { createServices } from '../services/index.js';
import { openNodeDatabase } from '../storage/nodeDatabase.js';
import { CONTENT_DATABASE } from './paths.js';

/** The app's services on the built content, under Node. */
export async function openServices() {
  if (!existsSync(CONTENT_DATABASE)) throw new Error('No content yet: run "npm run content".');
  const content = openNodeDatabase(CONTENT_DATABASE, { readOnly: true });
  const volumes = {
    installedIds: () => [BASE_DICTIONARY.id],
    articlesFor: async () => [],
    russianGlosses: async () => new Map(),
  };
  return { content, volumes, ...createServices({ content, volumes }) };
}

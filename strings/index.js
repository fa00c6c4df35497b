// The one table of interface text. Each file holds an area's English and Russian side by side.
import analyzer from './analyzer.js';
import basics from './basics.js';
import common from './common.js';
import { deviceLanguage } from './deviceLanguage';
import downloads from './downloads.js';
import entry from './entry.js';
import grammar from './grammar.js';
import more from './more.js';
import search from './search.js';
import texts from './texts.js';

const AREAS = { analyzer, basics, common, downloads, entry, grammar, more, search, texts };

export const language = deviceLanguage === 'ru' ? 'ru' : 'en';

export const strings = Object.fromEntries(
  Object.entries(AREAS).map(([name, area]) => [name, area[language]]),
);

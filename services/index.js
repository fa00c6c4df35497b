import { createAnalyzer } from './analyzer.js';
import { createEntries } from './entries.js';
import { createForms } from './forms.js';
import { createHeadwords } from './headwords.js';
import { createSchemes } from './schemes.js';
import { createSearch } from './search.js';
import { createTexts } from './texts.js';

/**
 * Wires the services that read content, for the app, the query command and the tests alike.
 * `content` is the bundled database; `volumes` answers for the downloaded dictionaries.
 */
export function createServices({ content, volumes }) {
  const headwords = createHeadwords({ content, volumes });
  const entries = createEntries({ content, volumes, headwords });
  const schemes = createSchemes({ content });
  const forms = createForms({ content, headwords });
  const analyzer = createAnalyzer({ forms, headwords });
  const search = createSearch({ content, volumes, headwords, forms, analyzer });
  const texts = createTexts({ content, headwords, analyzer });
  return { headwords, entries, schemes, forms, analyzer, search, texts };
}

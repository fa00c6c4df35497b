// Reads a page of the HTML edition into records. A paragraph is plain text in which Sanskrit stands
// in ⟦ ⟧ and the edition's own gender labels in { }; a citation follows the word "Lit.".
import { Parser } from 'htmlparser2';
import { devanagariToKey } from '../../../sanskrit/transliterate.js';

const HEADING = /^ ?⟦[^⟧]*⟧ ?⟦([^⟧]*)⟧(\d*)(?:and\b)? ?/;
const FEMININE_LINK = /q=[^&]*?(ikaa|ii|aa|uu)&g=Fem/;
const FEMININE_ENDINGS = { ikaa: 'ikA', ii: 'I', aa: 'A', uu: 'U' };

const tidy = (raw) =>
  raw
    .replace(/\[\s*\{(\d+)\}\s*\]/g, '$1')
    .replace(/\[\s*([^[\]]*?)\s*\]/g, (_, sanskrit) => `⟦${sanskrit.replaceAll('í ', 'í')}⟧`)
    .replace(/\s+/g, ' ')
    .replace(/\{([mfn])\.\}(?: \{([mfn])\.\})?(?: \{([mfn])\.\})?/g, '{$1$2$3.}')
    .replace('{;}', ';')
    .replace(/⟧ - ⟦(?=[^⟧]{1,3}⟧)/g, '-')
    .replace(/⟧ °(?!⟦| ⟦)/g, '°⟧')
    .trim();

function paragraphsOf(html) {
  const paragraphs = [];
  let paragraph = null;
  let within = null;
  const parser = new Parser({
    onopentag(name, { class: className, href }) {
      if (name === 'p') paragraphs.push((paragraph = { devanagari: '', text: '' }));
      if (!paragraph || !['Deva', 'Red', 'scan'].includes(className)) return;
      within = className;
      paragraph.feminineEnding ??= FEMININE_ENDINGS[href?.match(FEMININE_LINK)?.[1]];
    },
    ontext(text) {
      if (!paragraph || within === 'scan') return;
      if (within === 'Deva') paragraph.devanagari += text;
      else paragraph.text += within === 'Red' ? `{${text}}` : text;
    },
    onclosetag(name) {
      within = null;
      if (name === 'p') paragraph = null;
    },
  });
  // A stray </i> would close the paragraph's open elements early, and italics say nothing here.
  parser.end(html.replace(/<\/?i>/g, ''));
  return paragraphs.filter(({ text }) => text.trim());
}

/** Records as { key, printed, homonym, feminineEnding, paragraphs }; `printed` has accents and hyphens. */
export function readPage(html) {
  const records = [];
  for (const { devanagari, text, feminineEnding } of paragraphsOf(html)) {
    const paragraph = tidy(text).replace(/ ?\( ?\)/g, '');
    if (!devanagari) {
      records.at(-1).paragraphs.push(paragraph);
      continue;
    }
    const [heading, printed, homonym] = paragraph.match(HEADING);
    const key = devanagariToKey(devanagari.trim());
    const paragraphs = [paragraph.slice(heading.length)];
    records.push({ key, printed, homonym, feminineEnding, paragraphs });
  }
  return records;
}

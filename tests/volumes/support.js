import { senseText } from '../../services/articleFormat.js';
import { createApteParser } from '../../tools/content/volumes/apte.js';
import { createBoehtlingkRothParser } from '../../tools/content/volumes/boehtlingkRoth.js';
import { createCitationReader } from '../../tools/content/volumes/boehtlingkRothCitations.js';
import { unpackSense } from '../../tools/content/volumes/entryWriter.js';
import { createFrisParser, frisArticles } from '../../tools/content/volumes/fris.js';
import { createMacdonellParser } from '../../tools/content/volumes/macdonell.js';
import { readTeiEntries } from '../../tools/content/volumes/tei.js';

export const linesOf = ({ senses }) => senses.map((sense) => senseText(unpackSense(sense)));

export const spansOf = ({ senses }, type) =>
  senses.flatMap(unpackSense).filter((span) => span.type === type);

export const apte = (key, body) => createApteParser(['Ms.', 'R.'])({ key, homonym: '', body });

export const macdonell = (text) =>
  createMacdonellParser(['m.', 'n.', 'a.', 'pp.', 'in.', 'id.', 'N.'], 'flesh')(text);

export function boehtlingkRoth(key, sense) {
  const works = ['MBH.', 'YĀJÑ.', 'JONES', 'DHĀTUP.'].map((name) => ['', name]);
  const parse = createBoehtlingkRothParser(['Vgl.', 'adv.'], createCitationReader(works));
  const xml = `<entry><form><orth>${key}</orth></form><sense>${sense}</sense></entry>`;
  const records = [];
  readTeiEntries(xml, (entry) => records.push(parse(entry)));
  return records[0];
}

/** Each record is [key, heading, Russian]. */
export function fris(...records) {
  const sources = records.map(([key, heading, russian]) => ({
    key,
    body: `${heading}\n<div n="1"/>1 <lang n="czech">syn</lang>\n<div n="1"/>2 <lang n="russian">${russian}</lang>`,
  }));
  return frisArticles(sources).map(createFrisParser(['m.', 'pp.', 'v.']))[0];
}

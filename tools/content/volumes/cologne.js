const RECORD = /^<L>.*?<k1>(.*?)<k2>.*?(?:<h>(.*))?\n([^]*?)^<LEND>/gm;

/** The records of a file in Cologne markup, which writes the Vedic ḻ as a bar. */
export const cologneRecords = (text) =>
  Array.from(text.replaceAll('\r', '').matchAll(RECORD), ([, key, homonym = '', body]) => ({
    key: key.replace(/[,.].*/, '').replaceAll('|', 'L'),
    homonym,
    body,
  }));

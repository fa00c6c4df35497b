import { iastToKey } from '../../sanskrit/transliterate.js';
import { readDeclension } from '../../tools/content/schemes/readEndings.js';

export const declension = readDeclension();

/** The stems of 'su-dhī m' or 'sundara f adj sundarī': word, gender, part of speech, feminine. */
export function stemsOf(description) {
  const [word, gender, pos = 'noun', feminine] = description.split(' ');
  const members = iastToKey(word).split('-');
  const headword = { key: members.join(''), pos, genders: [gender], members };
  return declension
    .stemsOf({ ...headword, feminine: feminine && iastToKey(feminine) })
    .filter(({ paradigm }) => declension.paradigms[paradigm].gender === gender);
}

export function tableOf(description) {
  const [{ stem, paradigm }] = stemsOf(description);
  return declension.decline(stem, paradigm);
}

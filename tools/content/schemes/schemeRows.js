// Joins each scheme's notes (content/schemes/notes) to its model word and to the dictionary.
import { GENDERS } from '../../../sanskrit/features.js';
import { iastToKey } from '../../../sanskrit/transliterate.js';
import { readSchemeFiles } from './readEndings.js';

const WORD_CLASSES = ['pronoun', 'numeral'];

export function schemeRows(models, headwords, { stemsOf, paradigms }) {
  const notes = new Map(readSchemeFiles('notes'));
  const byKey = Map.groupBy(headwords, ({ key }) => key);
  const genderOf = ({ paradigm }) => paradigms[paradigm].gender;

  /** An example is written 'su-dhī:m': members apart, and its gender if not the model's. */
  function exampleOf(written, { id, genders }, pos) {
    const [word, gender = genders[0]] = written.split(':');
    const members = iastToKey(word).split('-');
    const key = members.join('');
    const follows = (stem) =>
      paradigms[stem.paradigm].schemeId === id && [gender, 'none'].includes(genderOf(stem));
    const stem = stemsOf({ key, pos, genders: GENDERS, members }).find(follows);
    if (!stem) throw new Error(`${written} does not follow scheme ${id}.`);
    const [headword] = (byKey.get(key) ?? [])
      .filter((candidate) => stemsOf(candidate).some(follows))
      .sort((first, second) => second.count - first.count);
    return { key, ...stem, headwordId: headword?.id ?? null };
  }

  return models.map((model) => {
    const { group, ending = '', title, meaning, examples, en, ru } = notes.get(model.key);
    const isWordClass = WORD_CLASSES.includes(group);
    const pos = isWordClass ? group : 'noun';
    // Asked for together, since a feminine's stem depends on there being a masculine: bhagavatī.
    const found = stemsOf({ key: model.key, pos, genders: model.genders });
    const stems = model.genders.flatMap((gender) =>
      found.filter((stem) => genderOf(stem) === gender),
    );
    return {
      id: model.id,
      key: model.key,
      stem_group: isWordClass ? group : iastToKey(group),
      stem_ending: iastToKey(ending),
      stems: JSON.stringify(stems),
      examples: JSON.stringify(examples.split(' ').map((word) => exampleOf(word, model, pos))),
      title: title[0],
      title_ru: title[1],
      meaning: meaning[0],
      meaning_ru: meaning[1],
      notes: en,
      notes_ru: ru,
    };
  });
}

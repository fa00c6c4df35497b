// The wording of places in the texts.
import { language, strings } from './index.js';

/** One of { en, ru }: the interface's language, or else the one that there is. */
export const localised = (wording) => wording[language] ?? wording.ru ?? wording.en;

/** 'Chapter 2' or 'Sarga 29'. */
export const sectionName = ({ book, number }) =>
  book ? strings.texts.sarga(number) : strings.texts.chapter(number);

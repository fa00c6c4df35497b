import { russianPlural } from './numbers.js';

export default {
  en: {
    field: 'Search the dictionary',
    placeholder: 'धर्म, kṛṣṇa, yoga',
    start: 'Start typing a word',
    startHint: 'Devanagari, IAST, plain Latin or Cyrillic, in any form of the word.',
    recent: 'Recent searches',
    closeMatches: 'Showing close matches',
    nothing: 'No such word',
    nothingHint: 'Check the spelling, or type just the beginning of the word.',
    notDownloaded: (count) =>
      `Found in ${count} ${count === 1 ? 'dictionary' : 'dictionaries'} not downloaded`,
    analyze: 'Open in the Analyzer',
    formOf: (form, grammar, lemma) => `${form}: ${grammar} of ${lemma}`,
  },
  ru: {
    field: 'Поиск в словаре',
    placeholder: 'धर्म, kṛṣṇa, йога',
    start: 'Начните вводить слово',
    startHint: 'Деванагари, IAST, простая латиница или кириллица, слово в любой форме.',
    recent: 'Недавние запросы',
    closeMatches: 'Показаны похожие слова',
    nothing: 'Такого слова нет',
    nothingHint: 'Проверьте написание или введите только начало слова.',
    notDownloaded: (count) =>
      `Найдено в ${count} ${russianPlural(count, 'нескачанном словаре', 'нескачанных словарях', 'нескачанных словарях')}`,
    analyze: 'Открыть в анализаторе',
    formOf: (form, grammar, lemma) => `${form}: ${grammar} от ${lemma}`,
  },
};

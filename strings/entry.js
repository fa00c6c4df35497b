import { groupDigits, russianPlural } from './numbers.js';

const english = (number) => groupDigits(number, ',');
const russian = (number) => groupDigits(number, '\u00a0');

export default {
  en: {
    star: 'Add to favourites',
    unstar: 'Remove from favourites',
    declension: 'Declension',
    unavailable: 'Entry unavailable – download volume',
    noArticle: 'None of the dictionaries has an article on this word',
    russian: 'In Russian',
    abridged: 'abridged',
    unfold: 'Show all forms',
    noExplanation: 'The dictionary’s own list does not explain this abbreviation.',
    noTarget: 'That word has no entry of its own.',
    usage: {
      count: (count, rank) =>
        `${english(count)} ${count === 1 ? 'use' : 'uses'} · rank ${english(rank)}`,
      band: (limit) => `Among the ${english(limit)} commonest words`,
      rare: 'A rare word',
      notAttested: 'Not attested in the corpus',
      details: 'Forms and texts',
      shares: 'How its uses divide',
      forms: 'Commonest forms',
      texts: 'Most at home in, per million words',
      number: english,
      verbClass: (classes) => `class ${classes.join(', ')}`,
      source: 'Counted in the Digital Corpus of Sanskrit.',
    },
  },
  ru: {
    star: 'Добавить в избранное',
    unstar: 'Убрать из избранного',
    declension: 'Склонение',
    unavailable: 'Статья недоступна – скачайте словарь',
    noArticle: 'Ни в одном из словарей нет статьи об этом слове',
    russian: 'По-русски',
    abridged: 'сокращённо',
    unfold: 'Показать все формы',
    noExplanation: 'В списке сокращений словаря оно не раскрыто.',
    noTarget: 'У этого слова нет отдельной статьи.',
    usage: {
      count: (count, rank) =>
        `${russian(count)} ${russianPlural(count, 'употребление', 'употребления', 'употреблений')} · ${russian(rank)}-е место`,
      band: (limit) => `Среди ${russian(limit)} самых частых слов`,
      rare: 'Редкое слово',
      notAttested: 'В корпусе не встречается',
      details: 'Формы и тексты',
      shares: 'Как делятся употребления',
      forms: 'Самые частые формы',
      texts: 'Где встречается чаще всего, на миллион слов',
      number: russian,
      verbClass: (classes) => `класс ${classes.join(', ')}`,
      source: 'По данным Digital Corpus of Sanskrit.',
    },
  },
};

// The texts of About are Markdown.
const paragraphs = (...texts) => texts.join('\n\n');

const LICENCE_ADDRESS = 'creativecommons.org/licenses/by-nc-sa/3.0';

export default {
  en: {
    installedCount: (count, total) => `${count} of ${total}`,
    outdatedVolumes: 'Some need downloading again',
    favourites: {
      none: 'No favourites yet',
      noneHint: 'Tap the star in an entry to keep it here.',
      dropped: 'No longer a headword. Search for it to find its present spelling.',
      remove: (word) => `Remove ${word} from favourites`,
    },
    settings: {
      script: 'Display script',
      fontSize: 'Font size',
      smaller: 'Smaller text',
      larger: 'Larger text',
      clearHistory: 'Clear search history',
      clearHistoryHint: 'Your recent searches will be removed. Favourites stay.',
      historyCleared: 'Search history cleared',
    },
    about: {
      summary: 'An offline Sanskrit dictionary, word analyzer and reader.',
      sources: 'Sources',
      sections: [
        {
          title: 'Privacy',
          text: paragraphs(
            'The app collects no data. It has no account, analytics or advertising. Search and analysis run on your device, and your favourites, bookmarks and history are stored there.',
            'Its only requests are the downloads that you start; their server sees your network address and the file asked for. On Android, cloud backup is off. On iOS, your own device backup includes your records.',
          ),
        },
        {
          title: 'Terms of use',
          text: paragraphs(
            `The digital editions of the dictionaries are **non-commercial and share-alike** (CC BY-NC-SA 3.0, ${LICENCE_ADDRESS}). You may copy and adapt them if you give the credits below, make no commercial use of them, and share the result on the same terms.`,
            'For this app they were converted to one format and joined to common headwords. The same terms apply to the result.',
          ),
        },
        {
          title: 'Machine translation',
          text: paragraphs(
            'The Russian of Monier-Williams entries, of Śrīdhara’s commentary, and of the Ramayana with its notes and names is **machine translation**, and can be wrong. The notes on declension, the captions and the placing of the pictures were also made by a language model.',
            'Friš’s Russian, the Gita by Kamenskaya and Manziarly, and Dutt’s English Ramayana are their authors’ own work.',
          ),
        },
        {
          title: 'Fonts',
          text: 'Montserrat, by the Montserrat Project Authors, and Noto Sans Devanagari, by the Noto Project Authors: SIL Open Font License 1.1. Ionicons, by Ionic: MIT License.',
        },
      ],
    },
  },
  ru: {
    installedCount: (count, total) => `${count} из ${total}`,
    outdatedVolumes: 'Некоторые нужно скачать заново',
    favourites: {
      none: 'В избранном пока пусто',
      noneHint: 'Нажмите на звёздочку в статье, и слово появится здесь.',
      dropped: 'Такого заголовка больше нет. Найдите слово через поиск.',
      remove: (word) => `Убрать ${word} из избранного`,
    },
    settings: {
      script: 'Письмо',
      fontSize: 'Шрифт',
      smaller: 'Уменьшить шрифт',
      larger: 'Увеличить шрифт',
      clearHistory: 'Очистить историю поиска',
      clearHistoryHint: 'Недавние запросы будут удалены. Избранное останется.',
      historyCleared: 'История поиска очищена',
    },
    about: {
      summary: 'Санскритский словарь, анализатор слов и тексты. Работает без интернета.',
      sources: 'Источники',
      sections: [
        {
          title: 'Ваши данные',
          text: paragraphs(
            'Приложение не собирает данных. В нём нет учётной записи, аналитики и рекламы. Поиск и анализ выполняются на устройстве; там же хранятся избранное, закладки и история.',
            'В сеть оно обращается только за тем, что вы сами скачиваете; сервер видит ваш сетевой адрес и запрошенный файл. На Android облачное копирование отключено. На iOS ваши записи входят в резервную копию устройства.',
          ),
        },
        {
          title: 'Условия',
          text: paragraphs(
            `Электронные издания словарей распространяются **некоммерчески и с сохранением условий** (CC BY-NC-SA 3.0, ${LICENCE_ADDRESS}). Их можно копировать и перерабатывать, если указывать авторов, названных ниже, не использовать в коммерческих целях и распространять результат на тех же условиях.`,
            'Для приложения они переведены в единый формат и привязаны к общим заглавным словам. На результат распространяются те же условия.',
          ),
        },
        {
          title: 'Машинный перевод',
          text: paragraphs(
            'Русский текст статей Монье-Вильямса, комментария Шридхары и «Рамаяны» с примечаниями и именами — **машинный перевод**, в нём возможны ошибки. Пояснения к склонению, подписи и размещение иллюстраций тоже выполнены языковой моделью.',
            'Русский текст словаря Фриша, «Гита» Каменской и Манциарли и английская «Рамаяна» Датта — работа их авторов.',
          ),
        },
        {
          title: 'Шрифты',
          text: 'Montserrat (The Montserrat Project Authors) и Noto Sans Devanagari (The Noto Project Authors): SIL Open Font License 1.1. Ionicons (Ionic): лицензия MIT.',
        },
      ],
    },
  },
};

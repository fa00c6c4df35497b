rājan:
  group: an
  ending: an
  title: [Masculine stems in -an, Мужской род на -an]
  meaning: [king, царь]
  examples: mūrdhan mahiman takṣan sīman:f pūṣan
  en: |
    The stem has three shapes. The **strong** *rājān* serves the nominative, and the accusative singular and dual. The **middle** *rāja* stands before consonants and in compounds: *rājabhiḥ*, *rājaputra*. The **weak** stem, before the other vowel endings, drops the *a*; after *j* the *n* then becomes *ñ*: *rājñā*, *rājñaḥ*.

    The nominative singular loses its *n* (*rājā*), and the vocative keeps it (*rājan*). The feminine is made from the weak stem: *rājñī*. *Pūṣan* and *Aryaman* lengthen the vowel only in the nominative singular.
  ru: |
    У основы три вида. **Сильная** *rājān* служит для именительного падежа и для винительного единственного и двойственного числа. **Средняя** *rāja* стоит перед согласными и в сложных словах: *rājabhiḥ*, *rājaputra*. **Слабая**, перед остальными гласными окончаниями, теряет *a*, и после *j* звук *n* переходит в *ñ*: *rājñā*, *rājñaḥ*.

    В именительном единственного *n* отпадает (*rājā*), в звательном сохраняется (*rājan*). Женский род образуется от слабой основы: *rājñī*. Имена *Pūṣan* и *Aryaman* удлиняют гласный только в именительном единственного.

ātman:
  group: an
  ending: an
  title:
    [Masculines in -man and -van after a consonant, Мужской род на -man и -van после согласного]
  meaning: [self, 'душа, я']
  examples: brahman adhvan aśman yajvan mahātman
  en: |
    These decline like *rājan*, but when a consonant precedes *-man* or *-van* the weak stem keeps its *a*, which saves a cluster of three consonants: *ātmanā*, *ātmanaḥ*, *ātmani*.

    Only the length of a vowel then tells the nominative plural *ātmānaḥ* from the accusative *ātmanaḥ*. In the singular, *ātman* also serves as the reflexive pronoun for all persons and genders.
  ru: |
    Склоняются как *rājan*, но если перед *-man* или *-van* стоит согласный, слабая основа сохраняет *a*, избегая стечения трёх согласных: *ātmanā*, *ātmanaḥ*, *ātmani*.

    Именительный множественного *ātmānaḥ* отличается тогда от винительного *ātmanaḥ* только долготой гласного. В единственном числе *ātman* служит также возвратным местоимением для всех лиц и родов.

nāman:
  group: an
  ending: an
  title: [Neuter stems in -an, Средний род на -an]
  meaning: [name, имя]
  examples: dhāman sāman preman vyoman loman
  en: |
    The nominative and accusative singular drop the *n*: *nāma*. In neuters the strong stem appears only in the plural: *nāmāni*.

    The other cases are those of *rājan*: the *a* drops before a vowel (*nāmnā*, *nāmnaḥ*) and the *n* before a consonant (*nāmabhiḥ*). The locative singular and the dual may keep the *a*: *nāmni* or *nāmani*, *nāmnī* or *nāmanī*.
  ru: |
    В именительном и винительном единственного числа *n* отпадает: *nāma*. Сильная основа у среднего рода появляется только во множественном числе: *nāmāni*.

    Остальные падежи — как у *rājan*: перед гласным выпадает *a* (*nāmnā*, *nāmnaḥ*), перед согласным — *n* (*nāmabhiḥ*). В местном единственного и в двойственном числе *a* может сохраняться: *nāmni* или *nāmani*, *nāmnī* или *nāmanī*.

karman:
  group: an
  ending: an
  title: [Neuters in -man and -van after a consonant, Средний род на -man и -van после согласного]
  meaning: [action, действие]
  examples: brahman janman carman parvan bhasman
  en: |
    The neuter counterpart of *ātman*: the weak stem keeps its *a*, as in *janmanā*, *janmani*. After the *r* of *karman* the *n* becomes *ṇ*: *karmaṇā*, *karmāṇi*.

    Tell the locative singular *karmaṇi* from the dual *karmaṇī* and the plural *karmāṇi*. Neuter *brahma* "the Absolute" and masculine *brahmā* "the god Brahmā" differ only in the nominative, accusative and vocative.
  ru: |
    Соответствует мужскому *ātman*: слабая основа сохраняет *a*, как в *janmanā*, *janmani*. После *r* в слове *karman* звук *n* переходит в *ṇ*: *karmaṇā*, *karmāṇi*.

    Различайте местный падеж *karmaṇi*, двойственное число *karmaṇī* и множественное *karmāṇi*. Средний род *brahma* «Абсолют» и мужской *brahmā* «бог Брахма» расходятся только в именительном, винительном и звательном падежах.

śvan:
  group: an
  ending: an
  title: ['The nouns śvan, yuvan and maghavan', 'Слова śvan, yuvan и maghavan']
  meaning: [dog, собака]
  examples: śvan yuvan maghavan
  en: |
    The strong and middle forms are those of *rājan*: *śvā*, *śvānam*, *śvabhiḥ*. In the weak stem *va* contracts to *u*: *śunā*, *śunaḥ*.

    That *u* merges with a vowel before it, so *yuvan* "young" gives *yūnā*, and *maghavan* "Indra" gives *maghonā*. The feminines are *śunī*, *yuvati* and *maghonī*.
  ru: |
    Сильные и средние формы — как у *rājan*: *śvā*, *śvānam*, *śvabhiḥ*. В слабой основе *va* стягивается в *u*: *śunā*, *śunaḥ*.

    Это *u* сливается с предшествующим гласным, поэтому от *yuvan* «юный» получается *yūnā*, а от *maghavan* «Индра» — *maghonā*. Формы женского рода: *śunī*, *yuvati*, *maghonī*.

vṛtrahan:
  group: an
  ending: an
  title: [Compounds in -han, Сложные слова на -han]
  meaning: [slayer of Vṛtra, убийца Вритры]
  examples: brahmahan śatruhan vīrahan
  en: |
    The root *han* "slaying" lengthens its vowel only in the nominative singular: *vṛtrahā*, but *vṛtrahaṇam*, *vṛtrahaṇau*.

    In the weak stem the *a* drops and *h* goes back to *gh*: *vṛtraghnā*, *vṛtraghnaḥ*. An *r* in the first member turns the *n* of *han* into *ṇ*, but never that of *ghn*. The feminine is *vṛtraghnī*.
  ru: |
    Корень *han* «убивающий» удлиняет гласный только в именительном единственного: *vṛtrahā*, но *vṛtrahaṇam*, *vṛtrahaṇau*.

    В слабой основе *a* выпадает, а *h* возвращается к *gh*: *vṛtraghnā*, *vṛtraghnaḥ*. Звук *r* в первом члене превращает *n* в *ṇ* в основе *han*, но не в основе *ghn*. Женский род — *vṛtraghnī*.

ahan:
  group: an
  ending: an
  title: [The irregular noun ahan, Неправильное существительное ahan]
  meaning: [day, день]
  examples: ahan
  en: |
    Before vowels this is a neuter like *nāman*: *ahnā*, *ahani*, *ahāni*. Before consonants it uses the stem *ahas*, like *manas*: *ahobhiḥ*, *ahaḥsu*.

    The nominative *ahaḥ* stands for *ahar*, whose *r* comes back before a voiced sound: *ahar ahaḥ* "day by day", *aharniśam* "day and night". Before *r* it gives *o*: *ahorātra*.
  ru: |
    Перед гласными это слово среднего рода типа *nāman*: *ahnā*, *ahani*, *ahāni*. Перед согласными выступает основа *ahas*, как у *manas*: *ahobhiḥ*, *ahaḥsu*.

    Именительный *ahaḥ* восходит к *ahar*, и перед звонким звуком *r* возвращается: *ahar ahaḥ* «день за днём», *aharniśam* «днём и ночью». Перед *r* получается *o*: *ahorātra*.

pathin:
  group: in
  ending: in
  title: [The irregular noun pathin, Неправильное существительное pathin]
  meaning: [path, путь]
  examples: pathin mathin ṛbhukṣin
  en: |
    The dictionary's stem *pathin* appears in none of the forms. The strong cases use *panthān*, with the nominative *panthāḥ*. Before consonants the stem is *pathi* (*pathibhiḥ*), and before other vowels *path* (*pathā*, *pathi*).

    At the end of a compound the word usually becomes *-patha* and follows *deva*. *Mathin* "churning stick" and *ṛbhukṣin* "Indra" decline alike.
  ru: |
    Словарная основа *pathin* не встречается ни в одной из форм. В сильных падежах выступает *panthān*, с именительным *panthāḥ*. Перед согласными основа — *pathi* (*pathibhiḥ*), перед остальными гласными — *path* (*pathā*, *pathi*).

    В конце сложного слова оно обычно принимает вид *-patha* и следует *deva*. Сходно склоняются *mathin* «мутовка» и *ṛbhukṣin* «Индра».

yogin:
  group: in
  ending: in
  title: [Stems in -in, Основы на -in]
  meaning: [yogi, йогин]
  examples: dehin hastin svāmin tapasvin mantrin
  en: |
    The suffixes *-in*, *-vin* and *-min* mean "having". The stem keeps its *n* before vowels, and loses it before consonants and in compounds: *yoginā*, *yogibhiḥ*, *yogirāja*.

    The vowel is long in just two places: the masculine nominative singular *yogī*, which looks like a feminine but is not, and the neuter plural *yogīni*. The feminine *yoginī* follows *nadī*.
  ru: |
    Суффиксы *-in*, *-vin* и *-min* означают «обладающий». Основа сохраняет *n* перед гласными и теряет его перед согласными и в сложных словах: *yoginā*, *yogibhiḥ*, *yogirāja*.

    Гласный долог лишь в двух местах: в именительном единственного мужского рода *yogī*, который только похож на женский, и во множественном числе среднего рода *yogīni*. Женский род *yoginī* склоняется как *nadī*.

bhagavat:
  group: at
  ending: at
  title: [Stems in -vat and -mat, Основы на -vat и -mat]
  meaning: [blessed, благой]
  examples: dhīmat balavat śrīmat tāvat bhavat
  en: |
    The strong cases have *-ant* (*bhagavantam*), and the weak ones *-at* (*bhagavatā*, *bhagavadbhiḥ*). The nominative singular ends in *-ān* and the vocative in *-an*. Some dictionaries list these words under *-vant* and *-mant*.

    The same pattern serves past active participles (*kṛtavān* "he did"), *yāvat*, *tāvat* and *kiyat*, and the polite *bhavān* "you", which takes a verb in the third person. The feminine adds *-ī* to the weak stem.
  ru: |
    В сильных падежах стоит *-ant* (*bhagavantam*), в слабых — *-at* (*bhagavatā*, *bhagavadbhiḥ*). Именительный единственного оканчивается на *-ān*, звательный — на *-an*. В некоторых словарях эти слова даны на *-vant* и *-mant*.

    Так же склоняются действительные причастия прошедшего времени (*kṛtavān* «он сделал»), слова *yāvat*, *tāvat*, *kiyat* и вежливое *bhavān* «вы», при котором глагол стоит в третьем лице. Женский род прибавляет *-ī* к слабой основе.

gacchat:
  group: at
  ending: at
  title: [Active participles in -at, Действительные причастия на -at]
  meaning: [going, идущий]
  examples: paśyat sat kurvat bhaviṣyat dadat
  en: |
    Present and future participles decline like *bhagavat*, but the nominative singular has a short vowel: *gacchan*. Before a vowel its *n* doubles: *gacchann api*.

    The feminine and the neuter dual depend on the verb. Classes 1, 4 and 10 and causatives keep the *n* (*gacchantī*). Class 6, futures and roots in *ā* may keep it (*tudantī* or *tudatī*). The other classes drop it (*kurvatī*, *satī*).

    Reduplicated verbs have no *n* even in the masculine: *dadat*, *dadatam*.
  ru: |
    Причастия настоящего и будущего времени склоняются как *bhagavat*, но в именительном единственного гласный краток: *gacchan*. Перед гласным его *n* удваивается: *gacchann api*.

    Женский род и двойственное число среднего зависят от глагола. Классы 1, 4, 10 и каузативы сохраняют *n* (*gacchantī*). Класс 6, будущее время и корни на *ā* могут его сохранять (*tudantī* или *tudatī*). Остальные классы его теряют (*kurvatī*, *satī*).

    У глаголов с удвоением *n* нет даже в мужском роде: *dadat*, *dadatam*.

mahat:
  group: at
  ending: at
  title: [The adjective mahat, Прилагательное mahat]
  meaning: [great, великий]
  examples: mahat sumahat
  en: |
    This word has a long vowel in all its strong cases: *mahān*, *mahāntam*, *mahāntaḥ*, and the neuter plural *mahānti*. The weak cases are those of *bhagavat*, and the feminine is *mahatī*.

    When it describes the next member of a compound, it takes the form *mahā*: *mahārāja*, *mahātman*.
  ru: |
    У этого слова долгий гласный во всех сильных падежах: *mahān*, *mahāntam*, *mahāntaḥ* и во множественном числе среднего рода *mahānti*. Слабые падежи — как у *bhagavat*, женский род — *mahatī*.

    Определяя следующий член сложного слова, оно принимает вид *mahā*: *mahārāja*, *mahātman*.

śreyas:
  group: yas vas añc ṃs
  ending: yas
  title: [Comparatives in -yas, Сравнительная степень на -yas]
  meaning: [better, лучший]
  examples: garīyas balīyas kanīyas bhūyas jyāyas
  en: |
    The strong cases have *-yāṃs*: *śreyāṃsam*, *śreyāṃsaḥ*. At the end of the word only the nasal is left: nominative *śreyān*, vocative *śreyan*. The weak cases and the whole neuter decline like *manas*, and the feminine is *śreyasī*.

    The thing compared stands in the ablative. The other comparative, in *-tara*, follows *deva*.
  ru: |
    В сильных падежах стоит *-yāṃs*: *śreyāṃsam*, *śreyāṃsaḥ*. В конце слова остаётся только носовой: именительный *śreyān*, звательный *śreyan*. Слабые падежи и весь средний род склоняются как *manas*, женский род — *śreyasī*.

    То, с чем сравнивают, стоит в отложительном падеже. Другая сравнительная степень, на *-tara*, следует *deva*.

vidvas:
  group: yas vas añc ṃs
  ending: vas
  title: [Perfect participles in -vas, Причастия перфекта на -vas]
  meaning: ['knowing, wise', 'знающий, мудрый']
  examples: tasthivas cakṛvas jagmivas
  en: |
    The suffix has three very different shapes: strong *-vāṃs* (*vidvāṃsam*, nominative *vidvān*), middle *-vat* before consonants and in compounds (*vidvadbhiḥ*), and weak *-uṣ* before vowels (*viduṣā*).

    A linking *i* drops before *-uṣ*, and *ṛ* becomes *r*: *tasthivān*, *tasthuṣā*; *cakṛvān*, *cakruṣā*. The feminine is made from the weak stem: *viduṣī*.
  ru: |
    У суффикса три очень несхожих вида: сильный *-vāṃs* (*vidvāṃsam*, именительный *vidvān*), средний *-vat* перед согласными и в сложных словах (*vidvadbhiḥ*) и слабый *-uṣ* перед гласными (*viduṣā*).

    Перед *-uṣ* соединительное *i* выпадает, а *ṛ* переходит в *r*: *tasthivān*, *tasthuṣā*; *cakṛvān*, *cakruṣā*. Женский род образуется от слабой основы: *viduṣī*.

pratyañc:
  group: yas vas añc ṃs
  ending: añc
  title: [Adjectives of direction in -añc, Прилагательные направления на -añc]
  meaning: [western, западный]
  examples: prāñc udañc tiryañc samyañc anvañc
  en: |
    The strong stem ends in *-añc*, which leaves *ṅ* at the end of the word: *pratyaṅ*, *pratyañcam*. The middle stem loses the nasal and behaves like *vāc*: *pratyak*, *pratyagbhiḥ*.

    In the weak stem *ya* contracts to *ī* and *va* to *ū*: *pratīcā*, *anūcā*. *Prāñc* has *prācā*, *udañc* has *udīcā*, and *tiryañc* has *tiraścā*. The feminines come from this stem and name the quarters: *prācī* "east", *pratīcī* "west".
  ru: |
    Сильная основа оканчивается на *-añc*, от которого в конце слова остаётся *ṅ*: *pratyaṅ*, *pratyañcam*. Средняя теряет носовой и ведёт себя как *vāc*: *pratyak*, *pratyagbhiḥ*.

    В слабой основе *ya* стягивается в *ī*, а *va* — в *ū*: *pratīcā*, *anūcā*. От *prāñc* получается *prācā*, от *udañc* — *udīcā*, от *tiryañc* — *tiraścā*. От этой основы образуется женский род, дающий названия сторон света: *prācī* «восток», *pratīcī* «запад».

puṃs:
  group: yas vas añc ṃs
  ending: ṃs
  title: [The irregular noun puṃs, Неправильное существительное puṃs]
  meaning: [man, мужчина]
  examples: puṃs
  en: |
    The strong stem is *pumāṃs*, with the nominative *pumān* and the vocative *puman*. The weak stem before vowels is *puṃs*: *puṃsā*, *puṃsām*.

    Before consonants the *s* drops: *pumbhiḥ*, *puṃsu*. Compounds begin from the same short stem: *puṃliṅga* "masculine gender".
  ru: |
    Сильная основа — *pumāṃs*, с именительным *pumān* и звательным *puman*. Слабая основа перед гласными — *puṃs*: *puṃsā*, *puṃsām*.

    Перед согласными *s* выпадает: *pumbhiḥ*, *puṃsu*. С той же краткой основы начинаются сложные слова: *puṃliṅga* «мужской род».

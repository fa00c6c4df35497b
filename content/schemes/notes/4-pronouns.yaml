asmad:
  group: pronoun
  title: [The pronoun of the first person, Местоимение первого лица]
  meaning: ['I, we', 'я, мы']
  examples: asmad
  en: |
    Each number has its own stem: *ma-*, *āva-* and *asma-*. There is no gender and no vocative, and most endings are found only in the personal pronouns.

    The short forms *mā*, *me*, *nau* and *naḥ* are unstressed, and cannot open a sentence or a line of verse. Compounds use *mat* for "my" and *asmat* for "our": *madbhakta* "devoted to me". Dictionaries list the word as *mad* or *asmad*.
  ru: |
    У каждого числа своя основа: *ma-*, *āva-* и *asma-*. Рода и звательного падежа нет, а большинство окончаний встречается только у личных местоимений.

    Краткие формы *mā*, *me*, *nau*, *naḥ* безударны и не могут начинать предложение или стих. В сложных словах «мой» передаётся основой *mat*, «наш» — *asmat*: *madbhakta* «преданный мне». В словарях слово стоит под *mad* или *asmad*.

yuṣmad:
  group: pronoun
  title: [The pronoun of the second person, Местоимение второго лица]
  meaning: [you, 'ты, вы']
  examples: yuṣmad
  en: |
    The stems are *tva-*, *yuva-* and *yuṣma-*, and the endings match those of the first person. Only *tubhyam* and *tava* stand apart.

    The short forms *tvā*, *te*, *vām* and *vaḥ* cannot open a sentence, so a *te* in first place means "they". Compounds use *tvat* and *yuṣmat*: *tvatprasādāt* "by your grace". Respect is shown by *bhavān* with a verb in the third person.
  ru: |
    Основы — *tva-*, *yuva-* и *yuṣma-*, окончания те же, что у первого лица. Особняком стоят только *tubhyam* и *tava*.

    Краткие формы *tvā*, *te*, *vām*, *vaḥ* не могут начинать предложение, поэтому *te* на первом месте значит «они». В сложных словах выступают *tvat* и *yuṣmat*: *tvatprasādāt* «по твоей милости». Почтительность выражают словом *bhavān* с глаголом в третьем лице.

tad:
  group: pronoun
  title: [The demonstrative tad, Указательное местоимение tad]
  meaning: ['that; he, she, it', 'тот; он, она, оно']
  examples: tad etad tyad
  en: |
    This is the model of the pronominal endings. The singular inserts *sm* in the masculine and neuter (*tasmai*, *tasmāt*, *tasmin*) and *sy* in the feminine (*tasyai*, *tasyāḥ*, *tasyām*). The masculine plural is *te*, the genitive plural ends in *-sām*, and the neuter singular in *-t*.

    The stem is *ta-*, except in the nominatives *saḥ* and *sā*. Before any consonant *saḥ* drops its visarga: *sa gacchati*. *Etad* "this" declines alike: *eṣaḥ*, *eṣā*, *etat*.
  ru: |
    Это образец местоименных окончаний. В единственном числе вставляется *sm* в мужском и среднем роде (*tasmai*, *tasmāt*, *tasmin*) и *sy* в женском (*tasyai*, *tasyāḥ*, *tasyām*). Множественное число мужского рода — *te*, родительный множественного оканчивается на *-sām*, единственное число среднего рода — на *-t*.

    Основа — *ta-*, кроме именительных *saḥ* и *sā*. Перед любым согласным *saḥ* теряет висаргу: *sa gacchati*. Так же склоняется *etad* «этот»: *eṣaḥ*, *eṣā*, *etat*.

kim:
  group: pronoun
  title: [The interrogative and relative pronouns, Вопросительное и относительное местоимения]
  meaning: ['who? what?', 'кто? что?']
  examples: kim kaścid yad
  en: |
    The stem is *ka-*, with the endings of *tad*. Only the neuter singular *kim* is irregular. With *cit*, *cana* or *api* after it, any form becomes indefinite: *kaścit* "someone", *kasmiṃścit* "in some", *na kiṃcana* "nothing".

    The relative *yad* "who, which" declines the same way from *ya-*: *yaḥ*, *yā*, *yat*. It is usually answered by a form of *tad* in the main clause.
  ru: |
    Основа — *ka-*, окончания как у *tad*. Неправильна только форма среднего рода *kim*. С частицами *cit*, *cana* или *api* любая форма становится неопределённой: *kaścit* «кто-то», *kasmiṃścit* «в каком-то», *na kiṃcana* «ничто».

    Относительное местоимение *yad* «который» склоняется так же от основы *ya-*: *yaḥ*, *yā*, *yat*. В главном предложении ему обычно отвечает форма местоимения *tad*.

idam:
  group: pronoun
  title: [The demonstrative idam, Указательное местоимение idam]
  meaning: [this, этот]
  examples: idam
  en: |
    The table is pieced together from several stems. The nominatives singular are *ayam*, *idam* and *iyam*. The other nominatives and the accusatives use *ima-*, the instrumental singular and the genitive and locative dual use *ana-*, and the rest is plain *a-* with the pronominal endings: *asmai*, *asya*, *eṣām*.

    The forms in *ena-* are unstressed. They mean "him, her, it", and refer to something already mentioned.
  ru: |
    Таблица составлена из нескольких основ. Именительный единственного — *ayam*, *idam*, *iyam*. Остальные формы именительного и винительный образуются от *ima-*, творительный единственного, родительный и местный двойственного — от *ana-*, всё прочее — от простого *a-* с местоименными окончаниями: *asmai*, *asya*, *eṣām*.

    Формы на *ena-* безударны. Они значат «его, её» и отсылают к уже упомянутому.

adas:
  group: pronoun
  title: [The demonstrative adas, Указательное местоимение adas]
  meaning: [that yonder, вон тот]
  examples: adas
  en: |
    This pronoun points to what is far off, often to the other world. *Asau* is both masculine and feminine, and the neuter is *adaḥ*.

    The other forms take the pronominal endings on *amu-* or *amū-*, with *amī-* in the masculine and neuter plural. After these vowels *s* becomes *ṣ*: *amuṣmai*, *amuṣya*, *amīṣām*. The plural *amī* never merges with a following vowel.
  ru: |
    Это местоимение указывает на далёкое, часто на мир иной. Форма *asau* — и мужского, и женского рода; средний род — *adaḥ*.

    Остальные формы присоединяют местоименные окончания к *amu-* или *amū-*, а во множественном числе мужского и среднего рода — к *amī-*. После этих гласных *s* переходит в *ṣ*: *amuṣmai*, *amuṣya*, *amīṣām*. Форма *amī* не сливается со следующим гласным.

sarva:
  group: pronoun
  title: [Pronominal adjectives, Местоименные прилагательные]
  meaning: [all, весь]
  examples: viśva eka anya itara pūrva para
  en: |
    Some adjectives take the endings of *tad*: *sarvasmai*, *sarvasmin*, *sarve*, *sarveṣām*. *Sarva*, *viśva* and *eka* keep the ordinary neuter in *-am*. *Anya*, *itara*, *katara* and *katama* have the pronoun's *-at*: *anyat*.

    *Pūrva*, *para*, *apara*, *uttara*, *sva* and a few more may use either set in the ablative and locative singular and the nominative plural: *pūrvasmin* or *pūrve*. *Dvitīya* and *tṛtīya* may be pronominal in the singular.
  ru: |
    Некоторые прилагательные принимают окончания *tad*: *sarvasmai*, *sarvasmin*, *sarve*, *sarveṣām*. У *sarva*, *viśva* и *eka* средний род обычный, на *-am*. У *anya*, *itara*, *katara* и *katama* он местоименный, на *-at*: *anyat*.

    Слова *pūrva*, *para*, *apara*, *uttara*, *sva* и ещё несколько допускают оба ряда окончаний в отложительном и местном единственного числа и в именительном множественного: *pūrvasmin* или *pūrve*. Слова *dvitīya* и *tṛtīya* могут склоняться по-местоименному в единственном числе.

dvi:
  group: numeral
  title: [The numeral two, Числительное «два»]
  meaning: [two, два]
  examples: dvi ubha
  en: |
    "Two" has only a dual, made from the stem *dva-* with the endings of *deva*, *phala* and *senā*. The genders differ in one form: masculine *dvau*, neuter and feminine *dve*. *Ubha* "both" declines alike.

    The stem *dvi* appears in compounds: *dvija* "twice-born". A noun in the dual already means two, so the numeral adds emphasis. "One", *eka*, follows *sarva*.
  ru: |
    У числительного «два» есть только двойственное число, от основы *dva-* с окончаниями *deva*, *phala* и *senā*. Роды различаются одной формой: мужской *dvau*, средний и женский *dve*. Так же склоняется *ubha* «оба».

    Основа *dvi* выступает в сложных словах: *dvija* «дваждырождённый». Двойственное число имени уже означает двоих, так что числительное лишь подчёркивает это. «Один», *eka*, следует *sarva*.

tri:
  group: numeral
  title: [The numeral three, Числительное «три»]
  meaning: [three, три]
  examples: tri
  en: |
    The masculine and neuter are the plurals of *agni* and *vāri*, except for the genitive *trayāṇām*. The numeral agrees with its noun in gender and case: *triṣu lokeṣu* "in the three worlds".

    The feminine has a stem of its own, *tisṛ*. Its nominative and accusative are both *tisraḥ*, and the *ṛ* stays short in *tisṛṇām*.
  ru: |
    Мужской и средний род — это множественное число *agni* и *vāri*, кроме родительного *trayāṇām*. Числительное согласуется с существительным в роде и падеже: *triṣu lokeṣu* «в трёх мирах».

    У женского рода особая основа *tisṛ*. Именительный и винительный у неё совпадают (*tisraḥ*), а *ṛ* в форме *tisṛṇām* остаётся кратким.

catur:
  group: numeral
  title: [The numeral four, Числительное «четыре»]
  meaning: [four, четыре]
  examples: catur
  en: |
    The strong stem *catvār* gives the masculine nominative *catvāraḥ* and the neuter *catvāri*. The other forms use *catur*; the genitive takes *-nām*, as vowel stems do: *caturṇām*.

    The feminine stem *catasṛ* declines like *tisṛ*. In compounds the *r* follows sandhi: *caturmukha*, *catuṣpad*.
  ru: |
    От сильной основы *catvār* образуются именительный мужского рода *catvāraḥ* и средний род *catvāri*. Остальные формы — от *catur*; родительный падеж получает *-nām*, как у гласных основ: *caturṇām*.

    Основа женского рода *catasṛ* склоняется как *tisṛ*. В сложных словах *r* подчиняется сандхи: *caturmukha*, *catuṣpad*.

pañcan:
  group: numeral
  title: [The numerals five to nineteen, Числительные от пяти до девятнадцати]
  meaning: [five, пять]
  examples: ṣaṣ saptan aṣṭan daśan dvādaśan kati
  en: |
    From five on, numerals have no gender, and no ending in the nominative and accusative: *pañca*. The other cases take plural endings and agree with the noun.

    *Ṣaṣ* "six" changes like *dviṣ*: *ṣaṭ*, *ṣaḍbhiḥ*, with the genitive *ṣaṇṇām*. *Aṣṭan* "eight" also has the longer forms *aṣṭau* and *aṣṭābhiḥ*. *Kati* "how many" follows the same pattern.

    From twenty on, numerals are singular nouns: *viṃśati* follows *mati*, *triṃśat* follows *marut*, and *śata* follows *phala*.
  ru: |
    Начиная с пяти, числительные не различают рода и не имеют окончания в именительном и винительном падежах: *pañca*. В остальных падежах они получают окончания множественного числа и согласуются с существительным.

    *Ṣaṣ* «шесть» изменяется как *dviṣ*: *ṣaṭ*, *ṣaḍbhiḥ*, родительный — *ṣaṇṇām*. У *aṣṭan* «восемь» есть и долгие формы *aṣṭau*, *aṣṭābhiḥ*. Тому же образцу следует *kati* «сколько».

    Начиная с двадцати, числительные — существительные единственного числа: *viṃśati* склоняется как *mati*, *triṃśat* — как *marut*, *śata* — как *phala*.

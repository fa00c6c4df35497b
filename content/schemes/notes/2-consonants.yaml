marut:
  group: t d dh
  ending: t
  title: [Masculine and feminine stems in -t, Мужской и женский род на -t]
  meaning: [wind, ветер]
  examples: bhūbhṛt indrajit sarit:f vidyut:f triṃśat:f
  en: |
    This scheme shows the standard endings in their plain state; all other consonant stems use the same set. Masculine and feminine are alike.

    The *-s* of the nominative singular is lost, because a word cannot end in two consonants. Before a vowel the stem is unchanged. Before *bh* its *t* is voiced: *marudbhiḥ*.

    One form, *marutaḥ*, serves as ablative and genitive singular and as nominative and accusative plural.
  ru: |
    Эта схема показывает стандартные окончания в чистом виде; тот же набор имеют все прочие согласные основы. Мужской и женский род не различаются.

    Окончание именительного единственного *-s* отпадает, потому что слово не может кончаться двумя согласными. Перед гласным основа не меняется. Перед *bh* её *t* озвончается: *marudbhiḥ*.

    Одна и та же форма *marutaḥ* служит отложительным и родительным падежом единственного числа и именительным и винительным множественного.

jagat:
  group: t d dh
  ending: t
  title: [Neuter stems in -t, Средний род на -t]
  meaning: [world, мир]
  examples: yakṛt śakṛt trivṛt
  en: |
    The nominative, accusative and vocative have no ending in the singular, *-ī* in the dual and *-i* in the plural. The plural also puts a nasal before the last consonant: *jaganti*. The other cases are those of *marut*.

    Neuters in other stops behave the same way, with the nasal of that stop's class. Take care to tell the locative *jagati* from the dual *jagatī*.
  ru: |
    Именительный, винительный и звательный падежи в единственном числе не имеют окончания, в двойственном оканчиваются на *-ī*, во множественном — на *-i*. Во множественном числе перед последним согласным вставляется носовой: *jaganti*. Остальные падежи — как у *marut*.

    Так же ведут себя слова среднего рода на другие смычные, с носовым того же ряда. Не путайте местный падеж *jagati* с двойственным числом *jagatī*.

suhṛd:
  group: t d dh
  ending: d
  title: [Stems in -d, Основы на -d]
  meaning: [friend, друг]
  examples: vedavid āpad:f upaniṣad:f śarad:f hṛd:n pad
  en: |
    The *d* shows before vowels and *bh*. At the end of the word and before *-su* it loses its voice: *suhṛt*, *suhṛtsu*. So a nominative in *-t* may come from a stem in *t*, *d* or *dh*, and only another case tells which.

    *Pad* "foot" lengthens its vowel in the strong cases: *pāt*, *pādam*, but *padā*. Compounds such as *dvipād* "two-footed" do the same.
  ru: |
    Звук *d* виден перед гласными и *bh*. В конце слова и перед *-su* он оглушается: *suhṛt*, *suhṛtsu*. Поэтому именительный падеж на *-t* может принадлежать основе на *t*, *d* или *dh*, и различить их позволяет только другой падеж.

    Слово *pad* «нога» в сильных падежах удлиняет гласный: *pāt*, *pādam*, но *padā*. Так же склоняются сложные слова вроде *dvipād* «двуногий».

samidh:
  group: t d dh
  ending: dh
  title: [Stems in -dh and -bh, Основы на -dh и -bh]
  meaning: [firewood, топливо]
  examples: yudh kṣudh vīrudh budh:m kakubh triṣṭubh
  en: |
    An aspirate survives only before a vowel: *samidham*. Elsewhere it becomes a plain stop, voiceless at the end and before *-su*, voiced before *bh*: *samit*, *samitsu*, *samidbhiḥ*. Labials do likewise: *kakubham*, *kakup*, *kakubbhiḥ*.

    If the syllable begins with *g*, *d* or *b*, the lost aspiration moves back to that sound: *budh* "knowing" gives *budham*, but *bhut* and *bhudbhiḥ*.
  ru: |
    Придыхательный сохраняется только перед гласным: *samidham*. В других положениях он становится простым смычным — глухим в конце слова и перед *-su*, звонким перед *bh*: *samit*, *samitsu*, *samidbhiḥ*. То же происходит с губными: *kakubham*, *kakup*, *kakubbhiḥ*.

    Если слог начинается с *g*, *d* или *b*, утраченное придыхание переходит на этот звук: от *budh* «знающий» — *budham*, но *bhut* и *bhudbhiḥ*.

vāc:
  group: c j
  ending: c
  title: [Stems in -c, Основы на -c]
  meaning: [speech, речь]
  examples: tvac ṛc śuc sruc jalamuc:m
  en: |
    A palatal cannot end a word or stand before these consonant endings, so *c* goes back to a velar: *k* at the end (*vāk*) and *g* before *bh* (*vāgbhiḥ*). After *k* the ending *-su* becomes *-ṣu*: *vākṣu*.

    Before vowels the *c* stays. In compounds the word begins from *vāk* and follows ordinary sandhi: *vāgdevī*, *vāṅmaya*.
  ru: |
    Палатальный не может стоять ни в конце слова, ни перед согласными окончаниями, поэтому *c* возвращается к заднеязычному: *k* в конце (*vāk*) и *g* перед *bh* (*vāgbhiḥ*). После *k* окончание *-su* переходит в *-ṣu*: *vākṣu*.

    Перед гласными *c* сохраняется. В сложных словах исходной служит форма *vāk*, которая подчиняется обычным сандхи: *vāgdevī*, *vāṅmaya*.

vaṇij:
  group: c j
  ending: j
  title: [Stems in -j that end in k, 'Основы на -j, переходящее в k']
  meaning: [merchant, купец]
  examples: bhiṣaj ṛtvij sraj:f ruj:f asṛj:n
  en: |
    Most stems in *j* behave like *vāc*: the *j* stays before vowels, and is replaced by *k* at the end of the word and before *-ṣu*, and by *g* before *bh*: *vaṇijam*, *vaṇik*, *vaṇikṣu*, *vaṇigbhiḥ*.

    Compounds that end in the roots *bhuj* "enjoying", *bhāj* "sharing" and *yuj* "joined" belong here. So does *ṛtvij* "priest", although it comes from *yaj*.
  ru: |
    Большинство основ на *j* ведёт себя как *vāc*: перед гласными *j* сохраняется, в конце слова и перед *-ṣu* заменяется на *k*, перед *bh* — на *g*: *vaṇijam*, *vaṇik*, *vaṇikṣu*, *vaṇigbhiḥ*.

    Сюда относятся сложные слова с корнями *bhuj* «вкушающий», *bhāj* «причастный» и *yuj* «соединённый», а также *ṛtvij* «жрец», хотя оно и происходит от *yaj*.

samrāj:
  group: c j
  ending: j
  title: [Stems in -j that end in ṭ, 'Основы на -j, переходящее в ṭ']
  meaning: [sovereign, самодержец]
  examples: rāj virāj parivrāj viśvasṛj
  en: |
    In the roots *rāj*, *bhrāj*, *yaj*, *sṛj* and *mṛj*, and in *parivrāj*, the *j* becomes a retroflex and not a velar: *ṭ* at the end of the word (*samrāṭ*) and *ḍ* before *bh* (*samrāḍbhiḥ*).

    The locative plural keeps its dental *s*: *samrāṭsu*. The spelling of a stem does not show whether it ends in *k* or *ṭ*; that goes with the root.
  ru: |
    В корнях *rāj*, *bhrāj*, *yaj*, *sṛj*, *mṛj* и в слове *parivrāj* звук *j* переходит не в заднеязычный, а в церебральный: *ṭ* в конце слова (*samrāṭ*) и *ḍ* перед *bh* (*samrāḍbhiḥ*).

    В местном падеже множественного числа *s* остаётся зубным: *samrāṭsu*. По написанию основы нельзя узнать, даст ли она *k* или *ṭ*: это свойство корня.

diś:
  group: ś ṣ h
  ending: ś
  title: [Stems in -ś that end in k, 'Основы на -ś, переходящее в k']
  meaning: [direction, сторона света]
  examples: dṛś tādṛś:m īdṛś:m hṛdispṛś:m
  en: |
    In three roots, *diś* "point", *dṛś* "see" and *spṛś* "touch", the *ś* becomes *k* at the end of the word and before *-ṣu*, and *g* before *bh*: *dik*, *dikṣu*, *digbhiḥ*. It stays before vowels: *diśam*, *diśi*.

    The common adjectives *tādṛś* "such" and *īdṛś* "like this" belong here: *tādṛk*. They also have easier twins in *-a*, such as *tādṛśa*.
  ru: |
    В трёх корнях — *diś* «указывать», *dṛś* «видеть» и *spṛś* «касаться» — звук *ś* переходит в *k* в конце слова и перед *-ṣu* и в *g* перед *bh*: *dik*, *dikṣu*, *digbhiḥ*. Перед гласными он сохраняется: *diśam*, *diśi*.

    Сюда относятся частые прилагательные *tādṛś* «такой» и *īdṛś* «подобный этому»: *tādṛk*. У них есть и более простые варианты на *-a*, например *tādṛśa*.

dviṣ:
  group: ś ṣ h
  ending: ṣ
  title: [Stems in -ṣ and -ś that end in ṭ, 'Основы на -ṣ и -ś, переходящие в ṭ']
  meaning: [enemy, враг]
  examples: viś:f tviṣ:f prāvṛṣ:f tṛṣ:f
  en: |
    This is the usual fate of a final *ṣ* or *ś*. It stays before vowels, and becomes *ṭ* at the end of the word and before *-su*, and *ḍ* before *bh*: *dviṣam*, *dviṭ*, *dviṭsu*, *dviḍbhiḥ*.

    So *viś* "the people" gives *viṭ* and *viḍbhiḥ*, but *viśām* in the epic address *viśāṃ pate* "lord of the people". The Veda has the older locative *vikṣu*.
  ru: |
    Такова обычная судьба конечных *ṣ* и *ś*. Перед гласными они сохраняются, в конце слова и перед *-su* переходят в *ṭ*, перед *bh* — в *ḍ*: *dviṣam*, *dviṭ*, *dviṭsu*, *dviḍbhiḥ*.

    Так, от *viś* «народ» — *viṭ* и *viḍbhiḥ*, но *viśām* в эпическом обращении *viśāṃ pate* «владыка народа». В Ведах встречается более древний местный падеж *vikṣu*.

kāmaduh:
  group: ś ṣ h
  ending: h
  title: [Stems in -h, Основы на -h]
  meaning: [wish-granting cow, 'корова, исполняющая желания']
  examples: mitradruh:m uṣṇih madhulih:m upānah anaḍuh:m
  en: |
    The *h* stays only before vowels. In roots that begin with *d* it becomes *k* or *g*, and its aspiration moves back to the *d*: *kāmaduham*, but *kāmadhuk*, *kāmadhugbhiḥ*, *kāmadhukṣu*.

    In most other roots it becomes *ṭ* or *ḍ*: *madhulih* "bee" gives *madhuliṭ*, *madhuliḍbhiḥ*. In *upānah* "sandal" it becomes a dental: *upānat*.

    *Anaḍuh* "ox" has three stems: *anaḍvāham*, *anaḍuhā*, *anaḍudbhiḥ*, with the nominative *anaḍvān*.
  ru: |
    Звук *h* сохраняется только перед гласными. В корнях, начинающихся с *d*, он переходит в *k* или *g*, а придыхание переносится на *d*: *kāmaduham*, но *kāmadhuk*, *kāmadhugbhiḥ*, *kāmadhukṣu*.

    В большинстве других корней он даёт *ṭ* или *ḍ*: от *madhulih* «пчела» — *madhuliṭ*, *madhuliḍbhiḥ*. В слове *upānah* «сандалия» он становится зубным: *upānat*.

    У слова *anaḍuh* «вол» три основы: *anaḍvāham*, *anaḍuhā*, *anaḍudbhiḥ*; именительный падеж — *anaḍvān*.

gir:
  group: r p v
  ending: r
  title: [Stems in -r, Основы на -r]
  meaning: ['voice, song', 'голос, песнь']
  examples: pur dhur dvār vār:n
  en: |
    An *i* or *u* before the *r* is lengthened at the end of the word and before a consonant: *gīḥ*, *gīrbhiḥ*, *pūḥ*, *pūrbhiḥ*. Before a vowel it stays short: *giram*, *purā*.

    The *r* becomes *ḥ* at the end of the word, but is kept before the locative ending, which it turns into *-ṣu*: *gīrṣu*.
  ru: |
    Гласные *i* и *u* перед *r* удлиняются в конце слова и перед согласным: *gīḥ*, *gīrbhiḥ*, *pūḥ*, *pūrbhiḥ*. Перед гласным они остаются краткими: *giram*, *purā*.

    В конце слова *r* переходит в *ḥ*, но перед окончанием местного падежа сохраняется и превращает его в *-ṣu*: *gīrṣu*.

ap:
  group: r p v
  ending: p
  title: [The irregular noun ap, Неправильное существительное ap]
  meaning: [waters, воды]
  examples: ap
  en: |
    In classical Sanskrit this word is used only in the plural. The nominative lengthens its vowel and the accusative does not: *āpaḥ*, *apaḥ*.

    Before *bh* the *p* becomes *d*: *adbhiḥ*, *adbhyaḥ*. These forms are easily taken for the root *ad* "eat".
  ru: |
    В классическом санскрите это слово употребляется только во множественном числе. В именительном падеже гласный удлиняется, в винительном нет: *āpaḥ*, *apaḥ*.

    Перед *bh* звук *p* переходит в *d*: *adbhiḥ*, *adbhyaḥ*. Эти формы легко принять за производные корня *ad* «есть».

div:
  group: r p v
  ending: v
  title: [The irregular noun div, Неправильное существительное div]
  meaning: [sky, небо]
  examples: div
  en: |
    The stem is *div* before vowels and *dyu* before consonants: *divi* "in heaven", *dyubhiḥ*. The nominative singular is *dyauḥ*, and the accusative is *divam* or *dyām*.

    The word is feminine in classical Sanskrit and often masculine in the Veda. A parallel stem *dyo* declines like *go*: *dyāvau*, *dyavi*.
  ru: |
    Перед гласными основа — *div*, перед согласными — *dyu*: *divi* «на небе», *dyubhiḥ*. Именительный единственного — *dyauḥ*, винительный — *divam* или *dyām*.

    В классическом санскрите слово женского рода, в Ведах часто мужского. Параллельная основа *dyo* склоняется как *go*: *dyāvau*, *dyavi*.

manas:
  group: as is us
  ending: as
  title: [Neuter stems in -as, Средний род на -as]
  meaning: [mind, ум]
  examples: tapas tejas vacas śiras yaśas
  en: |
    The *s* shows before vowels: *manasā*, *manasi*. Elsewhere it is treated as if it ended a word, so *as* becomes *aḥ* in *manaḥ* and *manaḥsu*, and *o* before *bh*: *manobhiḥ*. The plural lengthens the vowel and adds a nasal: *manāṃsi*.

    *Manaḥ* looks like a masculine nominative of the *deva* type, but is neuter, and can be the object too.
  ru: |
    Звук *s* виден перед гласными: *manasā*, *manasi*. В других положениях он ведёт себя как в конце слова: *as* переходит в *aḥ* в формах *manaḥ* и *manaḥsu* и в *o* перед *bh*: *manobhiḥ*. Во множественном числе гласный удлиняется и добавляется носовой: *manāṃsi*.

    Форма *manaḥ* похожа на именительный падеж мужского рода типа *deva*, но она среднего рода и может быть также дополнением.

candramas:
  group: as is us
  ending: as
  title: [Masculine and feminine stems in -as, Мужской и женский род на -as]
  meaning: [moon, месяц]
  examples: vedhas aṅgiras sumanas apsaras:f uṣas:f uśanas
  en: |
    The nominative singular lengthens the vowel, and the vocative does not: *candramāḥ*, *candramaḥ*. From the instrumental on, the forms are those of *manas*.

    Most words of this type are adjectives made from neuters: *mahātejāḥ* "of great splendour". Such a form is singular, though it looks like the plural *devāḥ*. The name *Uśanas* has the nominative *uśanā*.
  ru: |
    В именительном единственного гласный удлиняется, в звательном нет: *candramāḥ*, *candramaḥ*. Начиная с творительного падежа, формы те же, что у *manas*.

    Большинство слов этого типа — прилагательные, образованные от имён среднего рода: *mahātejāḥ* «обладающий великим блеском». Это единственное число, хотя форма и похожа на множественное *devāḥ*. У имени *Uśanas* именительный падеж — *uśanā*.

havis:
  group: as is us
  ending: is
  title: [Neuter stems in -is, Средний род на -is]
  meaning: [oblation, жертвенное возлияние]
  examples: jyotis sarpis barhis arcis
  en: |
    After *i* the *s* becomes *ṣ* before a vowel (*haviṣā*), *r* before *bh* (*havirbhiḥ*) and *ḥ* at the end of the word (*haviḥ*). The plural lengthens the vowel and adds a nasal: *havīṃṣi*.

    Masculine and feminine compounds take the standard endings with no lengthening: *udarciḥ*, *udarciṣam*, *udarciṣaḥ*.
  ru: |
    После *i* звук *s* переходит в *ṣ* перед гласным (*haviṣā*), в *r* перед *bh* (*havirbhiḥ*) и в *ḥ* в конце слова (*haviḥ*). Во множественном числе гласный удлиняется и добавляется носовой: *havīṃṣi*.

    Сложные слова мужского и женского рода получают стандартные окончания без удлинения: *udarciḥ*, *udarciṣam*, *udarciṣaḥ*.

cakṣus:
  group: as is us
  ending: us
  title: [Neuter stems in -us, Средний род на -us]
  meaning: [eye, око]
  examples: āyus dhanus vapus yajus dīrghāyus:m
  en: |
    The changes are those of *havis*: *ṣ* before a vowel (*cakṣuṣā*), *r* before *bh* (*cakṣurbhiḥ*), *ḥ* at the end (*cakṣuḥ*), and a long nasalised vowel in the plural (*cakṣūṃṣi*).

    The nominative looks like that of a masculine in *-u*, such as *śatruḥ*. In compounds the *s* follows ordinary sandhi: *āyurveda*, *dhanuṣpāṇi*.
  ru: |
    Изменения те же, что у *havis*: *ṣ* перед гласным (*cakṣuṣā*), *r* перед *bh* (*cakṣurbhiḥ*), *ḥ* в конце слова (*cakṣuḥ*) и долгий носовой гласный во множественном числе (*cakṣūṃṣi*).

    Именительный падеж похож на именительный слов мужского рода на *-u*, например *śatruḥ*. В сложных словах *s* подчиняется обычным сандхи: *āyurveda*, *dhanuṣpāṇi*.

āśis:
  group: as is us
  ending: is
  title: [The irregular noun āśis, Неправильное существительное āśis]
  meaning: [blessing, благословение]
  examples: āśis nirāśis:m
  en: |
    Here *is* is part of the root (*śās*) and not a suffix. So the vowel is lengthened at the end of the word and before a consonant, as in *gir*: *āśīḥ*, *āśīrbhiḥ*, and in the compound *āśīrvāda*.

    Before a vowel the *i* is short and the *s* becomes *ṣ*: *āśiṣam*, *āśiṣaḥ*.
  ru: |
    Здесь *is* — часть корня (*śās*), а не суффикс. Поэтому в конце слова и перед согласным гласный удлиняется, как у *gir*: *āśīḥ*, *āśīrbhiḥ*, а также в сложном слове *āśīrvāda*.

    Перед гласным *i* остаётся кратким, а *s* переходит в *ṣ*: *āśiṣam*, *āśiṣaḥ*.

# Titles, examples and notes of the schemes, by model word. docs/grammar.md describes this format.

deva:
  group: a
  ending: a
  title: [Masculine stems in -a, Мужской род на -a]
  meaning: [god, бог]
  examples: rāma putra dharma nara gaja
  en: |
    The commonest declension: most masculine nouns and adjectives, and all past participles, follow it. Several endings are its own and must be learnt whole: *-ena*, *-āya*, *-āt* and *-asya* in the singular, *-aiḥ* in the plural. Among nouns, only these stems tell the ablative singular from the genitive.

    The stem's *a* lengthens before *-bhyām* and *-nām*, and turns into *e* before *-bhyaḥ* and *-su*; after that *e*, *s* becomes *ṣ*: *deveṣu*.

    After *r*, *ṛ* or *ṣ* in the stem, the *n* of an ending becomes *ṇ*: *rāmeṇa*, *rāmāṇām*. A palatal, retroflex or dental consonant in between prevents this (*arthena*), and a final *n* never changes (*rāmān*).
  ru: |
    Самое частое склонение: ему следует большинство существительных и прилагательных мужского рода и все страдательные причастия прошедшего времени. Несколько окончаний свойственны только ему, и их нужно запомнить: *-ena*, *-āya*, *-āt*, *-asya* в единственном числе и *-aiḥ* во множественном. Из существительных только эти основы различают в единственном числе отложительный и родительный падежи.

    Конечное *a* основы удлиняется перед *-bhyām* и *-nām* и переходит в *e* перед *-bhyaḥ* и *-su*; после этого *e* звук *s* становится *ṣ*: *deveṣu*.

    Если в основе есть *r*, *ṛ* или *ṣ*, то *n* окончания переходит в *ṇ*: *rāmeṇa*, *rāmāṇām*. Этому мешает стоящий между ними палатальный, церебральный или зубной согласный (*arthena*); конечное *n* не меняется никогда (*rāmān*).

phala:
  group: a
  ending: a
  title: [Neuter stems in -a, Средний род на -a]
  meaning: [fruit, плод]
  examples: vana jñāna mitra sukha śāstra
  en: |
    As in every neuter, the nominative and accusative are alike: *-am*, *-e*, *-āni*. The vocative singular is the bare stem. From the instrumental on, the forms are those of the masculine *deva*.

    Two forms are easily misread: *phale* is both the locative singular and the nominative or accusative dual, and *phalam* looks like a masculine accusative. After *r* or *ṣ* the plural is *-āṇi*: *mitrāṇi*.
  ru: |
    Как у всех слов среднего рода, именительный и винительный падежи совпадают: *-am*, *-e*, *-āni*. Звательный падеж единственного числа равен основе. Начиная с творительного, формы те же, что у мужского *deva*.

    Две формы легко понять неверно: *phale* — это и местный падеж единственного числа, и именительный или винительный двойственного, а *phalam* выглядит как винительный мужского рода. После *r* или *ṣ* множественное число оканчивается на *-āṇi*: *mitrāṇi*.

senā:
  group: ā
  ending: ā
  title: [Feminine stems in -ā, Женский род на -ā]
  meaning: [army, войско]
  examples: kanyā vidyā bhāryā kathā ambā jarā
  en: |
    Most adjectives in *-a* make their feminine this way: *priya*, *priyā*. The nominative singular has no ending, and the vocative turns *ā* into *e*.

    In the singular a *y* joins the stem to the long feminine endings *-ai*, *-āḥ* and *-ām*: *senāyai*, *senāyāḥ*, *senāyām*. Before the *y* of the instrumental singular and of the dual, the vowel is short: *senayā*, *senayoḥ*. The locative plural keeps its *s*, since *ā* does not change it: *senāsu*.

    *Ambā* "mother" has the vocative *amba*. Before a vowel, *jarā* "old age" may use the stem *jaras*: *jarasā*.
  ru: |
    Так образует женский род большинство прилагательных на *-a*: *priya*, *priyā*. В именительном падеже единственного числа окончания нет, в звательном *ā* переходит в *e*.

    В единственном числе долгие женские окончания *-ai*, *-āḥ*, *-ām* присоединяются через *y*: *senāyai*, *senāyāḥ*, *senāyām*. В творительном единственного и в двойственном числе гласный перед *y* краток: *senayā*, *senayoḥ*. В местном падеже множественного числа *s* сохраняется, так как *ā* на него не влияет: *senāsu*.

    У слова *ambā* «мать» звательный падеж — *amba*. Слово *jarā* «старость» перед гласным может иметь основу *jaras*: *jarasā*.

viśvapā:
  group: ā
  ending: ā
  title: [Masculine root stems in -ā, Корневые основы мужского рода на -ā]
  meaning: [all-protecting, всеохраняющий]
  examples: somapā gopā śaṅkhadhmā
  en: |
    These are compounds that end in a bare verbal root such as *pā* "protect" or "drink". Unlike the feminines in *-ā*, they take *-ḥ* in the nominative singular, and otherwise the endings of consonant stems.

    From the accusative plural on, the *ā* drops before a vowel: *viśvapaḥ*, *viśvapā*, *viśvape*. It stays before a consonant: *viśvapābhiḥ*. Classical authors usually shorten such words and decline them like *deva*: *gopa*, *somapa*.
  ru: |
    Это сложные слова, оканчивающиеся чистым глагольным корнем, например *pā* «охранять» или «пить». В отличие от слов женского рода на *-ā*, они получают *-ḥ* в именительном падеже единственного числа, а в остальном — окончания согласных основ.

    Начиная с винительного множественного, *ā* перед гласным выпадает: *viśvapaḥ*, *viśvapā*, *viśvape*. Перед согласным оно остаётся: *viśvapābhiḥ*. Классические авторы обычно сокращают гласный и склоняют такие слова как *deva*: *gopa*, *somapa*.

agni:
  group: i
  ending: i
  title: [Masculine stems in -i, Мужской род на -i]
  meaning: [fire, огонь]
  examples: muni ṛṣi kavi giri hari bhūpati
  en: |
    The stem vowel takes three shapes. It is plain *i* before consonants (*agnibhiḥ*). It is strengthened to *e*, or to *ay* before a vowel, in the dative, ablative, genitive and vocative singular and the nominative plural: *agnaye*, *agneḥ*, *agne*, *agnayaḥ*. It is long in the dual *agnī* and in *agnīn*, *agnīnām*.

    The instrumental singular inserts *n* (*agninā*, but *hariṇā* after *r*), and the locative *agnau* loses the *i* altogether. The final *ī* of the dual never merges with a following vowel: *agnī iti*.
  ru: |
    Гласный основы выступает в трёх видах. Перед согласными это простое *i* (*agnibhiḥ*). В дательном, отложительном, родительном и звательном падежах единственного числа и в именительном множественного он усиливается до *e*, а перед гласным до *ay*: *agnaye*, *agneḥ*, *agne*, *agnayaḥ*. Долог он в двойственном *agnī* и в формах *agnīn*, *agnīnām*.

    В творительном единственного вставляется *n* (*agninā*, но после *r* — *hariṇā*), а в местном *agnau* звук *i* исчезает совсем. Конечное *ī* двойственного числа не сливается со следующим гласным: *agnī iti*.

mati:
  group: i
  ending: i
  title: [Feminine stems in -i, Женский род на -i]
  meaning: [thought, мысль]
  examples: buddhi gati bhūmi śakti rātri viṃśati
  en: |
    This is the pattern of the many abstract nouns in *-ti*, and of numerals such as *viṃśati* "twenty". It always differs from *agni* in two forms: the instrumental singular has no *n* (*matyā*), and the accusative plural ends in *-īḥ*.

    In the dative, ablative, genitive and locative singular there is a choice between the masculine's endings (*mataye*, *mateḥ*, *matau*) and those of *nadī* (*matyai*, *matyāḥ*, *matyām*). Both are common, and mean the same.
  ru: |
    Так склоняются многочисленные отвлечённые имена на *-ti* и числительные вроде *viṃśati* «двадцать». От *agni* это склонение всегда отличают две формы: в творительном единственного нет *n* (*matyā*), а винительный множественного оканчивается на *-īḥ*.

    В дательном, отложительном, родительном и местном падежах единственного числа возможны и окончания мужского рода (*mataye*, *mateḥ*, *matau*), и окончания слова *nadī* (*matyai*, *matyāḥ*, *matyām*). Те и другие употребительны и по смыслу не различаются.

vāri:
  group: i
  ending: i
  title: [Neuter stems in -i, Средний род на -i]
  meaning: [water, вода]
  examples: śuci surabhi bhūri
  en: |
    The nominative and accusative singular are the bare stem. Before every ending that begins with a vowel an *n* is inserted, which after the *r* of this word becomes *ṇ*: *vāriṇā*, *vāriṇe*, *vāriṇī*. In the plural the *i* before it is lengthened: *vārīṇi*, *vārīṇām*.

    Few nouns belong here, but all adjectives in *-i* do. From the dative on, an adjective may keep the masculine's forms as well: *śucine* or *śucaye*.
  ru: |
    Именительный и винительный падежи единственного числа равны основе. Перед всяким окончанием, начинающимся с гласного, вставляется *n*, которое после *r* этого слова переходит в *ṇ*: *vāriṇā*, *vāriṇe*, *vāriṇī*. Во множественном числе *i* перед ним удлиняется: *vārīṇi*, *vārīṇām*.

    Существительных здесь немного, зато сюда относятся все прилагательные на *-i*. Начиная с дательного падежа, прилагательное может сохранять и формы мужского рода: *śucine* или *śucaye*.

sakhi:
  group: i
  ending: i
  title: [The irregular noun sakhi, Неправильное существительное sakhi]
  meaning: [friend, друг]
  examples: sakhi susakhi
  en: |
    In the strong cases (the nominative, and the accusative singular and dual) the stem is *sakhāy*: *sakhāyam*, *sakhāyau*, *sakhāyaḥ*. The nominative singular is *sakhā*, without *-ḥ*.

    The rest of the singular adds endings to *sakhy*: *sakhyā*, *sakhye*, *sakhyau*. The ablative and genitive *sakhyuḥ* have the ending of *pituḥ*. In compounds these four forms are regular (*susakhinā*), though the word more often becomes *-sakha*. The feminine *sakhī* follows *nadī*.
  ru: |
    В сильных падежах (именительном, а также винительном единственного и двойственного числа) основа — *sakhāy*: *sakhāyam*, *sakhāyau*, *sakhāyaḥ*. Именительный единственного — *sakhā*, без *-ḥ*.

    В остальных падежах единственного числа окончания присоединяются к *sakhy*: *sakhyā*, *sakhye*, *sakhyau*. Отложительный и родительный *sakhyuḥ* оканчиваются как *pituḥ*. В сложных словах эти четыре формы правильны (*susakhinā*), но чаще слово принимает вид *-sakha*. Женский род *sakhī* склоняется как *nadī*.

pati:
  group: i
  ending: i
  title: [The irregular noun pati, Неправильное существительное pati]
  meaning: [husband, муж]
  examples: pati
  en: |
    Standing alone, *pati* has the weak singular of *sakhi*: *patyā*, *patye*, *patyuḥ*, *patyau*. All its other forms are those of *agni*.

    At the end of a compound, where it means "lord", it is fully regular: *bhūpatinā*, *prajāpataye*, *gaṇapateḥ*. The epics sometimes use these regular forms for the simple word too. The feminine is *patnī*.
  ru: |
    Как самостоятельное слово *pati* имеет в единственном числе те же слабые формы, что и *sakhi*: *patyā*, *patye*, *patyuḥ*, *patyau*. Все прочие формы — как у *agni*.

    В конце сложного слова, в значении «владыка», оно склоняется правильно: *bhūpatinā*, *prajāpataye*, *gaṇapateḥ*. В эпосе такие правильные формы встречаются и у простого слова. Женский род — *patnī*.

akṣi:
  group: i
  ending: i
  title: [Neuters in -i with a second stem in -an, Средний род на -i со второй основой на -an]
  meaning: [eye, глаз]
  examples: asthi dadhi sakthi
  en: |
    Four neuters have two stems: *akṣi* "eye", *asthi* "bone", *dadhi* "curds" and *sakthi* "thigh". In the nominative, accusative and vocative, and before consonants, they decline like *vāri*.

    Before the other endings, which begin with a vowel, they use a stem in *-an* and decline like *nāman*, dropping the *a*: *akṣṇā*, *asthne*, *dadhnaḥ*. The locative singular may keep it: *akṣṇi* or *akṣaṇi*.
  ru: |
    У четырёх слов среднего рода по две основы: *akṣi* «глаз», *asthi* «кость», *dadhi* «простокваша» и *sakthi* «бедро». В именительном, винительном и звательном падежах, а также перед согласными они склоняются как *vāri*.

    Перед остальными окончаниями, которые начинаются с гласного, выступает основа на *-an*, теряющая *a*, как у *nāman*: *akṣṇā*, *asthne*, *dadhnaḥ*. В местном падеже единственного числа *a* может сохраняться: *akṣṇi* или *akṣaṇi*.

nadī:
  group: ī
  ending: ī
  title: [Feminine stems in -ī, Женский род на -ī]
  meaning: [river, река]
  examples: devī nārī pṛthivī patnī lakṣmī
  en: |
    Besides many nouns, this is the feminine of most consonant stems and of agent nouns: *yoginī*, *bhagavatī*, *gacchantī*, *kartrī*.

    The *ī* stays before a consonant and becomes *y* before a vowel. The singular has the long feminine endings *-ai*, *-āḥ*, *-ām*. The nominative singular has no ending, and the vocative is short: *devi*. Note the two plurals: nominative *nadyaḥ*, accusative *nadīḥ*.

    A few words, chiefly *lakṣmī*, *tarī* and *tantrī*, take *-ḥ* in the nominative singular.
  ru: |
    Кроме многих существительных, так склоняется женский род большинства согласных основ и имён деятеля: *yoginī*, *bhagavatī*, *gacchantī*, *kartrī*.

    Перед согласным *ī* сохраняется, перед гласным переходит в *y*. В единственном числе — долгие женские окончания *-ai*, *-āḥ*, *-ām*. Именительный единственного не имеет окончания, в звательном гласный краток: *devi*. Различайте во множественном числе именительный *nadyaḥ* и винительный *nadīḥ*.

    Несколько слов, прежде всего *lakṣmī*, *tarī* и *tantrī*, получают в именительном единственного *-ḥ*.

dhī:
  group: ī
  ending: ī
  title: [Root stems in -ī, Корневые основы на -ī]
  meaning: [understanding, разум]
  examples: śrī hrī su-dhī:m senā-nī:m grāma-ṇī:m
  en: |
    Stems of one syllable take the endings of consonant stems, with *-ḥ* in the nominative singular. Before a vowel *ī* splits into *iy*: *dhiyam*, *dhiyā*. Feminines may also take the long endings of *nadī*: *dhiye* or *dhiyai*.

    Masculine compounds have only the short endings: *sudhiye*. Where the last member is a verbal root and a single consonant precedes its *ī*, that vowel becomes plain *y*: *senānyam*, *senānyā*. Compounds of *nī* "leading" have the locative *senānyām*.
  ru: |
    Односложные основы принимают окончания согласных основ, с *-ḥ* в именительном единственного. Перед гласным *ī* распадается на *iy*: *dhiyam*, *dhiyā*. Слова женского рода могут получать и долгие окончания *nadī*: *dhiye* или *dhiyai*.

    У сложных слов мужского рода окончания только краткие: *sudhiye*. Если последний член — глагольный корень и перед его *ī* стоит один согласный, гласный переходит в простое *y*: *senānyam*, *senānyā*. У сложных слов на *nī* «ведущий» местный падеж — *senānyām*.

strī:
  group: ī
  ending: ī
  title: [The irregular noun strī, Неправильное существительное strī]
  meaning: [woman, женщина]
  examples: strī kula-strī para-strī
  en: |
    This word mixes two patterns. Like *dhī*, it has *iy* before vowels: *striyau*, *striyā*. Like *nadī*, it has no *-ḥ* in the nominative, a short vocative *stri*, and only the long feminine endings: *striyai*, *striyāḥ*, *striyām*.

    The accusative may follow either: *striyam* or *strīm*, *striyaḥ* or *strīḥ*.
  ru: |
    Это слово совмещает два образца. Как у *dhī*, перед гласными у него *iy*: *striyau*, *striyā*. Как у *nadī*, в именительном падеже нет *-ḥ*, звательный краток (*stri*), а женские окончания только долгие: *striyai*, *striyāḥ*, *striyām*.

    Винительный падеж может следовать любому из двух: *striyam* или *strīm*, *striyaḥ* или *strīḥ*.

śatru:
  group: u
  ending: u
  title: [Masculine stems in -u, Мужской род на -u]
  meaning: [enemy, враг]
  examples: guru viṣṇu vāyu paśu bāhu kroṣṭu
  en: |
    This is *agni* over again, with *u*, *ū*, *o*, *av* and *v* in place of *i*, *ī*, *e*, *ay* and *y*. The vowel is strengthened in *śatrave*, *śatroḥ*, *śatro* and *śatravaḥ*, and long in *śatrū*, *śatrūn* and *śatrūṇām*.

    The locative singular ends in *-au*, just as in *agnau*, so that form alone does not show the stem's vowel. *Kroṣṭu* "jackal" takes its strong cases, and optionally some weak ones, from *kroṣṭṛ*: *kroṣṭā*, *kroṣṭāram*.
  ru: |
    Это то же склонение, что у *agni*, только вместо *i*, *ī*, *e*, *ay*, *y* стоят *u*, *ū*, *o*, *av*, *v*. Гласный усилен в формах *śatrave*, *śatroḥ*, *śatro*, *śatravaḥ* и долог в *śatrū*, *śatrūn*, *śatrūṇām*.

    Местный падеж единственного числа оканчивается на *-au*, как и *agnau*, поэтому по одной этой форме гласный основы не узнать. Слово *kroṣṭu* «шакал» образует сильные падежи, а по желанию и часть слабых, от основы *kroṣṭṛ*: *kroṣṭā*, *kroṣṭāram*.

dhenu:
  group: u
  ending: u
  title: [Feminine stems in -u, Женский род на -u]
  meaning: [milch cow, дойная корова]
  examples: rajju tanu hanu
  en: |
    The counterpart of *mati*. It differs from the masculine in the instrumental singular *dhenvā* and the accusative plural *dhenūḥ*, and offers the same choice of short or long endings: *dhenave* or *dhenvai*, *dhenoḥ* or *dhenvāḥ*, *dhenau* or *dhenvām*.

    Adjectives in *-u* may decline so in the feminine, but many prefer a stem in *-vī*, which follows *nadī*: *guru*, *gurvī*; *sādhu*, *sādhvī*.
  ru: |
    Соответствует склонению *mati*. От мужского рода отличается творительным единственного *dhenvā* и винительным множественного *dhenūḥ* и так же допускает краткие или долгие окончания: *dhenave* или *dhenvai*, *dhenoḥ* или *dhenvāḥ*, *dhenau* или *dhenvām*.

    Прилагательные на *-u* в женском роде могут склоняться так же, но многие предпочитают основу на *-vī*, которая следует *nadī*: *guru*, *gurvī*; *sādhu*, *sādhvī*.

madhu:
  group: u
  ending: u
  title: [Neuter stems in -u, Средний род на -u]
  meaning: [honey, мёд]
  examples: vastu aśru ambu jānu mṛdu
  en: |
    The counterpart of *vāri*. The nominative and accusative singular are the bare stem, and *n* is inserted before every vowel ending: *madhunā*, *madhune*, *madhunī*. The plural lengthens the vowel: *madhūni*, and after *r*, *aśrūṇi*.

    From the dative on, neuter adjectives may keep the masculine's forms as well: *mṛdune* or *mṛdave*.
  ru: |
    Соответствует склонению *vāri*. Именительный и винительный падежи единственного числа равны основе, а перед каждым гласным окончанием вставляется *n*: *madhunā*, *madhune*, *madhunī*. Во множественном числе гласный удлиняется: *madhūni*, а после *r* — *aśrūṇi*.

    Начиная с дательного падежа, прилагательные среднего рода могут сохранять и формы мужского: *mṛdune* или *mṛdave*.

vadhū:
  group: ū
  ending: ū
  title: [Feminine stems in -ū, Женский род на -ū]
  meaning: [bride, невеста]
  examples: camū tanū śvaśrū juhū
  en: |
    Stems of more than one syllable in *-ū* decline like *nadī*, with *v* before vowels and the long feminine endings: *vadhvai*, *vadhvāḥ*, *vadhvām*. The vocative is short: *vadhu*.

    The one difference is that the nominative singular takes *-ḥ*, so *vadhūḥ* is both that and the accusative plural.
  ru: |
    Многосложные основы на *-ū* склоняются как *nadī*: перед гласными *v*, окончания долгие женские — *vadhvai*, *vadhvāḥ*, *vadhvām*. В звательном падеже гласный краток: *vadhu*.

    Единственное отличие в том, что именительный единственного получает *-ḥ*, так что *vadhūḥ* — это и он, и винительный множественного.

bhū:
  group: ū
  ending: ū
  title: [Root stems in -ū, Корневые основы на -ū]
  meaning: [earth, земля]
  examples: bhrū svayam-bhū:m khala-pū:m
  en: |
    The counterpart of *dhī*. The endings are those of consonant stems, and before a vowel *ū* splits into *uv*: *bhuvam*, *bhuvā*, *bhuvi*. Feminines may also take the long endings: *bhuve* or *bhuvai*.

    Masculine compounds have only the short endings. Those of *bhū* keep *uv* (*svayambhuvam*); most other roots have plain *v* after a single consonant (*khalapvam*).
  ru: |
    Соответствует склонению *dhī*. Окончания те же, что у согласных основ, а *ū* перед гласным распадается на *uv*: *bhuvam*, *bhuvā*, *bhuvi*. Слова женского рода могут получать и долгие окончания: *bhuve* или *bhuvai*.

    У сложных слов мужского рода окончания только краткие. Слова на *bhū* сохраняют *uv* (*svayambhuvam*); у большинства других корней после одного согласного стоит простое *v* (*khalapvam*).

kartṛ:
  group: ṛ
  ending: ṛ
  title: [Agent nouns in -tṛ, Имена деятеля на -tṛ]
  meaning: [doer, деятель]
  examples: dātṛ bhartṛ netṛ hotṛ naptṛ
  en: |
    The suffix has three grades. It is *ār* in the strong cases (*kartāram*, *kartārau*, *kartāraḥ*), *ar* in the locative and vocative singular (*kartari*, and *kartar*, which ends as *kartaḥ*), and elsewhere *ṛ*, or *r* before a vowel (*kartṛbhiḥ*, *kartrā*).

    The nominative singular drops the *r*: *kartā*. The ablative and genitive end in *-uḥ*. The long *ṝ* of *kartṝn* and *kartṝṇām* is hardly met outside this declension.

    The feminine is *kartrī*, like *nadī*. The rare neuter inserts *ṇ*, like *vāri*: *kartṛ*, *kartṛṇī*, *kartṝṇi*.
  ru: |
    У суффикса три ступени. В сильных падежах это *ār* (*kartāram*, *kartārau*, *kartāraḥ*), в местном и звательном единственного числа — *ar* (*kartari* и *kartar*, в паузе *kartaḥ*), в остальных — *ṛ*, а перед гласным *r* (*kartṛbhiḥ*, *kartrā*).

    В именительном единственного *r* отпадает: *kartā*. Отложительный и родительный оканчиваются на *-uḥ*. Долгое *ṝ* форм *kartṝn* и *kartṝṇām* вне этого склонения почти не встречается.

    Женский род — *kartrī*, по образцу *nadī*. Редкий средний род вставляет *ṇ*, как *vāri*: *kartṛ*, *kartṛṇī*, *kartṝṇi*.

pitṛ:
  group: ṛ
  ending: ṛ
  title: [Masculine kinship nouns in -ṛ, Имена родства мужского рода на -ṛ]
  meaning: [father, отец]
  examples: bhrātṛ jāmātṛ devṛ nṛ
  en: |
    Kinship nouns differ from agent nouns in one point: the strong cases have a short *a*. Compare *pitaram*, *pitarau*, *pitaraḥ* with *kartāram*, *kartārau*, *kartāraḥ*. The dual *pitarau* also means "parents".

    *Naptṛ* "grandson" and *bhartṛ* "husband" decline as agent nouns. *Nṛ* "man" belongs here, and has both *nṛṇām* and *nṝṇām* in the genitive plural.
  ru: |
    Имена родства отличаются от имён деятеля одним: в сильных падежах у них краткое *a*. Сравните *pitaram*, *pitarau*, *pitaraḥ* и *kartāram*, *kartārau*, *kartāraḥ*. Двойственное число *pitarau* значит также «родители».

    Слова *naptṛ* «внук» и *bhartṛ* «супруг» склоняются как имена деятеля. Сюда же относится *nṛ* «муж, человек», у которого в родительном множественного возможны и *nṛṇām*, и *nṝṇām*.

mātṛ:
  group: ṛ
  ending: ṛ
  title: [Feminine kinship nouns in -ṛ, Имена родства женского рода на -ṛ]
  meaning: [mother, мать]
  examples: duhitṛ nanāndṛ svasṛ
  en: |
    These decline like *pitṛ*, except that the accusative plural ends in *-ḥ*, as in all feminines: *mātṝḥ*. The vocative *mātaḥ* stands for *mātar*, and its *r* comes back before a voiced sound: *mātar dehi*.

    *Svasṛ* "sister" has the long *ā* of agent nouns in the strong cases: *svasāram*, *svasārau*, *svasāraḥ*.
  ru: |
    Склоняются как *pitṛ*, только винительный множественного, как у всех слов женского рода, оканчивается на *-ḥ*: *mātṝḥ*. Звательный *mātaḥ* восходит к *mātar*, и перед звонким звуком *r* возвращается: *mātar dehi*.

    У слова *svasṛ* «сестра» в сильных падежах долгое *ā*, как у имён деятеля: *svasāram*, *svasārau*, *svasāraḥ*.

go:
  group: o au ai
  ending: o
  title: [Stems in -o, Основы на -o]
  meaning: ['bull, cow', 'бык, корова']
  examples: go dyo:f
  en: |
    The strong cases have *au*, or *āv* before a vowel: *gauḥ*, *gāvau*, *gāvaḥ*. The weak ones have *o*, or *av* before a vowel: *gobhiḥ*, *gavā*.

    Three forms are contracted: the accusatives *gām* and *gāḥ*, and the ablative and genitive *goḥ*. Masculine and feminine are alike, so only an agreeing word tells a bull from a cow.
  ru: |
    В сильных падежах стоит *au*, а перед гласным *āv*: *gauḥ*, *gāvau*, *gāvaḥ*. В слабых — *o*, а перед гласным *av*: *gobhiḥ*, *gavā*.

    Три формы стянуты: винительные *gām* и *gāḥ* и отложительно-родительный *goḥ*. Мужской и женский род совпадают, так что быка от коровы отличает только согласованное слово.

nau:
  group: o au ai
  ending: au
  title: [Stems in -au and -ai, Основы на -au и -ai]
  meaning: [boat, лодка]
  examples: nau glau:m rai:m
  en: |
    The most regular of the vowel stems: it takes the standard endings throughout, and only sandhi changes it. The *au* stays before a consonant (*naubhiḥ*, *nauṣu*) and becomes *āv* before a vowel (*nāvam*, *nāvā*).

    *Rai* "wealth" has *rāy* before vowels and *rā* before consonants: *rāyam*, *rāḥ*, *rābhiḥ*.
  ru: |
    Самая правильная из гласных основ: окончания всюду стандартные, и меняет её только сандхи. Перед согласным *au* сохраняется (*naubhiḥ*, *nauṣu*), перед гласным переходит в *āv* (*nāvam*, *nāvā*).

    Слово *rai* «богатство» имеет перед гласными основу *rāy*, а перед согласными — *rā*: *rāyam*, *rāḥ*, *rābhiḥ*.

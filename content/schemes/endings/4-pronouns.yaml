# Pronouns and numerals. docs/grammar.md describes this format.

asmad:
  scheme: 58
  drops: asmad
  compound: mat/asmat
  none:
    nom: aham āvām vayam
    acc: mām/mā āvām/nau asmān/naḥ
    ins: mayā āvābhyām asmābhiḥ
    dat: mahyam/me āvābhyām/nau asmabhyam/naḥ
    abl: mat āvābhyām asmat
    gen: mama/me āvayoḥ/nau asmākam/naḥ
    loc: mayi āvayoḥ asmāsu
    voc: — — —

yuṣmad:
  scheme: 59
  drops: yuṣmad
  compound: tvat/yuṣmat
  none:
    nom: tvam yuvām yūyam
    acc: tvām/tvā yuvām/vām yuṣmān/vaḥ
    ins: tvayā yuvābhyām yuṣmābhiḥ
    dat: tubhyam/te yuvābhyām/vām yuṣmabhyam/vaḥ
    abl: tvat yuvābhyām yuṣmat
    gen: tava/te yuvayoḥ/vām yuṣmākam/vaḥ
    loc: tvayi yuvayoḥ yuṣmāsu
    voc: — — —

tad:
  scheme: 60
  genders: mnf
  drops: tad
  m:
    nom: saḥ tau te
    acc: tam tau tān
    ins: tena tābhyām taiḥ
    dat: tasmai tābhyām tebhyaḥ
    abl: tasmāt tābhyām tebhyaḥ
    gen: tasya tayoḥ teṣām
    loc: tasmin tayoḥ teṣu
    voc: — — —
  n: { nom acc: tat te tāni }
  f:
    nom: sā te tāḥ
    acc: tām te tāḥ
    ins: tayā . tābhiḥ
    dat: tasyai . tābhyaḥ
    abl: tasyāḥ . tābhyaḥ
    gen: tasyāḥ . tāsām
    loc: tasyām . tāsu
etad: { like: tad, m: { nom: ṣaḥ . . }, n: {}, f: { nom: ṣā . . } }
tyad:
  like: tad
  drops: tyad
  m:
    nom: syaḥ tyau tye
    acc: tyam tyau tyān
    ins: tyena tyābhyām tyaiḥ
    dat: tyasmai tyābhyām tyebhyaḥ
    abl: tyasmāt tyābhyām tyebhyaḥ
    gen: tyasya tyayoḥ tyeṣām
    loc: tyasmin tyayoḥ tyeṣu
  n:
    nom acc: tyat tye tyāni
    ins: tyena tyābhyām tyaiḥ
    dat: tyasmai tyābhyām tyebhyaḥ
    abl: tyasmāt tyābhyām tyebhyaḥ
    gen: tyasya tyayoḥ tyeṣām
    loc: tyasmin tyayoḥ tyeṣu
  f:
    nom: syā tye tyāḥ
    acc: tyām tye tyāḥ
    ins: tyayā tyābhyām tyābhiḥ
    dat: tyasyai tyābhyām tyābhyaḥ
    abl: tyasyāḥ tyābhyām tyābhyaḥ
    gen: tyasyāḥ tyayoḥ tyāsām
    loc: tyasyām tyayoḥ tyāsu

kim:
  scheme: 61
  genders: mnf
  drops: im
  m:
    nom: aḥ au e
    acc: am au ān
    ins: ena ābhyām aiḥ
    dat: asmai ābhyām ebhyaḥ
    abl: asmāt ābhyām ebhyaḥ
    gen: asya ayoḥ eṣām
    loc: asmin ayoḥ eṣu
    voc: — — —
  n: { nom acc: im e āni }
  f:
    nom: ā e āḥ
    acc: ām e āḥ
    ins: ayā . ābhiḥ
    dat: asyai . ābhyaḥ
    abl: asyāḥ . ābhyaḥ
    gen: asyāḥ . āsām
    loc: asyām . āsu
kaścid: { like: kim, drops: aścid, particle: cit, compound: im, m: {}, n: {}, f: {} }
kaścana: { like: kaścid, drops: aścana, particle: cana, m: {}, n: {}, f: {} }
yad: { like: kim, drops: ad, m: {}, n: { nom acc: at . . }, f: {} }
enad:
  like: yad
  m: &enclitic { nom dat abl: — — —, ins: . — —, gen loc: — . — }
  n: *enclitic
  f: *enclitic

idam:
  scheme: 62
  genders: mnf
  drops: idam
  m:
    nom: ayam imau ime
    acc: imam/enam imau/enau imān/enān
    ins: anena/enena ābhyām ebhiḥ
    dat: asmai ābhyām ebhyaḥ
    abl: asmāt ābhyām ebhyaḥ
    gen: asya anayoḥ/enayoḥ eṣām
    loc: asmin anayoḥ/enayoḥ eṣu
    voc: — — —
  n: { nom: idam ime imāni, acc: idam/enat ime/ene imāni/enāni }
  f:
    nom: iyam ime imāḥ
    acc: imām/enām ime/ene imāḥ/enāḥ
    ins: anayā/enayā . ābhiḥ
    dat: asyai . ābhyaḥ
    abl: asyāḥ . ābhyaḥ
    gen: asyāḥ . āsām
    loc: asyām . āsu

adas:
  scheme: 63
  genders: mnf
  drops: adas
  m:
    nom: asau amū amī
    acc: amum amū amūn
    ins: amunā amūbhyām amībhiḥ
    dat: amuṣmai amūbhyām amībhyaḥ
    abl: amuṣmāt amūbhyām amībhyaḥ
    gen: amuṣya amuyoḥ amīṣām
    loc: amuṣmin amuyoḥ amīṣu
    voc: — — —
  n: { nom acc: adaḥ amū amūni }
  f:
    nom: asau amū amūḥ
    acc: amūm amū amūḥ
    ins: amuyā . amūbhiḥ
    dat: amuṣyai . amūbhyaḥ
    abl: amuṣyāḥ . amūbhyaḥ
    gen: amuṣyāḥ . amūṣām
    loc: amuṣyām . amūṣu

sarva:
  scheme: 64
  genders: mnf
  like: kim
  drops: a
  m: { voc: a au e }
  n: { nom acc: am . ., voc: a e āni }
  f: { voc: e e āḥ }
anya: { like: sarva, m: {}, n: { nom acc voc: at . . }, f: {} }
pūrva:
  like: sarva
  m: { nom voc: . . e/āḥ, abl: asmāt/āt . ., loc: asmin/e . . }
  n: { abl: asmāt/āt . ., loc: asmin/e . . }
  f: {}
prathama:
  like: sarva
  m: { nom voc: . . āḥ/e, dat: āya . ., abl: āt . ., gen: . . ānām, loc: e . . }
dvitīya:
  like: sarva
  m:
    nom voc: . . āḥ
    dat: āya/asmai . .
    abl: āt/asmāt . .
    gen: . . ānām
    loc: e/asmin . .
  n: { dat: āya/asmai . ., abl: āt/asmāt . ., gen: . . ānām, loc: e/asmin . . }
  f: { dat: āyai/asyai . ., abl: āyāḥ/asyāḥ . ., gen: āyāḥ/asyāḥ . ānām, loc: āyām/asyām . . }

dvi:
  scheme: 65
  genders: mnf
  drops: i
  m:
    nom acc voc: — au —
    ins dat abl: — ābhyām —
    gen loc: — ayoḥ —
  nf: { nom acc voc: — e — }
ubha: { like: dvi, drops: a, m: {}, nf: {} }

tri:
  scheme: 66
  genders: mnf
  drops: ri
  m:
    nom voc: — — rayaḥ
    acc: — — rīn
    ins: — — ribhiḥ
    dat abl: — — ribhyaḥ
    gen: — — rayāṇām
    loc: — — riṣu
  n: { nom acc voc: — — rīṇi }
  f:
    nom acc voc: — — israḥ
    ins: — — isṛbhiḥ
    dat abl: — — isṛbhyaḥ
    gen: — — isṛṇām
    loc: — — isṛṣu

catur:
  scheme: 67
  genders: mnf
  drops: ur
  m:
    nom voc: — — vāraḥ
    acc: — — uraḥ
    ins: — — urbhiḥ
    dat abl: — — urbhyaḥ
    gen: — — urṇām
    loc: — — urṣu
  n: { nom acc voc: — — vāri }
  f:
    nom acc voc: — — asraḥ
    ins: — — asṛbhiḥ
    dat abl: — — asṛbhyaḥ
    gen: — — asṛṇām
    loc: — — asṛṣu

pañcan:
  scheme: 68
  drops: an
  compound: a
  none:
    nom acc voc: — — a
    ins: — — abhiḥ
    dat abl: — — abhyaḥ
    gen: — — ānām
    loc: — — asu
aṣṭan:
  like: pañcan
  compound: a/ā
  none:
    nom acc voc: — — a/au
    ins: — — abhiḥ/ābhiḥ
    dat abl: — — abhyaḥ/ābhyaḥ
    loc: — — asu/āsu
ṣaṣ:
  like: pañcan
  drops: aṣ
  compound: aṭ
  none:
    nom acc voc: — — aṭ
    ins: — — aḍbhiḥ
    dat abl: — — aḍbhyaḥ
    gen: — — aṇṇām
    loc: — — aṭsu
kati:
  like: pañcan
  drops: i
  compound: i
  none:
    nom acc voc: — — i
    ins: — — ibhiḥ
    dat abl: — — ibhyaḥ
    gen: — — īnām
    loc: — — iṣu

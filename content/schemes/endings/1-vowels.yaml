# Stems in vowels. docs/grammar.md describes this format.

deva:
  scheme: 1
  drops: a
  m:
    nom: aḥ au āḥ
    acc: am au ān
    ins: ena ābhyām aiḥ
    dat: āya ābhyām ebhyaḥ
    abl: āt ābhyām ebhyaḥ
    gen: asya ayoḥ ānām
    loc: e ayoḥ eṣu
    voc: a au āḥ

phala:
  scheme: 2
  like: deva
  n: { nom acc: am e āni, voc: a e āni }

senā:
  scheme: 3
  drops: ā
  f:
    nom: ā e āḥ
    acc: ām e āḥ
    ins: ayā ābhyām ābhiḥ
    dat: āyai ābhyām ābhyaḥ
    abl: āyāḥ ābhyām ābhyaḥ
    gen: āyāḥ ayoḥ ānām
    loc: āyām ayoḥ āsu
    voc: e e āḥ
ambā: { like: senā, f: { voc: a . . } }
jarā:
  like: senā
  f:
    nom: ā e/asau āḥ/asaḥ
    acc: ām/asam e/asau āḥ/asaḥ
    ins: ayā/asā . .
    dat: āyai/ase . .
    abl: āyāḥ/asaḥ . .
    gen: āyāḥ/asaḥ ayoḥ/asoḥ ānām/asām
    loc: āyām/asi ayoḥ/asoḥ .
    voc: e e/asau āḥ/asaḥ

viśvapā:
  scheme: 4
  drops: ā
  m:
    nom voc: āḥ au āḥ
    acc: ām au aḥ
    ins: ā ābhyām ābhiḥ
    dat: e ābhyām ābhyaḥ
    abl: aḥ ābhyām ābhyaḥ
    gen: aḥ oḥ ām
    loc: i oḥ āsu

agni:
  scheme: 5
  drops: i
  m:
    nom: iḥ ī ayaḥ
    acc: im ī īn
    ins: inā ibhyām ibhiḥ
    dat: aye ibhyām ibhyaḥ
    abl: eḥ ibhyām ibhyaḥ
    gen: eḥ yoḥ īnām
    loc: au yoḥ iṣu
    voc: e ī ayaḥ

mati:
  scheme: 6
  like: agni
  f:
    acc: . . īḥ
    ins: yā . .
    dat: aye/yai . .
    abl gen: eḥ/yāḥ . .
    loc: au/yām . .

vāri:
  scheme: 7
  like: agni
  n:
    nom acc: i inī īni
    dat: ine . .
    abl: inaḥ . .
    gen: inaḥ inoḥ .
    loc: ini inoḥ .
    voc: i/e inī īni
śuci:
  like: vāri
  n: { dat: ine/aye . ., abl: inaḥ/eḥ . ., gen: inaḥ/eḥ inoḥ/yoḥ ., loc: ini/au inoḥ/yoḥ . }

sakhi:
  scheme: 8
  like: agni
  m:
    nom: ā āyau āyaḥ
    acc: āyam āyau īn
    ins: yā . .
    dat: ye . .
    abl gen: yuḥ . .
    loc: yau . .
    voc: e āyau āyaḥ
susakhi: { like: sakhi, m: { ins: inā . ., dat: aye . ., abl gen: eḥ . ., loc: au . . } }

pati:
  scheme: 9
  like: agni
  m: { ins: yā . ., dat: ye . ., abl gen: yuḥ . ., loc: yau . . }

akṣi:
  scheme: 10
  like: vāri
  n: { ins: nā . ., dat: ne . ., abl: naḥ . ., gen: naḥ noḥ nām, loc: ni/ani noḥ . }

nadī:
  scheme: 11
  drops: ī
  f:
    nom: ī yau yaḥ
    acc: īm yau īḥ
    ins: yā ībhyām ībhiḥ
    dat: yai ībhyām ībhyaḥ
    abl: yāḥ ībhyām ībhyaḥ
    gen: yāḥ yoḥ īnām
    loc: yām yoḥ īṣu
    voc: i yau yaḥ
lakṣmī: { like: nadī, f: { nom: īḥ . . } }

dhī:
  scheme: 12
  drops: ī
  f:
    nom voc: īḥ iyau iyaḥ
    acc: iyam iyau iyaḥ
    ins: iyā ībhyām ībhiḥ
    dat: iye/iyai ībhyām ībhyaḥ
    abl: iyaḥ/iyāḥ ībhyām ībhyaḥ
    gen: iyaḥ/iyāḥ iyoḥ iyām/īnām
    loc: iyi/iyām iyoḥ īṣu
  m: { dat: iye . ., abl: iyaḥ . ., gen: iyaḥ . iyām, loc: iyi . . }
pradhī:
  like: dhī
  m:
    nom voc: īḥ yau yaḥ
    acc: yam yau yaḥ
    ins: yā . .
    dat: ye . .
    abl: yaḥ . .
    gen: yaḥ yoḥ yām
    loc: yi yoḥ .
senānī: { like: pradhī, mf: { loc: yām . . } }

strī:
  scheme: 13
  like: dhī
  f:
    nom: ī . .
    acc: iyam/īm . iyaḥ/īḥ
    dat: iyai . .
    abl: iyāḥ . .
    gen: iyāḥ . īnām
    loc: iyām . .
    voc: i . .

śatru:
  scheme: 14
  drops: u
  m:
    nom: uḥ ū avaḥ
    acc: um ū ūn
    ins: unā ubhyām ubhiḥ
    dat: ave ubhyām ubhyaḥ
    abl: oḥ ubhyām ubhyaḥ
    gen: oḥ voḥ ūnām
    loc: au voḥ uṣu
    voc: o ū avaḥ
kroṣṭu:
  like: śatru
  m:
    nom: ā ārau āraḥ
    acc: āram ārau ūn
    ins: rā/unā . .
    dat: re/ave . .
    abl: uḥ/oḥ . .
    gen: uḥ/oḥ roḥ/voḥ .
    loc: ari/au roḥ/voḥ .
    voc: o ārau āraḥ

dhenu:
  scheme: 15
  like: śatru
  f:
    acc: . . ūḥ
    ins: vā . .
    dat: ave/vai . .
    abl gen: oḥ/vāḥ . .
    loc: au/vām . .

madhu:
  scheme: 16
  like: śatru
  n:
    nom acc: u unī ūni
    dat: une . .
    abl: unaḥ . .
    gen: unaḥ unoḥ .
    loc: uni unoḥ .
    voc: u/o unī ūni
mṛdu:
  like: madhu
  n: { dat: une/ave . ., abl: unaḥ/oḥ . ., gen: unaḥ/oḥ unoḥ/voḥ ., loc: uni/au unoḥ/voḥ . }

vadhū:
  scheme: 17
  drops: ū
  f:
    nom: ūḥ vau vaḥ
    acc: ūm vau ūḥ
    ins: vā ūbhyām ūbhiḥ
    dat: vai ūbhyām ūbhyaḥ
    abl: vāḥ ūbhyām ūbhyaḥ
    gen: vāḥ voḥ ūnām
    loc: vām voḥ ūṣu
    voc: u vau vaḥ

bhū:
  scheme: 18
  drops: ū
  f:
    nom voc: ūḥ uvau uvaḥ
    acc: uvam uvau uvaḥ
    ins: uvā ūbhyām ūbhiḥ
    dat: uve/uvai ūbhyām ūbhyaḥ
    abl: uvaḥ/uvāḥ ūbhyām ūbhyaḥ
    gen: uvaḥ/uvāḥ uvoḥ uvām/ūnām
    loc: uvi/uvām uvoḥ ūṣu
  m: { dat: uve . ., abl: uvaḥ . ., gen: uvaḥ . uvām, loc: uvi . . }
khalapū:
  like: bhū
  m:
    nom voc: ūḥ vau vaḥ
    acc: vam vau vaḥ
    ins: vā . .
    dat: ve . .
    abl: vaḥ . .
    gen: vaḥ voḥ vām
    loc: vi voḥ .

kartṛ:
  scheme: 19
  drops: ṛ
  m:
    nom: ā ārau āraḥ
    acc: āram ārau ṝn
    ins: rā ṛbhyām ṛbhiḥ
    dat: re ṛbhyām ṛbhyaḥ
    abl: uḥ ṛbhyām ṛbhyaḥ
    gen: uḥ roḥ ṝṇām
    loc: ari roḥ ṛṣu
    voc: ar ārau āraḥ
  n:
    nom acc: ṛ ṛṇī ṝṇi
    ins: ṛṇā/rā . .
    dat: ṛṇe/re . .
    abl: ṛṇaḥ/uḥ . .
    gen: ṛṇaḥ/uḥ ṛṇoḥ/roḥ .
    loc: ṛṇi/ari ṛṇoḥ/roḥ .
    voc: ṛ/ar ṛṇī ṝṇi

pitṛ:
  scheme: 20
  like: kartṛ
  m: { nom: ā arau araḥ, acc: aram arau ṝn, voc: ar arau araḥ }
nṛ: { like: pitṛ, m: { gen: . . ṛṇām/ṝṇām } }

mātṛ:
  scheme: 21
  like: pitṛ
  f: { acc: . . ṝḥ }
svasṛ: { like: mātṛ, f: { nom voc: . ārau āraḥ, acc: āram ārau . } }

go:
  scheme: 22
  genders: mf
  drops: o
  mf:
    nom voc: auḥ āvau āvaḥ
    acc: ām āvau āḥ
    ins: avā obhyām obhiḥ
    dat: ave obhyām obhyaḥ
    abl: oḥ obhyām obhyaḥ
    gen: oḥ avoḥ avām
    loc: avi avoḥ oṣu

nau:
  scheme: 23
  drops: au
  fm:
    nom voc: auḥ āvau āvaḥ
    acc: āvam āvau āvaḥ
    ins: āvā aubhyām aubhiḥ
    dat: āve aubhyām aubhyaḥ
    abl: āvaḥ aubhyām aubhyaḥ
    gen: āvaḥ āvoḥ āvām
    loc: āvi āvoḥ auṣu
rai:
  like: nau
  drops: ai
  mf:
    nom voc: āḥ āyau āyaḥ
    acc: āyam āyau āyaḥ
    ins: āyā ābhyām ābhiḥ
    dat: āye ābhyām ābhyaḥ
    abl: āyaḥ ābhyām ābhyaḥ
    gen: āyaḥ āyoḥ āyām
    loc: āyi āyoḥ āsu

# Pairs that the dictionaries cite in the dual.
agnīṣomau:
  like: deva
  drops: au
  compound: a
  m: { nom acc voc: — au —, ins dat abl: — ābhyām —, gen loc: — ayoḥ — }
dampatī:
  like: agni
  drops: ī
  compound: i
  m: { nom acc voc: — ī —, ins dat abl: — ibhyām —, gen loc: — yoḥ — }
mātarapitarau:
  like: pitṛ
  drops: arau
  compound: ṛ
  m: { nom acc voc: — arau —, ins dat abl: — ṛbhyām —, gen loc: — roḥ — }
hotāpotārau:
  like: kartṛ
  drops: ārau
  compound: ṛ
  m: { nom acc voc: — ārau —, ins dat abl: — ṛbhyām —, gen loc: — roḥ — }

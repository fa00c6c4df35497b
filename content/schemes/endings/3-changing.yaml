# Stems that change between a strong and a weak shape. docs/grammar.md describes this format.

rājan:
  scheme: 42
  drops: an
  weak: { an: n, jan: jñ, can: cñ }
  compound: a
  mf:
    nom: ā ānau ānaḥ
    acc: ānam ānau °aḥ
    ins: °ā abhyām abhiḥ
    dat: °e abhyām abhyaḥ
    abl: °aḥ abhyām abhyaḥ
    gen: °aḥ °oḥ °ām
    loc: °i/ani °oḥ asu
    voc: an ānau ānaḥ
pūṣan: { like: rājan, m: &short { nom voc: . anau anaḥ, acc: anam anau . } }

ātman:
  scheme: 43
  like: rājan
  weak: { an: an }
  mf: { loc: °i . . }

nāman:
  scheme: 44
  like: rājan
  n: { nom acc: a °ī/anī āni, voc: a/an °ī/anī āni }

karman:
  scheme: 45
  like: ātman
  n: { nom acc: a °ī āni, voc: a/an °ī āni }

śvan:
  scheme: 46
  like: ātman
  weak: { śvan: śun, yuvan: yūn, maghavan: maghon }
  m: {}
  n: { nom acc: a °ī āni, voc: a/an °ī āni }

vṛtrahan:
  scheme: 47
  like: rājan
  weak: { han: ghn }
  m: *short
  n: { nom acc: a °ī/anī āni, voc: a/an °ī/anī āni }

ahan:
  scheme: 48
  like: nāman
  compound: ar
  n:
    nom acc voc: ar °ī/anī āni
    ins: . obhyām obhiḥ
    dat abl: . obhyām obhyaḥ
    loc: . . aḥsu/assu

pathin:
  scheme: 49
  drops: thin
  compound: thi
  m:
    nom voc: nthāḥ nthānau nthānaḥ
    acc: nthānam nthānau thaḥ
    ins: thā thibhyām thibhiḥ
    dat: the thibhyām thibhyaḥ
    abl: thaḥ thibhyām thibhyaḥ
    gen: thaḥ thoḥ thām
    loc: thi thoḥ thiṣu
ṛbhukṣin:
  like: pathin
  drops: in
  compound: i
  m:
    nom voc: āḥ ānau ānaḥ
    acc: ānam ānau aḥ
    ins: ā ibhyām ibhiḥ
    dat: e ibhyām ibhyaḥ
    abl: aḥ ibhyām ibhyaḥ
    gen: aḥ oḥ ām
    loc: i oḥ iṣu

yogin:
  scheme: 50
  genders: mnf
  drops: in
  compound: i
  m:
    nom: ī inau inaḥ
    acc: inam inau inaḥ
    ins: inā ibhyām ibhiḥ
    dat: ine ibhyām ibhyaḥ
    abl: inaḥ ibhyām ibhyaḥ
    gen: inaḥ inoḥ inām
    loc: ini inoḥ iṣu
    voc: in inau inaḥ
  n: { nom acc: i inī īni, voc: i/in inī īni }

bhagavat:
  scheme: 51
  genders: mnf
  drops: at
  m:
    nom: ān antau antaḥ
    acc: antam antau ataḥ
    ins: atā adbhyām adbhiḥ
    dat: ate adbhyām adbhyaḥ
    abl: ataḥ adbhyām adbhyaḥ
    gen: ataḥ atoḥ atām
    loc: ati atoḥ atsu
    voc: an antau antaḥ
  n: { nom acc voc: at atī anti }

gacchat:
  scheme: 52
  genders: mnf
  drops: t
  m:
    nom voc: n ntau ntaḥ
    acc: ntam ntau taḥ
    ins: tā dbhyām dbhiḥ
    dat: te dbhyām dbhyaḥ
    abl: taḥ dbhyām dbhyaḥ
    gen: taḥ toḥ tām
    loc: ti toḥ tsu
  n: { nom acc voc: t ntī nti }
tudat: { like: gacchat, m: {}, n: { nom acc voc: . ntī/tī . } }
kurvat: { like: gacchat, m: {}, n: { nom acc voc: . tī . } }
dadat: { like: kurvat, m: { nom voc: t tau taḥ, acc: tam tau . }, n: { nom acc voc: . . ti/nti } }

mahat:
  scheme: 53
  genders: mnf
  like: bhagavat
  compound: ā/at
  m: { nom voc: . āntau āntaḥ, acc: āntam āntau . }
  n: { nom acc voc: . . ānti }

śreyas:
  scheme: 54
  genders: mnf
  like: candramas
  m: { nom: ān āṃsau āṃsaḥ, acc: āṃsam āṃsau ., voc: an āṃsau āṃsaḥ }
  n: { nom acc voc: aḥ asī āṃsi }

vidvas:
  scheme: 55
  genders: mnf
  drops: as
  weak:
    {
      vas: uṣ,
      ivas: uṣ,
      īvas: yuṣ,
      uvas: uvuṣ,
      ūvas: ūvuṣ,
      ṛvas: ruṣ,
      ganvas: gmuṣ,
      ghanvas: ghnuṣ,
    }
  compound: at
  m:
    nom: ān āṃsau āṃsaḥ
    acc: āṃsam āṃsau °aḥ
    ins: °ā adbhyām adbhiḥ
    dat: °e adbhyām adbhyaḥ
    abl: °aḥ adbhyām adbhyaḥ
    gen: °aḥ °oḥ °ām
    loc: °i °oḥ atsu
    voc: an āṃsau āṃsaḥ
  n: { nom acc voc: at °ī āṃsi }

pratyañc:
  scheme: 56
  genders: mnf
  drops: ñc
  weak: { añc: āc, āñc: āc, yañc: īc, vañc: ūc, udañc: udīc, tiryañc: tiraśc }
  compound: k
  m:
    nom voc: ṅ ñcau ñcaḥ
    acc: ñcam ñcau °aḥ
    ins: °ā gbhyām gbhiḥ
    dat: °e gbhyām gbhyaḥ
    abl: °aḥ gbhyām gbhyaḥ
    gen: °aḥ °oḥ °ām
    loc: °i °oḥ kṣu
  n: { nom acc voc: k °ī ñci }

puṃs:
  scheme: 57
  drops: ṃs
  compound: m
  m:
    nom: mān māṃsau māṃsaḥ
    acc: māṃsam māṃsau ṃsaḥ
    ins: ṃsā mbhyām mbhiḥ
    dat: ṃse mbhyām mbhyaḥ
    abl: ṃsaḥ mbhyām mbhyaḥ
    gen: ṃsaḥ ṃsoḥ ṃsām
    loc: ṃsi ṃsoḥ ṃsu
    voc: man māṃsau māṃsaḥ
  n: { nom acc voc: m ṃsī māṃsi }

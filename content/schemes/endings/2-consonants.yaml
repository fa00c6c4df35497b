# Stems in consonants that keep one shape. docs/grammar.md describes this format.

marut:
  scheme: 24
  finals: t th
  closesAs: t
  mf:
    nom voc: ∅ au aḥ
    acc: am au aḥ
    ins: ā bhyām bhiḥ
    dat: e bhyām bhyaḥ
    abl: aḥ bhyām bhyaḥ
    gen: aḥ oḥ ām
    loc: i oḥ su

jagat:
  scheme: 25
  like: marut
  n: &neuter { nom acc voc: ∅ ī ~i }

suhṛd: { scheme: 26, like: marut, finals: d, mf: {}, n: *neuter }
pad:
  like: suhṛd
  drops: ad
  compound: at
  m:
    nom voc: āt ādau ādaḥ
    acc: ādam ādau adaḥ
    ins: adā adbhyām adbhiḥ
    dat: ade adbhyām adbhyaḥ
    abl: adaḥ adbhyām adbhyaḥ
    gen: adaḥ adoḥ adām
    loc: adi adoḥ atsu
dvipād:
  like: pad
  drops: ād
  compound: āt
  mf: { ins: . ādbhyām ādbhiḥ, dat abl: . ādbhyām ādbhyaḥ, loc: . . ātsu }
  n: { nom acc voc: āt adī āndi }

samidh: { scheme: 27, like: marut, finals: dh budh bādh gṛdh, fm: {}, n: *neuter }
kakubh: { like: samidh, finals: p b bh dabh gṛbh, closesAs: p, fm: {}, n: {} }

vāc: { scheme: 28, like: marut, finals: c k gh dugh, closesAs: k, fm: {}, n: *neuter }
kruñc: { like: vāc, finals: ñc, closesAs: ṅ, mf: {}, n: {} }

vaṇij: { scheme: 29, like: vāc, finals: j, mf: {}, n: {} }

samrāj: { scheme: 30, like: vaṇij, finals: j jj ḍ, closesAs: ṭ, mf: {}, n: {} }

diś: { scheme: 31, like: vāc, finals: ś ṣ, fm: {}, n: {} }

dviṣ: { scheme: 32, like: samrāj, finals: ṣ kṣ ś ch, mf: {}, n: {} }

kāmaduh: { scheme: 33, like: vāc, finals: h duh druh dah dih, fm: {}, n: {} }
madhulih: { like: kāmaduh, finals: h guh, closesAs: ṭ, mf: {}, n: {} }
upānah: { like: kāmaduh, finals: h, closesAs: t, fm: {} }
havyavah:
  like: madhulih
  weak: { vah: vāh, avah: auh }
  drops: ah
  compound: āṭ
  mf:
    nom voc: āṭ āhau āhaḥ
    acc: āham āhau °aḥ
    ins: °ā āḍbhyām āḍbhiḥ
    dat: °e āḍbhyām āḍbhyaḥ
    abl: °aḥ āḍbhyām āḍbhyaḥ
    gen: °aḥ °oḥ °ām
    loc: °i °oḥ āṭsu
anaḍuh:
  like: upānah
  drops: uh
  compound: ut
  m:
    nom: vān vāhau vāhaḥ
    acc: vāham vāhau uhaḥ
    ins: uhā udbhyām udbhiḥ
    dat: uhe udbhyām udbhyaḥ
    abl: uhaḥ udbhyām udbhyaḥ
    gen: uhaḥ uhoḥ uhām
    loc: uhi uhoḥ utsu
    voc: van vāhau vāhaḥ
  n: { nom acc voc: ut uhī vāṃhi }
turāsāh:
  like: madhulih
  drops: sāh
  compound: ṣāṭ
  mf:
    nom voc: ṣāṭ sāhau sāhaḥ
    acc: sāham sāhau sāhaḥ
    ins: sāhā ṣāḍbhyām ṣāḍbhiḥ
    dat: sāhe ṣāḍbhyām ṣāḍbhyaḥ
    abl: sāhaḥ ṣāḍbhyām ṣāḍbhyaḥ
    gen: sāhaḥ sāhoḥ sāhām
    loc: sāhi sāhoḥ ṣāṭsu
  n: { nom acc voc: ṣāṭ sāhī sāṃhi }

gir: { scheme: 34, like: marut, finals: ir ur r l ṇ m, fm: {}, n: *neuter }

ap:
  scheme: 35
  drops: ap
  f:
    nom voc: — — āpaḥ
    acc: — — apaḥ
    ins: — — adbhiḥ
    dat abl: — — adbhyaḥ
    gen: — — apām
    loc: — — apsu

div:
  scheme: 36
  drops: iv
  compound: yu
  fm:
    nom voc: yauḥ ivau ivaḥ
    acc: ivam/yām ivau ivaḥ
    ins: ivā yubhyām yubhiḥ
    dat: ive yubhyām yubhyaḥ
    abl: ivaḥ yubhyām yubhyaḥ
    gen: ivaḥ ivoḥ ivām
    loc: ivi ivoḥ yuṣu

manas:
  scheme: 37
  drops: as
  n:
    nom acc voc: aḥ asī āṃsi
    ins: asā obhyām obhiḥ
    dat: ase obhyām obhyaḥ
    abl: asaḥ obhyām obhyaḥ
    gen: asaḥ asoḥ asām
    loc: asi asoḥ aḥsu/assu

candramas:
  scheme: 38
  like: manas
  mf: { nom: āḥ asau asaḥ, acc: asam asau asaḥ, voc: aḥ asau asaḥ }
uśanas: { like: candramas, m: { nom: ā . ., voc: an/a/aḥ . . } }

havis:
  scheme: 39
  like: jagat
  finals: is
  n: {}
  mf: { nom voc: ∅ au aḥ, acc: am au aḥ }
bhās: { like: havis, finals: ās, fm: {}, n: {} }

cakṣus: { scheme: 40, like: havis, finals: us os, n: {}, mf: {} }

āśis:
  scheme: 41
  drops: is
  compound: īr
  fm:
    nom voc: īr iṣau iṣaḥ
    acc: iṣam iṣau iṣaḥ
    ins: iṣā īrbhyām īrbhiḥ
    dat: iṣe īrbhyām īrbhyaḥ
    abl: iṣaḥ īrbhyām īrbhyaḥ
    gen: iṣaḥ iṣoḥ iṣām
    loc: iṣi iṣoḥ īḥṣu/īṣṣu

// The personal endings. A table runs 3rd, 2nd, 1st person, each in singular, dual and plural.
import { NUMBERS, PERSONS } from '../features.js';
import { joinWithRetroflexion } from '../internalSandhi.js';

const tables = (active, middle) => ({ active: active.split(' '), middle: middle.split(' ') });

/** With the stem's final a. */
export const THEMATIC_ENDINGS = {
  present: tables(
    'ati ataH anti asi aTaH aTa Ami AvaH AmaH',
    'ate ete ante ase eTe aDve e Avahe Amahe',
  ),
  imperfect: tables(
    'at atAm an aH atam ata am Ava Ama',
    'ata etAm anta aTAH eTAm aDvam e Avahi Amahi',
  ),
  imperative: tables(
    'atu atAm antu a atam ata Ani Ava Ama',
    'atAm etAm antAm asva eTAm aDvam E AvahE AmahE',
  ),
  optative: tables(
    'et etAm eyuH eH etam eta eyam eva ema',
    'eta eyAtAm eran eTAH eyATAm eDvam eya evahi emahi',
  ),
};

/** An ending after '!' takes the strong stem. */
export const ATHEMATIC_ENDINGS = {
  present: tables('!ti taH anti !si TaH Ta !mi vaH maH', 'te Ate ate se ATe Dve e vahe mahe'),
  imperfect: tables('!t tAm an !s tam ta !am va ma', 'ta AtAm ata TAH ATAm Dvam i vahi mahi'),
  imperative: tables(
    '!tu tAm antu hi tam ta !Ani !Ava !Ama',
    'tAm AtAm atAm sva ATAm Dvam !E !AvahE !AmahE',
  ),
  optative: tables(
    'yAt yAtAm yuH yAH yAtam yAta yAm yAva yAma',
    'Ita IyAtAm Iran ITAH IyATAm IDvam Iya Ivahi Imahi',
  ),
};

export const PERIPHRASTIC_FUTURE = 'tA tArO tAraH tAsi tAsTaH tAsTa tAsmi tAsvaH tAsmaH'.split(' ');

export const PERIPHRASTIC_PERFECT = tables(
  'AmAsa/AMcakAra/AMbaBUva AmAsatuH/AMcakratuH AmAsuH/AMcakruH/AMbaBUvuH AmAsiTa AmAsaTuH AmAsa AmAsa AmAsiva AmAsima',
  'AMcakre AMcakrAte AMcakrire AMcakfze AMcakrATe AMcakfQve AMcakre AMcakfvahe AMcakfmahe',
);

const AUGMENTED = {
  a: 'A',
  A: 'A',
  i: 'E',
  I: 'E',
  e: 'E',
  E: 'E',
  u: 'O',
  U: 'O',
  o: 'O',
  f: 'Ar',
};

/** With the augment of the past tenses: agacchat, aicchat, acchindat. */
export const augmented = (stem) =>
  stem[0] in AUGMENTED ? AUGMENTED[stem[0]] + stem.slice(1) : `a${stem.replace(/^C/, 'cC')}`;

/** Nine cells, each of forms joined by '/' or empty, as [{ form, features }]. */
export const finiteForms = (cells, features) =>
  cells.flatMap((cell, index) => {
    const person = PERSONS[Math.floor(index / NUMBERS.length)];
    const own = { person, number: NUMBERS[index % NUMBERS.length], ...features };
    return cell ? cell.split('/').map((form) => ({ form, features: own })) : [];
  });

/** Nine cells made of one base and a table of endings. */
export const withEndings = (base, endings) =>
  endings.map((cell) =>
    cell
      .split('/')
      .map((ending) => joinWithRetroflexion(base, ending))
      .join('/'),
  );

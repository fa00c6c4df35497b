// The corpus's forms, checked against its written text and spelt as sanskrit/sandhi/pausa.js has it.
//
//   forms       the distinct forms, in SLP1
//   formOfWord  for each of the corpus's `words`, an index into `forms`, or -1 if none fits the text
import { repairForms } from '../forms/repair.js';

export const needs = ['corpus'];

export const run = ({ resultOf }) => repairForms(resultOf('corpus'));
export const runStarter = () => null;

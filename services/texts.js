import { createGlossary } from './texts/glossary.js';
import { createSections } from './texts/sections.js';
import { createWordAnalysis } from './texts/wordAnalysis.js';

/** The Gita and the Ramayana: their sections, their names, and the analysis of a word in its place. */
export const createTexts = (dependencies) => ({
  ...createSections(dependencies),
  ...createGlossary(dependencies),
  ...createWordAnalysis(dependencies),
});

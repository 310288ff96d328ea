import { once } from 'es-toolkit';
import { categorySchema } from '../../types/category';
import { yieldToEventLoop } from '../scheduling';
import { createGlossaryCompiler } from './compiler';
import { dataByCategory } from './data';
import { abbreviations } from './data/abbreviations';
import {
  containers,
  descriptors,
  flavors,
  storeBrands,
} from './data/descriptors';
import { synonyms } from './data/synonyms';
import type { Glossary } from './types';

/** The data files are string constants, so nothing is parsed until first use. */
const getCompilation = once(() => {
  const compiler = createGlossaryCompiler();
  const pendingSteps = [
    ...categorySchema.options.map(category => () => {
      const { products, brands, hints } = dataByCategory[category];
      compiler.addTerms(products, 'product', category);
      compiler.addTerms(brands, 'brand', category);
      compiler.addTerms(hints, 'hint', category);
    }),
    () => compiler.addTerms(storeBrands, 'brand', null),
    () => compiler.addTerms(descriptors, 'descriptor', null),
    () => compiler.markSecondaryUse(flavors, 'flavor'),
    () => compiler.markSecondaryUse(containers, 'container'),
    () => compiler.addSynonyms(synonyms),
    () => compiler.addAbbreviations(abbreviations),
    compiler.deriveTerms,
  ];
  return { glossary: compiler.glossary, pendingSteps };
});

export function getGlossary(): Glossary {
  const { glossary, pendingSteps } = getCompilation();
  while (pendingSteps.length > 0) {
    pendingSteps.shift()?.();
  }
  return glossary;
}

/** Compiles one data file per task, so that a later `getGlossary` does not block. */
export async function preloadGlossary(): Promise<void> {
  const { pendingSteps } = getCompilation();
  while (pendingSteps.length > 0) {
    pendingSteps.shift()?.();
    await yieldToEventLoop();
  }
}

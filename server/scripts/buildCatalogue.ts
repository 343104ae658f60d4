import { writeFileSync } from 'node:fs';

import { CatalogueContentError, compileCatalogue } from '../src/catalogue/compileCatalogue';
import { BUILT_CATALOGUE_PATHS, readCatalogueContent } from '../src/catalogue/contentFiles';

try {
  const catalogue = compileCatalogue(readCatalogueContent());
  for (const outputPath of BUILT_CATALOGUE_PATHS) {
    writeFileSync(outputPath, `${JSON.stringify(catalogue)}\n`);
  }
  console.log(`Built catalogue ${catalogue.version} with ${catalogue.meals.length} recipes.`);
} catch (error) {
  if (!(error instanceof CatalogueContentError)) throw error;
  console.error(`The catalogue was not built:\n${error.message}`);
  process.exitCode = 1;
}

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../paths';
import type { CatalogueContent, ContentFile } from './compileCatalogue';

const CONTENT_DIRECTORY = path.join(SERVER_DIRECTORY, 'content/catalogue');

/** The server publishes the first copy. The app bundles the second for its first launch. */
export const BUILT_CATALOGUE_PATHS = [
  path.join(CONTENT_DIRECTORY, 'catalogue.generated.json'),
  path.join(SERVER_DIRECTORY, '../mobile/src/features/plan/catalogue/catalogue.generated.json'),
];

function readContentFile(relativePath: string): ContentFile {
  const text = readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8');
  return { path: relativePath, text };
}

export function readCatalogueContent(): CatalogueContent {
  const recipeFileNames = readdirSync(path.join(CONTENT_DIRECTORY, 'recipes'))
    .filter((fileName) => /\.ya?ml$/.test(fileName))
    .sort();
  return {
    settings: readContentFile('catalogue.yaml'),
    ingredients: readContentFile('ingredients.yaml'),
    recipes: recipeFileNames.map((fileName) => readContentFile(`recipes/${fileName}`)),
  };
}

import { catalogueSchema, type Catalogue } from '@evenweek/domain';

import type { Environment } from '../environment';

export interface CatalogueDependencies {
  loadCatalogue: () => Promise<Catalogue>;
}

export async function loadBuiltCatalogue(): Promise<Catalogue> {
  const module = await import('../../content/catalogue/catalogue.generated.json');
  return catalogueSchema.parse(module.default);
}

export function createCatalogueDependencies(_environment: Environment): CatalogueDependencies {
  return { loadCatalogue: loadBuiltCatalogue };
}

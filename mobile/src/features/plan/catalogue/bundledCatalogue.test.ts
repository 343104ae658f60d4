import { catalogueSchema } from '@evenweek/domain';

import bundledCatalogue from './catalogue.generated.json';

test('the bundled catalogue passes its schema unchanged', () => {
  expect(catalogueSchema.parse(bundledCatalogue)).toEqual(bundledCatalogue);
});

import type { ServerDependencies } from '../../../server/src/dependencies';
import type { PhotoAnalyzer } from '../../../server/src/meals/photos/photoAnalyzer';

/** Never looks at the photo. Its first item says so on the result sheet. */
const fakePhotoAnalyzer: PhotoAnalyzer = {
  identifyFoods: async () => [
    { name: 'Simulated result (dev)', grams: 1, kcalPer100g: 0, proteinPer100g: 0 },
    { name: 'grilled salmon', grams: 120, kcalPer100g: 200, proteinPer100g: 22 },
    { name: 'brown rice', grams: 130, kcalPer100g: 120, proteinPer100g: 3 },
    { name: 'broccoli', grams: 90, kcalPer100g: 35, proteinPer100g: 3 },
  ],
};

/** A configured vision model takes precedence over the fake. */
export function createMealFakes(dependencies: ServerDependencies): Partial<ServerDependencies> {
  return { photoAnalyzer: dependencies.photoAnalyzer ?? fakePhotoAnalyzer };
}

import type { Environment } from '../environment';

export interface MealDependencies {
  photoAnalyzer: object | null;
}

export function createMealDependencies(_environment: Environment): MealDependencies {
  return { photoAnalyzer: null };
}

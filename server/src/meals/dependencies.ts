import type { Environment } from '../environment';
import { readModelServerSettings } from '../modelServer/modelServer';
import { createModelPhotoAnalyzer, type PhotoAnalyzer } from './photos/photoAnalyzer';

export interface MealDependencies {
  photoAnalyzer: PhotoAnalyzer | null;
}

/** Photo analysis needs MODEL_SERVER_VISION_MODEL too: a text-only model would invent the foods. */
export function createMealDependencies(environment: Environment): MealDependencies {
  const settings = readModelServerSettings(environment);
  return {
    photoAnalyzer: settings?.visionModel
      ? createModelPhotoAnalyzer(settings, settings.visionModel)
      : null,
  };
}

import { MEAL_ART_SCHEME, type Course, type MealTemplate } from '@evenweek/domain';
import { Image } from 'expo-image';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ImageStyle } from 'react-native';

import { Icon, RADIUS, useTheme, type ColorName } from '@/design';

import { MEAL_ART } from './catalogue/mealArt.generated';

const COURSE_TINTS: Record<Course, readonly ColorName[]> = {
  breakfast: ['gentleTint', 'waterTint'],
  main: ['fullTint', 'waterTint', 'fibreTint'],
  snack: ['waterTint', 'primarySoft'],
  top_up: ['primarySoft'],
};

const tileStyles = StyleSheet.create({
  frame: {
    width: 68,
    height: 68,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dish: { width: 52, height: 52 },
  firstGarnish: { position: 'absolute', right: 3, bottom: 3, width: 25, height: 25 },
});
const heroStyles = StyleSheet.create({
  frame: { height: 196, borderRadius: RADIUS.lg, alignItems: 'center', justifyContent: 'center' },
  dish: { width: 148, height: 148 },
  firstGarnish: {
    position: 'absolute',
    left: '50%',
    marginLeft: 66,
    bottom: 22,
    width: 62,
    height: 62,
  },
  secondGarnish: {
    position: 'absolute',
    right: '50%',
    marginRight: 76,
    top: 24,
    width: 50,
    height: 50,
  },
});

const TILE_LAYERS: readonly ImageStyle[] = [tileStyles.dish, tileStyles.firstGarnish];
const HERO_LAYERS: readonly ImageStyle[] = [
  heroStyles.dish,
  heroStyles.firstGarnish,
  heroStyles.secondGarnish,
];

/** Skips the images that a newer catalogue names and this version of the app lacks. */
function listImageSources(imageUrl: string): number[] {
  const names = imageUrl.slice(MEAL_ART_SCHEME.length).split(',');
  return names.flatMap((name) => MEAL_ART[name] ?? []);
}

/** Shows the dish with its main ingredients, on a tinted tile. */
export function MealArt({
  meal,
  isHero = false,
}: {
  meal: MealTemplate;
  isHero?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const layers = isHero ? HERO_LAYERS : TILE_LAYERS;
  const sources = listImageSources(meal.imageUrl).slice(0, layers.length);
  const tints = COURSE_TINTS[meal.course];
  const tint = tints[meal.id.length % tints.length] ?? 'primarySoft';
  return (
    <View
      aria-hidden
      style={[isHero ? heroStyles.frame : tileStyles.frame, { backgroundColor: colors[tint] }]}
    >
      {sources.length === 0 && <Icon icon={Utensils} color="primary" size={isHero ? 64 : 28} />}
      {sources.map((source, index) => (
        <Image key={index} source={source} alt="" contentFit="contain" style={layers[index]} />
      ))}
    </View>
  );
}

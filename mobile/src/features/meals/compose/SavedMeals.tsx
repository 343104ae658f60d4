import { sumNutrients, type FavouriteMeal, type MealLog } from '@evenweek/domain';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { EmptyState, IconButton, ListCard, SectionHeader, Skeleton } from '@/design';

import { listLoggedItems, type ReviewInput } from '../mealDraft';
import { MealRow } from '../MealRow';
import { useFavouriteMeals, useRecentMeals } from '../queries';

export type SavedMeal = ReviewInput & { title: string };

interface SavedMealsProps {
  /** Opens the meal for changes. */
  onOpen: (meal: SavedMeal) => void;
  /** Logs the meal as it is. */
  onLog: (meal: SavedMeal) => Promise<void>;
}

function copyFavourite({ title, items }: FavouriteMeal): SavedMeal {
  return { title, items, source: 'manual' };
}

function copyMealLog(mealLog: MealLog): SavedMeal {
  const { title, source, mealId } = mealLog;
  return {
    title,
    mealId,
    items: listLoggedItems(mealLog),
    source: source === 'plan' ? source : 'manual',
  };
}

function MealSection({
  title,
  meals,
  onOpen,
  onLog,
}: SavedMealsProps & { title: string; meals: SavedMeal[] }): ReactNode {
  if (meals.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {meals.map((meal) => (
          <MealRow
            key={meal.title}
            title={meal.title}
            nutrients={sumNutrients(meal.items)}
            onPress={() => onOpen(meal)}
            trailing={
              <IconButton
                icon={Plus}
                variant="soft"
                accessibilityLabel={`Log ${meal.title}`}
                onPress={() => onLog(meal)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

export function SavedMeals(handlers: SavedMealsProps): ReactNode {
  const favourites = useFavouriteMeals();
  const recentMeals = useRecentMeals();
  if (!favourites || !recentMeals) return <Skeleton height={160} />;
  if (favourites.length === 0 && recentMeals.length === 0)
    return (
      <EmptyState
        icon={History}
        title="Next time, one tap"
        message="Meals you log or star appear here, ready to log again even offline."
      />
    );

  const otherMeals = recentMeals.filter(
    ({ title }) => !favourites.some((favourite) => favourite.title === title),
  );
  return (
    <>
      <MealSection title="Favourites" meals={favourites.map(copyFavourite)} {...handlers} />
      <MealSection title="Recent" meals={otherMeals.map(copyMealLog)} {...handlers} />
    </>
  );
}

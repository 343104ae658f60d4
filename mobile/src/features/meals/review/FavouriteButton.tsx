import { createDeletion, createSave } from '@evenweek/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { useStore } from '@/db/store';
import { IconButton } from '@/design';
import { writeWithUndo } from '@/features/undo/undo';

import { getReviewTitle, listEatenItems, parseGrams } from './resolveReview';
import type { MealReview } from '../mealDraft';
import { getFavouriteId, useFavouriteMeals } from '../queries';

export function FavouriteButton({ review }: { review: MealReview }): ReactNode {
  const store = useStore();
  const title = getReviewTitle(review);
  const favourite = useFavouriteMeals()?.find(
    (meal) => getFavouriteId(meal.title) === getFavouriteId(title),
  );
  const isComplete =
    review.items.length > 0 && review.items.every((item) => parseGrams(item).isValid);

  function toggleFavourite(): Promise<void> {
    if (favourite)
      return writeWithUndo(
        store,
        [createDeletion('favouriteMeal', favourite.id)],
        'Removed from favourites',
      );
    const meal = { id: getFavouriteId(title), title, items: listEatenItems(review) };
    return writeWithUndo(store, [createSave('favouriteMeal', meal)], 'Added to favourites');
  }

  return (
    <IconButton
      icon={Star}
      variant={favourite ? 'primary' : 'outline'}
      accessibilityLabel={favourite ? 'Remove from favourites' : 'Add to favourites'}
      isDisabled={!isComplete}
      onPress={toggleFavourite}
    />
  );
}

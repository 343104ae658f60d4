import {
  applyOffer,
  createSave,
  DIET_LABELS,
  formatAllergy,
  isOfferApplied,
  type PreferenceOffer,
} from '@evenweek/domain';
import Check from 'lucide-react-native/icons/check';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { useStore } from '@/db/store';
import { readPreferences, usePreferences } from '@/features/profile/queries';
import { showUndoToast } from '@/features/undo/undo';

import { ActionRow } from './ActionRow';

/** Offers to copy a stated allergy or diet into the food preferences, which the meal plan follows. */
export function PreferenceOfferRow({ offer }: { offer: PreferenceOffer }): ReactNode {
  const store = useStore();
  const preferences = usePreferences();
  if (!preferences) return null;
  const detail =
    offer.type === 'setDiet'
      ? `Diet: ${DIET_LABELS[offer.diet]}`
      : `Allergy: ${formatAllergy(offer.allergy)}`;
  if (isOfferApplied(offer, preferences))
    return <ActionRow icon={Check} title="In your food preferences" detail={detail} />;

  async function acceptOffer(): Promise<void> {
    const undoWrites = await store.writeRecords(async (db) => [
      createSave('preferences', applyOffer(offer, await readPreferences(db))),
    ]);
    showUndoToast(store, undoWrites, 'Food preferences updated');
  }

  return (
    <ActionRow
      icon={Utensils}
      title="Use in your meal plan too?"
      detail={detail}
      action={{
        label: 'Add',
        accessibilityLabel: `Add to food preferences, ${detail}`,
        onPress: acceptOffer,
      }}
    />
  );
}

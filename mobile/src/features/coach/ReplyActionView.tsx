import { createDeletion, createSave, type ReplyAction } from '@evenweek/domain';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button } from '@/design';
import { ActionRow } from '@/features/memory/ActionRow';
import { PreferenceOfferRow } from '@/features/memory/PreferenceOfferRow';
import { useMemoryItems } from '@/features/memory/queries';
import { useProfile } from '@/features/profile/queries';
import { writeWithUndo } from '@/features/undo/undo';
import { useServices } from '@/services/services';

function SavedMemoryRow({ memoryId, text }: { memoryId: string; text: string }): ReactNode {
  const store = useStore();
  const items = useMemoryItems();
  if (!items) return null;
  const item = items.find(({ id }) => id === memoryId);
  if (!item) return <ActionRow icon={BookmarkX} title="Removed from Memory" detail={text} />;
  return (
    <ActionRow
      icon={Bookmark}
      title="Saved to Memory"
      detail={item.text}
      action={{
        label: 'Undo',
        accessibilityLabel: `Undo saving ${item.text}`,
        onPress: () => store.writeRecords([createDeletion('memoryItem', memoryId)]),
      }}
    />
  );
}

function PregnancyConfirmation(): ReactNode {
  const store = useStore();
  const profile = useProfile();
  if (profile.isPregnantOrBreastfeeding)
    return (
      <ActionRow
        icon={Check}
        title="Weight goal paused"
        detail="You can change this in Settings."
      />
    );
  const writes = [createSave('profile', { ...profile, isPregnantOrBreastfeeding: true })];
  return (
    <Button
      label="I’m pregnant or breastfeeding"
      variant="soft"
      isCompact
      onPress={() =>
        writeWithUndo(store, writes, 'Weight goal, calorie deficit and gentle days paused')
      }
    />
  );
}

export function ReplyActionView({ action }: { action: ReplyAction }): ReactNode {
  const { openUrl } = useServices();
  switch (action.type) {
    case 'call':
      return (
        <Button
          label={action.label}
          icon={Phone}
          variant="danger"
          onPress={() => openUrl(`tel:${action.phoneNumber.replace(/\D/g, '')}`)}
        />
      );
    case 'memorySaved':
      return <SavedMemoryRow memoryId={action.memoryId} text={action.text} />;
    case 'addAllergy':
    case 'setDiet':
      return <PreferenceOfferRow offer={action} />;
    case 'confirmPregnancy':
      return <PregnancyConfirmation />;
    case 'ask':
      // Suggested questions are shown above the composer.
      return null;
  }
}

import {
  createDeletion,
  formatRelativeDate,
  getLocalDate,
  listPreferenceOffers,
  type MemoryItem,
  type Preferences,
} from '@evenweek/domain';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useStore } from '@/db/store';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  Skeleton,
  SPACING,
  Text,
} from '@/design';
import { usePreferences } from '@/features/profile/queries';
import { writeWithUndo } from '@/features/undo/undo';
import { useTimeZone, useToday } from '@/services/clock';

import { PreferenceOfferRow } from './PreferenceOfferRow';
import { useMemoryItems } from './queries';

/** Larger text needs the width of the icon. */
const MAX_ICON_FONT_SCALE = 1.3;

function MemoryRow({
  item,
  preferences,
}: {
  item: MemoryItem;
  preferences: Preferences;
}): ReactNode {
  const store = useStore();
  const savedDate = formatRelativeDate(getLocalDate(item.createdAtMs, useTimeZone()), useToday());
  const { fontScale } = useWindowDimensions();
  const icon = item.source === 'coach' ? Sparkles : Bookmark;
  const offers = listPreferenceOffers(item.text, preferences);
  return (
    <Column gap="xs" style={offers.length > 0 && styles.withOffers}>
      <ListRow
        icon={fontScale > MAX_ICON_FONT_SCALE ? undefined : icon}
        title={item.text}
        subtitle={`${item.source === 'coach' ? 'Saved by Nora' : 'Added by you'} · ${savedDate}`}
        onPress={() => router.push({ pathname: '/memory/edit', params: { id: item.id } })}
        trailing={
          <IconButton
            icon={Trash}
            variant="muted"
            accessibilityLabel={`Delete ${item.text}`}
            onPress={() =>
              writeWithUndo(
                store,
                [createDeletion('memoryItem', item.id)],
                'Nora has forgotten that',
              )
            }
          />
        }
      />
      {offers.map((offer) => (
        <PreferenceOfferRow key={JSON.stringify(offer)} offer={offer} />
      ))}
    </Column>
  );
}

function MemoryList(): ReactNode {
  const items = useMemoryItems();
  const preferences = usePreferences();
  if (!items || !preferences) return <Skeleton height={200} />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon={Bookmark}
        title="Nothing remembered yet"
        message="Tell Nora about your diet, allergies or routine in the chat, or add something here. She’ll use it in her answers."
      />
    );
  }
  return (
    <>
      <Text color="textMuted" style={styles.introduction}>
        Nora reads these before every answer. Tap one to change it.
      </Text>
      <ListCard>
        {items.map((item) => (
          <MemoryRow key={item.id} item={item} preferences={preferences} />
        ))}
      </ListCard>
    </>
  );
}

export function MemoryScreen(): ReactNode {
  return (
    <Screen
      title="Memory"
      footer={
        <Button label="Add a memory" icon={Plus} onPress={() => router.push('/memory/edit')} />
      }
    >
      <MemoryList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
  withOffers: { paddingBottom: SPACING.md },
});

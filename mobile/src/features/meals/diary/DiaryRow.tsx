import type { MealLog } from '@evenweek/domain';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStore } from '@/db/store';
import { formatClockTime, IconButton, IconTile, RADIUS, SPACING } from '@/design';

import { deleteMeal } from '../deleteMeal';
import { MealRow } from '../MealRow';
import { useMealPhotoSource } from '../photos/MealPhoto';

const THUMBNAIL_SIZE = 48;

export function DiaryRow({ mealLog }: { mealLog: MealLog }): ReactNode {
  const store = useStore();
  const { id, title, photoUrl, eatenAtMs } = mealLog;
  const photoSource = useMealPhotoSource(id, photoUrl);
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <MealRow
      title={title}
      caption={formatClockTime(eatenAtMs)}
      nutrients={mealLog}
      onPress={() => router.push({ pathname: '/meal/log', params: { id } })}
      leading={
        photoSource && photoSource.uri !== failedUri ? (
          <Image
            source={photoSource}
            accessibilityLabel="Photo of the meal"
            cachePolicy="memory"
            onError={() => setFailedUri(photoSource.uri)}
            style={styles.thumbnail}
          />
        ) : (
          <IconTile icon={Utensils} tone="protein" size={THUMBNAIL_SIZE} />
        )
      }
      trailing={
        <IconButton
          icon={Trash}
          accessibilityLabel={`Delete ${title}`}
          onPress={() => deleteMeal(store, id)}
          style={styles.deleteButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.md },
  deleteButton: { marginHorizontal: -SPACING.sm },
});

import { Image, type ImageSource } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApi } from '@/api/client';
import { useLocalValue } from '@/db/localValues';
import { createThemedStyles, IconButton, RADIUS, SPACING } from '@/design';

import { getLocalPhotoValue } from './localPhotos';

/** A meal's `photoUrl` can come from an imported file, and the bearer token must reach only our server. */
const PHOTO_URL_PATTERN = /^\/media\/[\da-f-]{36}$/;

/** Returns this device's copy of the photo, or else the server's, or null. */
export function useMealPhotoSource(mealLogId: string, photoUrl: string | null): ImageSource | null {
  const { baseUrl, token } = useApi();
  const jpegBase64 = useLocalValue(getLocalPhotoValue(mealLogId));
  if (jpegBase64) return { uri: `data:image/jpeg;base64,${jpegBase64}` };
  if (jpegBase64 === undefined || !photoUrl || !PHOTO_URL_PATTERN.test(photoUrl)) return null;
  return {
    uri: `${baseUrl.replace(/\/$/, '')}${photoUrl}`,
    headers: { Authorization: `Bearer ${token}` },
  };
}

interface MealPhotoProps {
  mealLogId: string;
  photoUrl: string | null;
  onRemove: () => unknown;
}

export function MealPhoto({ mealLogId, photoUrl, onRemove }: MealPhotoProps): ReactNode {
  const styles = useStyles();
  const source = useMealPhotoSource(mealLogId, photoUrl);
  return (
    <View style={styles.frame}>
      <Image
        source={source}
        accessibilityLabel="Photo of your meal"
        cachePolicy="memory"
        style={styles.image}
      />
      <IconButton
        icon={X}
        variant="outline"
        accessibilityLabel="Remove photo"
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: 180,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.border,
  },
  image: { flex: 1 },
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));

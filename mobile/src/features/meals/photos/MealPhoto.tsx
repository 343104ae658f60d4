import { Image, type ImageSource } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useApi } from '@/api/client';
import { useLocalValue } from '@/db/localValues';
import { createThemedStyles, Icon, IconButton, RADIUS, SPACING, Text } from '@/design';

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
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View style={styles.frame}>
      {source && source.uri === failedUri ? (
        <View style={styles.placeholder}>
          <Icon icon={ImageOff} color="text" />
          <Text variant="caption">Couldn’t load this photo</Text>
        </View>
      ) : (
        <Image
          source={source}
          accessibilityLabel="Photo of your meal"
          cachePolicy="memory"
          onError={() => setFailedUri(source?.uri)}
          style={styles.image}
        />
      )}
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
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));

import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, Row, SIZE, SPACING, Text, Touchable } from '@/design';

const METHODS = [
  { method: 'camera', label: 'Camera', icon: Camera },
  { method: 'library', label: 'Photos', icon: Images },
  { method: 'search', label: 'Search', icon: Search },
  { method: 'plan', label: 'Plan', icon: Utensils },
  { method: 'manual', label: 'Manual', icon: PencilLine },
] as const;

export type EntryMethod = (typeof METHODS)[number]['method'];

export function MethodTiles({
  onSelect,
}: {
  onSelect: (method: EntryMethod) => unknown;
}): ReactNode {
  return (
    <Row gap="xs" isWrapping isSpaced>
      {METHODS.map(({ method, label, icon }) => (
        <Touchable
          key={method}
          accessibilityLabel={label}
          onPress={() => onSelect(method)}
          style={styles.tile}
        >
          <IconTile icon={icon} size={SIZE.touchTarget} />
          <Text variant="caption">{label}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs } });

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { createThemedStyles } from '../theme';
import { SPACING } from '../tokens';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_GRID_TILE_WIDTH = 128;

interface OptionTileProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => unknown;
  role?: 'radio' | 'checkbox';
  /** Shares a wrapping row with other tiles. */
  isInGrid?: boolean;
}

/** A large choice with room for a second line. */
export function OptionTile({
  title,
  subtitle,
  isSelected,
  onPress,
  role = 'radio',
  isInGrid,
}: OptionTileProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      pressedScale={0.98}
      style={[
        styles.tile,
        isInGrid && [styles.gridTile, { minWidth: MIN_GRID_TILE_WIDTH * fontScale }],
        isSelected && styles.selected,
      ]}
    >
      <Column isFlexible>
        <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {!isInGrid && (
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'primary' : 'textMuted'}
          size={22}
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: 18,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  gridTile: { flexGrow: 1, flexBasis: '45%', alignSelf: 'stretch', paddingHorizontal: SPACING.md },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));

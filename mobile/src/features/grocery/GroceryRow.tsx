import type { GroceryLine } from '@evenweek/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Column,
  createThemedStyles,
  Icon,
  IconButton,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  Text,
  Touchable,
  useIsNarrow,
} from '@/design';
import { useKitchenUnits } from '@/features/plan/useKitchenUnits';

import { describeLine, formatLineAmount, isStillNeeded } from './groceryText';

/** Below this, the amount goes under the name. */
const MIN_SINGLE_LINE_WIDTH = 260;

interface GroceryRowProps {
  line: GroceryLine;
  onToggle: () => unknown;
  onDelete: () => unknown;
}

export function GroceryRow({ line, onToggle, onDelete }: GroceryRowProps): ReactNode {
  const styles = useStyles();
  const units = useKitchenUnits();
  const isNarrow = useIsNarrow(MIN_SINGLE_LINE_WIDTH);
  const amount = formatLineAmount(line, units);
  const detail = describeLine(line, units);
  const isDone = !isStillNeeded(line);
  const color = isDone ? 'textMuted' : 'text';
  const amountText = amount !== '' && (
    <Text variant="bodyStrong" color={color}>
      {amount}
    </Text>
  );
  return (
    <Row gap="xxs">
      <Touchable
        role="checkbox"
        aria-checked={line.checked}
        accessibilityLabel={[line.name, amount, detail].filter(Boolean).join(', ')}
        onPress={onToggle}
        pressedScale={0.99}
        style={styles.row}
      >
        <View style={[styles.box, line.checked && styles.checkedBox]}>
          {line.checked && <Icon icon={Check} color="onPrimary" size={SIZE.iconSmall} />}
        </View>
        <Column isFlexible>
          <Text color={color} style={isDone && styles.struck}>
            {line.name}
          </Text>
          {isNarrow && amountText}
          {detail && (
            <Text variant="caption" color={line.extraQty > 0 ? 'full' : 'textMuted'}>
              {detail}
            </Text>
          )}
        </Column>
        {!isNarrow && amountText}
      </Touchable>
      {line.custom && (
        <IconButton
          icon={X}
          accessibilityLabel={`Remove ${line.name}`}
          onPress={onDelete}
          style={styles.removeButton}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flex: 1,
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  struck: { textDecorationLine: 'line-through' },
  removeButton: { marginRight: -SPACING.md },
}));

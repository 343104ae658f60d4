import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  IconButton,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  Text,
  TONES,
  Touchable,
  useTheme,
  type Tone,
} from '@/design';

import type { ChartWindow } from './chartWindow';

/** An arrow keeps some of the previous window in view. */
const PAGE_SHARE = 7 / 9;

export function PeriodNavigator({
  chartWindow,
  period,
  onPan,
}: {
  chartWindow: ChartWindow;
  period: string;
  onPan: (endMs: number) => void;
}): ReactNode {
  const styles = useStyles();
  const { endMs, spanMs, earliestEndMs, latestEndMs } = chartWindow;
  const isPanned = endMs < latestEndMs;
  const periodText = (
    <Text variant="captionStrong" isCentered>
      {period}
    </Text>
  );
  return (
    <Row gap="xxs" style={styles.navigator}>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel="Earlier"
        isDisabled={endMs <= earliestEndMs}
        onPress={() => onPan(endMs - spanMs * PAGE_SHARE)}
      />
      {isPanned ? (
        <Touchable
          accessibilityLabel="Back to today"
          onPress={() => onPan(latestEndMs)}
          style={styles.period}
        >
          {periodText}
          <Text variant="captionStrong" color="primary" isCentered>
            Back to today
          </Text>
        </Touchable>
      ) : (
        <View style={styles.period}>{periodText}</View>
      )}
      <IconButton
        icon={ChevronRight}
        accessibilityLabel="Later"
        isDisabled={!isPanned}
        onPress={() => onPan(endMs + spanMs * PAGE_SHARE)}
      />
    </Row>
  );
}

interface ChartToggleProps {
  label: string;
  tone: Tone;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch for one layer of the chart, with that layer's colour as its key. */
export function ChartToggle({ label, tone, isOn, onChange }: ChartToggleProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = colors[TONES[tone].color];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      accessibilityLabel={label}
      onPress={() => onChange(!isOn)}
      style={styles.toggleTarget}
    >
      <View
        style={[
          styles.toggle,
          isOn && { borderColor: color, backgroundColor: colors[TONES[tone].tint] },
        ]}
      >
        <View style={[styles.key, { borderColor: color }, isOn && { backgroundColor: color }]} />
        <Text variant="captionStrong" style={styles.toggleLabel}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  navigator: { marginHorizontal: -SPACING.md, marginTop: -SPACING.xs },
  period: { flex: 1, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  toggleTarget: { flexGrow: 1, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  toggleLabel: { fontSize: 12 },
  key: { width: 9, height: 9, borderRadius: RADIUS.pill, borderWidth: 1.5 },
}));

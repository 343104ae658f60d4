import { formatLocalDate, type DayPlan, type LocalDate } from '@evenweek/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, playHaptic, SIZE, SPACING, Text, TONES, Touchable, useTheme } from '@/design';

import { TAG_CONTENT } from './planText';

interface WeekStripProps {
  week: readonly DayPlan[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekStrip({ week, selectedDate, onSelect }: WeekStripProps): ReactNode {
  const { colors } = useTheme();

  function selectDate(date: LocalDate): void {
    playHaptic('selected');
    onSelect(date);
  }

  return (
    <View role="tablist" aria-label="Days" style={styles.strip}>
      {week.map(({ date, tag }) => {
        const { label, icon, tone } = TAG_CONTENT[tag];
        const toneColor = TONES[tone].color;
        const isSelected = date === selectedDate;
        const textColor = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={`${formatLocalDate(date, 'EEEE d MMMM')}, ${label}`}
            onPress={() => selectDate(date)}
            style={styles.target}
          >
            <View
              style={[styles.day, { backgroundColor: colors[isSelected ? toneColor : 'surface'] }]}
            >
              <Text variant="label" color={textColor} maxFontSizeMultiplier={1.3}>
                {formatLocalDate(date, 'EEE')}
              </Text>
              <Text variant="cardTitle" color={textColor} maxFontSizeMultiplier={1.3}>
                {formatLocalDate(date, 'd')}
              </Text>
              <Icon
                icon={icon}
                color={isSelected ? 'onPrimary' : toneColor}
                size={SIZE.iconSmall}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.xxs },
  target: { flex: 1, paddingHorizontal: SPACING.xxs },
  day: { alignItems: 'center', gap: SPACING.xxs, paddingVertical: 10, borderRadius: 18 },
});

import { formatMeasurement, MEASUREMENT_LABELS, type MeasurementType } from '@evenweek/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconTile, Row, SPACING, Text, TouchableCard, type Tone } from '@/design';
import { useProfile } from '@/features/profile/queries';

import { MEASUREMENT_KINDS } from './measurement/measurementKinds';
import type { LatestMeasurements } from './measurement/queries';

/** Each tone matches the colour of the series on the timeline. */
const TILES: readonly { type: MeasurementType; tone: Tone }[] = [
  { type: 'waist_cm', tone: 'water' },
  { type: 'strength_kg', tone: 'protein' },
  { type: 'steps', tone: 'fibre' },
];
const MIN_TILE_WIDTH = 84;

export function MeasurementTiles({
  latest,
  onAdd,
}: {
  latest: LatestMeasurements;
  onAdd: (type: MeasurementType) => void;
}): ReactNode {
  const profile = useProfile();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" isWrapping style={styles.row}>
      {TILES.map(({ type, tone }) => {
        const entry = latest[type];
        const label = MEASUREMENT_LABELS[type];
        const value = entry && formatMeasurement(type, entry.value, profile);
        return (
          <TouchableCard
            key={type}
            accessibilityLabel={value ? `${label}, ${value}` : `Add ${label.toLowerCase()}`}
            onPress={() =>
              entry
                ? router.push({ pathname: '/measurement/history', params: { type } })
                : onAdd(type)
            }
            style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            <IconTile icon={MEASUREMENT_KINDS[type].icon} tone={tone} size={34} />
            <View>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text variant="cardTitle" color={value ? 'text' : 'primary'}>
                {value ?? 'Add'}
              </Text>
            </View>
          </TouchableCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
});

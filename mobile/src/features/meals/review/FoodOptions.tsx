import {
  findPortionCount,
  formatNumber,
  formatPortionCount,
  RANGES,
  roundTo,
  type FoodPortion,
} from '@evenweek/domain';
import Minus from 'lucide-react-native/icons/minus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, Column, IconButton, Row, SPACING, Text } from '@/design';

import { getServedItem } from './resolveReview';
import type { DraftItem } from '../mealDraft';

const PORTION_STEP = 0.5;

interface FoodOptionsProps {
  item: DraftItem;
  onGramsChange: (gramsText: string) => void;
  onChangeFood: () => void;
  onEditFigures: () => void;
  onRemove: () => void;
}

function PortionPicker({
  item,
  onGramsChange,
}: Pick<FoodOptionsProps, 'item' | 'onGramsChange'>): ReactNode {
  const { portions = [] } = item.base;
  const { grams } = getServedItem(item);
  const [portion, setPortion] = useState(findPortionCount(portions, grams)?.portion ?? portions[0]);
  if (!portion) return null;
  const count = grams / portion.grams;
  const stepCount = roundTo(count / PORTION_STEP, 1);

  function applyPortion(nextPortion: FoodPortion, nextCount: number): void {
    setPortion(nextPortion);
    onGramsChange(
      String(Math.min(roundTo(nextPortion.grams * nextCount, 1), RANGES.foodGrams.maximum)),
    );
  }

  return (
    <>
      <Row>
        <IconButton
          icon={Minus}
          variant="soft"
          accessibilityLabel="Smaller portion"
          isDisabled={stepCount <= 1}
          onPress={() => applyPortion(portion, (Math.ceil(stepCount) - 1) * PORTION_STEP)}
        />
        <Column isFlexible>
          <Text variant="cardTitle" isCentered isTabular aria-live="polite">
            {formatPortionCount({ portion, count })}
          </Text>
        </Column>
        <IconButton
          icon={Plus}
          variant="soft"
          accessibilityLabel="Larger portion"
          onPress={() => applyPortion(portion, (Math.floor(stepCount) + 1) * PORTION_STEP)}
        />
      </Row>
      {portions.length > 1 && (
        <Row isWrapping role="radiogroup" aria-label="Portion">
          {portions.map((option) => (
            <Chip
              key={option.label}
              role="radio"
              label={`1 ${option.label} · ${formatNumber(option.grams, 1)} g`}
              isSelected={option.label === portion.label}
              onPress={() => applyPortion(option, 1)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

export function FoodOptions({
  item,
  onGramsChange,
  onChangeFood,
  onEditFigures,
  onRemove,
}: FoodOptionsProps): ReactNode {
  return (
    <Column gap="md" style={styles.options}>
      {item.base.grams > 0 && (
        <PortionPicker key={item.base.name} item={item} onGramsChange={onGramsChange} />
      )}
      <Row isWrapping>
        <Chip
          label="Change"
          accessibilityLabel="Change food"
          icon={Replace}
          onPress={onChangeFood}
        />
        <Chip
          label="Edit"
          accessibilityLabel="Edit figures"
          icon={PencilLine}
          onPress={onEditFigures}
        />
        <Chip label="Remove" accessibilityLabel="Remove food" icon={Trash} onPress={onRemove} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ options: { paddingTop: SPACING.sm } });

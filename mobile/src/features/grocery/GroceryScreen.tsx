import {
  buildGroceryList,
  createDeletion,
  createSave,
  type GroceryLine,
  type GroceryList,
} from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStore } from '@/db/store';
import { groceryItems } from '@/db/tables/plan';
import { useLocalQuery } from '@/db/useLocalQuery';
import {
  Button,
  Card,
  Column,
  createThemedStyles,
  EmptyState,
  IconButton,
  IconTile,
  ListCard,
  playHaptic,
  RADIUS,
  Row,
  Screen,
  Skeleton,
  SPACING,
  Text,
} from '@/design';
import { createPlanWrites, usePlan, type Plan } from '@/features/plan/queries';
import { useKitchenUnits } from '@/features/plan/useKitchenUnits';
import { PremiumGate } from '@/features/premium/PremiumOffer';
import { writeWithUndo } from '@/features/undo/undo';
import { useToday } from '@/services/clock';
import { useServices } from '@/services/services';

import { AddItemField } from './AddItemField';
import { GroceryRow } from './GroceryRow';
import { AISLE_CONTENT, formatDateRange, formatSharedList, isStillNeeded } from './groceryText';
import { createCustomItem, createToggleWrite } from './groceryWrites';

const TITLE = 'Grocery list';

function ProgressCard({
  list,
  lines,
}: {
  list: GroceryList;
  lines: readonly GroceryLine[];
}): ReactNode {
  const styles = useStyles();
  const store = useStore();
  const doneCount = lines.length - lines.filter(isStillNeeded).length;
  const checkedLines = lines.filter(({ checked }) => checked);

  function startNewList(): Promise<void> {
    return writeWithUndo(
      store,
      checkedLines.map(({ id }) => createDeletion('groceryItem', id)),
      'New list for the next seven days',
    );
  }

  return (
    <Card>
      <Row isSpaced isWrapping>
        <Column style={styles.summary}>
          <Text variant="cardTitle">
            {doneCount === lines.length
              ? 'All ticked off'
              : `${doneCount} of ${lines.length} ticked off`}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDateRange(list)}
          </Text>
        </Column>
        <Button
          label="New list"
          variant="soft"
          isCompact
          isDisabled={checkedLines.length === 0}
          onPress={startNewList}
        />
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * doneCount) / lines.length}%` }]} />
      </View>
    </Card>
  );
}

function GroceryListScreen({ plan, list }: { plan: Plan; list: GroceryList }): ReactNode {
  const styles = useStyles();
  const store = useStore();
  const { shareText } = useServices();
  const units = useKitchenUnits();
  const lines = list.sections.flatMap((section) => section.lines);

  async function toggleLine(line: GroceryLine): Promise<void> {
    playHaptic('tick');
    // Once food is bought for a plan, that plan is stored, so that it stays.
    await store.writeRecords([...createPlanWrites(plan), createToggleWrite(line, list.startDate)]);
  }

  function deleteLine({ id, name }: GroceryLine): Promise<void> {
    return writeWithUndo(store, [createDeletion('groceryItem', id)], `Removed ${name}`);
  }

  async function addItem(name: string): Promise<void> {
    await store.writeRecords([
      createSave('groceryItem', createCustomItem(randomUUID(), name, list.startDate)),
    ]);
  }

  return (
    <Screen
      title={TITLE}
      headerRight={
        <IconButton
          icon={Share}
          variant="soft"
          accessibilityLabel="Share list"
          isDisabled={!lines.some(isStillNeeded)}
          onPress={() => shareText(formatSharedList(list, units))}
        />
      }
    >
      {lines.length > 0 && <ProgressCard list={list} lines={lines} />}
      <AddItemField onAdd={addItem} />
      {lines.length === 0 && (
        <EmptyState
          icon={ShoppingBasket}
          title="Nothing to buy"
          message="Your plan has no meals to shop for. Add your own items above, or review your food preferences."
        >
          <Button
            label="Food preferences"
            variant="soft"
            onPress={() => router.push('/settings/food')}
          />
        </EmptyState>
      )}
      {list.sections.map((section) => {
        const { label, icon, tone } = AISLE_CONTENT[section.aisle];
        return (
          <Fragment key={section.aisle}>
            <Row style={styles.aisle}>
              <IconTile icon={icon} tone={tone} size={32} />
              <Column isFlexible>
                <Text role="heading" variant="cardTitle">
                  {label}
                </Text>
              </Column>
            </Row>
            <ListCard>
              {section.lines.map((line) => (
                <GroceryRow
                  key={line.id}
                  line={line}
                  onToggle={() => toggleLine(line)}
                  onDelete={() => deleteLine(line)}
                />
              ))}
            </ListCard>
          </Fragment>
        );
      })}
    </Screen>
  );
}

function UnlockedGroceryScreen(): ReactNode {
  const today = useToday();
  const plan = usePlan();
  const storedItems = useLocalQuery({
    key: ['groceryItems'],
    topics: ['groceryItem'],
    read: (db) => db.select().from(groceryItems),
  });
  if (!plan || !storedItems) {
    return (
      <Screen title={TITLE}>
        <Skeleton height={96} />
        <Skeleton height={420} />
      </Screen>
    );
  }
  const list = buildGroceryList({
    ingredients: plan.catalogue.ingredients,
    week: plan.week,
    storedItems,
    today,
  });
  return <GroceryListScreen plan={plan} list={list} />;
}

export function GroceryScreen(): ReactNode {
  return (
    <PremiumGate feature="grocery" title={TITLE}>
      <UnlockedGroceryScreen />
    </PremiumGate>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { flexShrink: 1 },
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.primarySoft,
  },
  progress: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  aisle: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
}));

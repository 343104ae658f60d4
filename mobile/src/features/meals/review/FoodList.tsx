import { MAX_MEAL_ITEM_COUNT, type FoodItem } from '@evenweek/domain';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';

import { Chip, ListCard, ListRow, Notice } from '@/design';

import { FoodOptions } from './FoodOptions';
import { FoodRow } from './FoodRow';
import { getServedItem } from './resolveReview';
import { FoodSheet, type FoodRequest } from '../foods/FoodSheet';
import { createDraftItem, type DraftItem, type MealReview } from '../mealDraft';

const MAX_SHOWN_PHRASE_LENGTH = 60;

/** What the food from the sheet is for. With neither field, it is added. */
interface SheetTarget {
  replacedItem?: DraftItem;
  unmatchedPhrase?: string;
}

interface FoodListProps {
  review: MealReview;
  onChange: (changes: Partial<MealReview>) => void;
}

export function FoodList({
  review: { items, unmatchedPhrases, eatenShare },
  onChange,
}: FoodListProps): ReactNode {
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const [request, setRequest] = useState<FoodRequest | null>(null);
  const [target, setTarget] = useState<SheetTarget>({});
  const canAddFood = items.length < MAX_MEAL_ITEM_COUNT;

  function openSheet(nextRequest: FoodRequest, nextTarget: SheetTarget): void {
    setTarget(nextTarget);
    setRequest(nextRequest);
  }

  function updateItem(key: string, changes: Partial<DraftItem>): void {
    onChange({ items: items.map((item) => (item.key === key ? { ...item, ...changes } : item)) });
  }

  function applyFood(food: FoodItem): void {
    const { replacedItem, unmatchedPhrase } = target;
    const newItem = createDraftItem(food);
    if (replacedItem) {
      // A different food is still the same amount on the plate.
      const keepsWeight = request?.method === 'search' && replacedItem.base.grams > 0;
      updateItem(replacedItem.key, {
        base: food,
        gramsText: (keepsWeight ? replacedItem : newItem).gramsText,
      });
    } else if (canAddFood) {
      onChange({
        items: [...items, newItem],
        unmatchedPhrases: unmatchedPhrases.filter((phrase) => phrase !== unmatchedPhrase),
      });
    }
  }

  return (
    <>
      {unmatchedPhrases.length > 0 && (
        <Notice
          tone="full"
          icon={CircleQuestionMark}
          title="Not counted"
          message="These words didn’t match a food. Tap one to look it up."
        >
          {unmatchedPhrases.map((phrase) => (
            <Chip
              key={phrase}
              icon={Search}
              label={
                phrase.length > MAX_SHOWN_PHRASE_LENGTH
                  ? `${phrase.slice(0, MAX_SHOWN_PHRASE_LENGTH)}…`
                  : phrase
              }
              onPress={() =>
                openSheet({ method: 'search', query: phrase }, { unmatchedPhrase: phrase })
              }
            />
          ))}
        </Notice>
      )}
      <ListCard>
        {items.map((item) => (
          <FoodRow
            key={item.key}
            item={item}
            eatenShare={eatenShare}
            isExpanded={item.key === expandedKey}
            onToggle={() => setExpandedKey(item.key === expandedKey ? null : item.key)}
            onGramsChange={(gramsText) => updateItem(item.key, { gramsText })}
          >
            <FoodOptions
              item={item}
              onGramsChange={(gramsText) => updateItem(item.key, { gramsText })}
              onChangeFood={() =>
                openSheet({ method: 'search', query: item.base.name }, { replacedItem: item })
              }
              onEditFigures={() =>
                openSheet(
                  { method: 'manual', initialItem: getServedItem(item) },
                  { replacedItem: item },
                )
              }
              onRemove={() => onChange({ items: items.filter(({ key }) => key !== item.key) })}
            />
          </FoodRow>
        ))}
        {canAddFood && (
          <ListRow
            title="Add a food"
            icon={Plus}
            onPress={() => openSheet({ method: 'search' }, {})}
          />
        )}
      </ListCard>
      <FoodSheet request={request} onRequestChange={setRequest} onPick={applyFood} />
    </>
  );
}

import type { FoodItem } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Sheet } from '@/design';

import { FoodForm } from './FoodForm';
import { FoodSearch } from './FoodSearch';

export type FoodRequest =
  { method: 'search'; query?: string } | { method: 'manual'; initialItem: Partial<FoodItem> };

interface FoodSheetProps {
  /** Null while the sheet is closed. */
  request: FoodRequest | null;
  onRequestChange: (request: FoodRequest | null) => void;
  onPick: (item: FoodItem) => void;
}

/** Gets one food from the member, by search or by its figures. */
export function FoodSheet({ request, onRequestChange, onPick }: FoodSheetProps): ReactNode {
  function pickItem(item: FoodItem): void {
    onPick(item);
    onRequestChange(null);
  }

  return (
    <Sheet
      isOpen={request !== null}
      title={request?.method === 'manual' ? 'Enter figures' : 'Find a food'}
      onClose={() => onRequestChange(null)}
    >
      {request?.method === 'manual' && (
        <FoodForm initialItem={request.initialItem} onSubmit={pickItem} />
      )}
      {request?.method === 'search' && (
        <FoodSearch
          initialQuery={request.query}
          onPick={pickItem}
          onEnterManually={(name) => onRequestChange({ method: 'manual', initialItem: { name } })}
        />
      )}
    </Sheet>
  );
}

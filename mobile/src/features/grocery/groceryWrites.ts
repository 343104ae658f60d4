import {
  createDeletion,
  createSave,
  type GroceryItem,
  type GroceryLine,
  type LocalDate,
  type RecordWrite,
} from '@evenweek/domain';

export function createCustomItem(id: string, name: string, weekStart: LocalDate): GroceryItem {
  return {
    id,
    weekStart,
    name,
    qty: 1,
    unit: 'piece',
    aisle: 'other',
    checked: false,
    custom: true,
  };
}

/** Checks or unchecks `line`. A checked line that the plan has outgrown is checked for the new amount. */
export function createToggleWrite(
  { mealCount, extraQty, ...item }: GroceryLine,
  weekStart: LocalDate,
): RecordWrite {
  const checked = !item.checked || extraQty > 0;
  if (!checked && !item.custom) return createDeletion('groceryItem', item.id);
  return createSave('groceryItem', { ...item, weekStart, checked, qty: item.qty + extraQty });
}

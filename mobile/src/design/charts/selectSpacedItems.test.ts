import fc from 'fast-check';

import { selectSpacedItems } from './selectSpacedItems';

describe('selectSpacedItems', () => {
  it('keeps the earlier of two colliding items', () => {
    expect(selectSpacedItems([{ x: 50 }, { x: 30 }, { x: 10 }], 40)).toEqual([
      { x: 50 },
      { x: 10 },
    ]);
  });

  it('never returns items closer than the gap', () => {
    const itemsArbitrary = fc.array(fc.record({ x: fc.integer({ min: -300, max: 300 }) }));

    fc.assert(
      fc.property(itemsArbitrary, fc.integer({ min: 1, max: 80 }), (items, gap) => {
        const selectedItems = selectSpacedItems(items, gap);

        return selectedItems.every((item) =>
          selectedItems.every((other) => other === item || Math.abs(other.x - item.x) >= gap),
        );
      }),
      { seed: 20270111 },
    );
  });
});

/**
 * Returns the items that can be drawn at least `minimumGap` apart. An item is dropped when it is too
 * close to one earlier in `items`, so callers list the important ones first.
 */
export function selectSpacedItems<Item extends { x: number }>(
  items: readonly Item[],
  minimumGap: number,
): Item[] {
  // A bucket is minimumGap wide and so holds at most one item, which keeps the selection linear.
  const xByBucket = new Map<number, number>();
  return items.filter(({ x }) => {
    const bucket = Math.floor(x / minimumGap);
    const hasCollision = [bucket - 1, bucket, bucket + 1].some(
      (neighbour) => Math.abs((xByBucket.get(neighbour) ?? Infinity) - x) < minimumGap,
    );
    if (!hasCollision) xByBucket.set(bucket, x);
    return !hasCollision;
  });
}

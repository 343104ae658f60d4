/** Returns whether at most `editCount` insertions, deletions, substitutions or swaps turn `first` into `second`. */
export function isWithinEdits(
  first: string,
  second: string,
  editCount: number,
  firstStart = 0,
  secondStart = 0,
): boolean {
  if (editCount < Math.abs(first.length - firstStart - (second.length - secondStart))) return false;
  let firstIndex = firstStart;
  let secondIndex = secondStart;
  while (firstIndex < first.length && first[firstIndex] === second[secondIndex]) {
    firstIndex += 1;
    secondIndex += 1;
  }
  if (firstIndex >= first.length || secondIndex >= second.length) return true;
  if (editCount === 0) return false;
  const isSwap =
    first[firstIndex] === second[secondIndex + 1] && first[firstIndex + 1] === second[secondIndex];
  return (
    isWithinEdits(first, second, editCount - 1, firstIndex + 1, secondIndex + 1) ||
    isWithinEdits(first, second, editCount - 1, firstIndex + 1, secondIndex) ||
    isWithinEdits(first, second, editCount - 1, firstIndex, secondIndex + 1) ||
    (isSwap && isWithinEdits(first, second, editCount - 1, firstIndex + 2, secondIndex + 2))
  );
}

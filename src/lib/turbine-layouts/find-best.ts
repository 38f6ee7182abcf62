type Score = (number | boolean)[];

function isGreater(score: Score, otherScore: Score): boolean {
  const index = score.findIndex((part, partIndex) => part !== otherScore[partIndex]);
  return index >= 0 && Number(score[index]) > Number(otherScore[index]);
}

/** Returns the first item with the highest score. Scores compare part by part, like words. */
export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => Score,
): Item | undefined {
  let best: { item: Item; score: Score } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!best || isGreater(score, best.score)) best = { item, score };
  }
  return best?.item;
}

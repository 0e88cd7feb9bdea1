import { useState } from 'react';

const BATCH = 50;

export interface FirstFew<Item> {
  shown: Item[];
  heldBack: number;
  showMore: () => void;
}

/** Draws the start of a list that may be long, and more of it on request. */
export function useFirstFew<Item>(items: Item[], atFirst = BATCH): FirstFew<Item> {
  const [count, setCount] = useState(atFirst);
  const shown = items.slice(0, count);
  return { shown, heldBack: items.length - shown.length, showMore: () => setCount(count + BATCH) };
}

import type { ReactElement } from 'react';
import type { FirstFew } from '../hooks/useFirstFew';
import { counted } from '../lib/counted';
import { Button } from '../ui';

/** Ends a list that `useFirstFew` has cut short. */
export function ShowMore({ list, noun }: { list: FirstFew<unknown>; noun: string }): ReactElement | null {
  if (list.heldBack === 0) return null;
  return <Button title={counted(list.heldBack, `more ${noun}`)} variant="plain" size="small" onPress={list.showMore} />;
}

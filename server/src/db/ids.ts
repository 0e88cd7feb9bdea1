import { v7 } from 'uuid';

/** A UUID that sorts by age, which keeps inserts at the end of an index. */
export function newId(): string {
  return v7();
}

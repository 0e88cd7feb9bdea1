import { useRef } from 'react';
import { device } from '../native/device';

type CreateOnce = <Made>(create: (id: string) => Promise<Made>, update: (made: Made) => Promise<Made>) => Promise<Made>;

/**
 * For a form that creates a record. Every try has the same id, so saving again after a lost reply makes no second
 * record. The server then returns what the first try held, so a later one also saves the form as it is now.
 */
export function useCreateOnce(): CreateOnce {
  const id = useRef<string>(undefined);
  return async (create, update) => {
    const isFirstTry = id.current === undefined;
    id.current ??= device.newId();
    const made = await create(id.current);
    return isFirstTry ? made : update(made);
  };
}

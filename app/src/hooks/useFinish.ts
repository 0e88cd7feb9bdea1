import { useEffect, useState } from 'react';
import { useLeaveGuard } from './useLeaveGuard';

/** Guards a form that closes once it is saved. The function that it returns lifts the guard, then runs `leave`. */
export function useFinish(hasChanges: boolean): (leave: () => void) => void {
  const [finished, setFinished] = useState<{ leave: () => void }>();
  useLeaveGuard(hasChanges && !finished);
  useEffect(() => finished?.leave(), [finished]);
  return (leave) => setFinished({ leave });
}

import type { Device } from '../sync';

/** AsyncStorage is localStorage here, under the same keys. */
export const watchOtherTabs: Device['watchOtherTabs'] = (listener) => {
  const report = ({ key }: StorageEvent): void => void (key !== null && listener(key));
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
};

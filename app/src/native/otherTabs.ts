import type { Device } from '../sync';

/** A phone runs one copy of the app. */
export const watchOtherTabs: Device['watchOtherTabs'] = () => () => undefined;

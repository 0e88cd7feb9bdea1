import type { Page } from '@playwright/test';

// Headless Chromium shows no notifications and never hides a tab, so the page gets stand-ins for both.
const STAND_INS = `
  window.shown = [];
  window.Notification = class {
    static permission = 'granted';
    constructor(title, { body }) { shown.push(Object.assign(this, { title, body })); }
    close() {}
  };
  window.setVisibility = (value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };`;

/** Call it before the page loads. */
export async function recordNotifications(page: Page) {
  await page.addInitScript(STAND_INS);
  return {
    /** The title and body of each one so far. */
    shown: () => page.evaluate('shown.map(({ title, body }) => [title, body])'),
    hideTab: () => page.evaluate('setVisibility("hidden")'),
    tapLatest: () => page.evaluate('setVisibility("visible"), shown.at(-1).onclick()'),
  };
}

// Redraws docs/screenshots from the demo, in the web build. Run `npm run build` first, or name another build's folder.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium, type Browser, type Page } from '@playwright/test';
import sharp from 'sharp';
import { inboxRow, inboxTab } from '../e2e/support/app';
import { LAUNCH_OPTIONS, PHONE } from '../e2e/support/chromium';
import { field } from '../e2e/support/contacts';
import { bubble, button, openConversation } from '../e2e/support/conversation';
import { startDemo, type Demo } from '../server/src/demo/demo';
import { startLlmStandIn } from '../server/src/language/testing/llmStandIn';

const ROOT = path.resolve(import.meta.dirname, '..');
const FOLDER = path.join(ROOT, 'docs/screenshots');
const CUSTOMER = 'José Ferrer';
const TRANSLATION = 'I need six. Can you deliver them before Friday?';
/** Screens slide and fade in. */
const SETTLE_MS = 1000;

async function openInbox(browser: Browser, demo: Demo, colorScheme: 'light' | 'dark'): Promise<Page> {
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 2, colorScheme });
  await page.addInitScript("localStorage.setItem('device:alert-hint-shown', 'true')");
  await page.goto(`${demo.url}/app/`);
  await field(page, 'Email').fill(demo.team[0].email);
  await page.getByLabel('Password', { exact: true }).fill(demo.password);
  await button(page, 'Sign in').click();
  await inboxTab(page, 'All').click();
  await inboxRow(page, CUSTOMER).waitFor();
  return page;
}

async function save(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .png({ palette: true, effort: 10 })
    .toFile(path.join(FOLDER, `${name}.png`));
}

async function photograph(browser: Browser, demo: Demo): Promise<void> {
  await save(await openInbox(browser, demo, 'dark'), 'inbox-dark');
  const page = await openInbox(browser, demo, 'light');
  await save(page, 'inbox');

  await openConversation(page, CUSTOMER);
  await bubble(page, 'Necesito seis').getByRole('button', { name: 'Translate' }).click();
  await bubble(page, TRANSLATION).waitFor();
  await save(page, 'conversation');

  await button(page, `${CUSTOMER}, open contact`).click();
  await button(page, 'Subscribe').click();
  await button(page, 'Subscribe to Onboarding').click();
  await button(page, 'Unsubscribe from Onboarding').waitFor();
  await page.getByText('Subscribed to Onboarding').first().waitFor({ state: 'hidden' });
  await save(page, 'contact');
}

await mkdir(FOLDER, { recursive: true });
const model = await startLlmStandIn(TRANSLATION);
const demo = await startDemo(
  {
    PORT: '0',
    MODEL_DOWNLOADS: 'off',
    LOG_LEVEL: 'error',
    TRANSLATOR: 'llm',
    LLM_URL: model.url,
    LLM_MODEL: 'stand-in',
  },
  { assetsDir: path.resolve(process.argv[2] ?? path.join(ROOT, 'dist')) },
);
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  await photograph(browser, demo);
} finally {
  await browser.close();
  await demo.stop();
  await model.close();
}

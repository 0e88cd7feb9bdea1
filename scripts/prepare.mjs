// npm runs this after every install in the checkout too, where a build would only make people wait.
import { buildIfNeeded } from './bundles.mjs';
import { ROOT } from './steps.mjs';

const isInstallInCheckout =
  ['install', 'ci'].includes(process.env.npm_command) && process.env.INIT_CWD?.startsWith(ROOT);
if (!isInstallInCheckout) await buildIfNeeded();

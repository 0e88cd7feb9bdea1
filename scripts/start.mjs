// Usage: start.mjs COMMAND. Installs and builds when needed, then becomes `live-chat-crm COMMAND`.
import { buildIfNeeded } from './bundles.mjs';

await buildIfNeeded();
await import('../dist/cli.js');

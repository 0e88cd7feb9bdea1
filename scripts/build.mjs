// Usage: build.mjs [server] [widget] [web] [--out DIR]
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildIfNeeded } from './bundles.mjs';

const { values, positionals } = parseArgs({ allowPositionals: true, options: { out: { type: 'string' } } });
await buildIfNeeded(positionals.length > 0 ? positionals : undefined, values.out && path.resolve(values.out));

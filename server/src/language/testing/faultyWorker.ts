// A model process that misbehaves on request. It answers with its process id and priority.
import { existsSync, writeFileSync } from 'node:fs';
import { getPriority } from 'node:os';

process.on('message', ({ input }: { input: { text: string; folder: string } }) => {
  if (input.text === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  if (input.text === 'crash') process.exit(1);
  if (input.text === 'crash once' && !existsSync(`${input.folder}/crashed`)) {
    writeFileSync(`${input.folder}/crashed`, '');
    process.exit(1);
  }
  process.send!({ output: { text: input.text, pid: process.pid, priority: getPriority() } });
});

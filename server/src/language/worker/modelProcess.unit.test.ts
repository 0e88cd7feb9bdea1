import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { scratchFolder } from '../testing/scratchFolder';
import { ModelProcess, type Ticket } from './modelProcess';

const HOUR = 3_600_000;

function start() {
  const worker = new ModelProcess({ niceness: 10, entry: new URL('../testing/faultyWorker.ts', import.meta.url) });
  onTestFinished(() => worker.close());
  const folder = scratchFolder();
  return (text: string, ticket: Ticket = { urgent: true }): Promise<any> =>
    worker.run('translate', { folder, prefix: '', text }, ticket);
}

const controlTimers = () => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
afterEach(() => void vi.useRealTimers());

test('runs jobs in one child process of low priority', async () => {
  const run = start();
  const [first, second] = await Promise.all([run('a'), run('b')]);
  expect(first.pid).not.toBe(process.pid);
  expect(second.pid).toBe(first.pid);
  expect(first.priority).toBeGreaterThanOrEqual(10);
});

test('a tap goes before background work, with all its sentences', async () => {
  const run = start();
  const order: string[] = [];
  const job = async (ticket: Ticket, ...sentences: string[]) => {
    for (const sentence of sentences) order.push((await run(sentence, ticket)).text);
  };
  const tappedLater = { urgent: false };
  const jobs = [job({ urgent: false }, 'running'), job({ urgent: false }, 'ahead'), job(tappedLater, 'one', 'two')];
  tappedLater.urgent = true;
  await Promise.all(jobs);
  expect(order).toEqual(['running', 'one', 'two', 'ahead']);
});

test('skips a job whose caller has given up', async () => {
  await expect(start()('crash', { urgent: true, signal: AbortSignal.abort('late') })).rejects.toBe('late');
});

test('a job survives one crash', async () => {
  expect(await start()('crash once')).toMatchObject({ text: 'crash once' });
});

test('a job that always crashes fails alone', async () => {
  const run = start();
  const [poison, next] = await Promise.allSettled([run('crash'), run('next')]);
  expect(poison).toMatchObject({ reason: { message: 'The model process crashed' } });
  expect(next).toMatchObject({ value: { text: 'next' } });
});

test('replaces a process that hangs', async () => {
  controlTimers();
  const run = start();
  const hung = expect(run('hang')).rejects.toThrow('hung');
  vi.advanceTimersByTime(HOUR);
  await hung;
  expect(await run('next')).toMatchObject({ text: 'next' });
});

test('ends an idle process, and starts another on demand', async () => {
  controlTimers();
  const run = start();
  const { pid } = await run('a');
  await vi.waitFor(
    () => {
      vi.advanceTimersByTime(HOUR);
      expect(() => process.kill(pid, 0)).toThrow('ESRCH');
    },
    { timeout: 10_000 },
  );
  expect((await run('b')).pid).not.toBe(pid);
});

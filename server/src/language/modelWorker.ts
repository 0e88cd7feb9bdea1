// The entry of a model process. Each job loads its library on first use, so a process holds only what it runs.
import type { JobInput, JobKind, JobReply, JobRequest } from './worker/jobs';

// ONNX Runtime reads this as it loads.
process.env.ORT_DISABLE_TELEMETRY = '1';

const jobs: { [Kind in JobKind]: (input: JobInput<Kind>) => Promise<unknown> } = {
  detect: async (input) => (await import('./worker/detect')).detect(input),
  translate: async (input) => (await import('./worker/generate')).translate(input),
  chat: async (input) => (await import('./worker/generate')).chat(input),
};

async function run<Kind extends JobKind>({ kind, input }: JobRequest<Kind>): Promise<JobReply> {
  try {
    return { output: await jobs[kind](input) };
  } catch (error) {
    return { error: String(error) };
  }
}

process.on('message', (request: JobRequest) => void run(request).then((reply) => process.send?.(reply)));
process.on('disconnect', () => process.exit());

import { once } from 'node:events';
import { Worker, type WorkerOptions } from 'node:worker_threads';

interface Job<Request, Response> {
  request: Request;
  deadlineMs: number;
  signal: AbortSignal | undefined;
  resolve: (response: Response) => void;
  reject: (error: unknown) => void;
}

/** The workers allocate little JavaScript, so the default young generation of 48 MB is wasted. */
const WORKER_OPTIONS: WorkerOptions = {
  execArgv: [],
  resourceLimits: { maxYoungGenerationSizeMb: 4 },
};

/** Starts `<name>.worker`, which is beside this module both in the source tree and in the build. */
function startWorker(name: string): Worker {
  if (!import.meta.url.endsWith('.ts'))
    return new Worker(new URL(`${name}.worker.js`, import.meta.url), WORKER_OPTIONS);
  // Worker threads do not inherit the TypeScript loader of the main thread.
  const workerUrl = new URL(`${name}.worker.ts`, import.meta.url).href;
  const source = `import('tsx/esm/api').then((tsx) => { tsx.register(); return import(${JSON.stringify(workerUrl)}); });`;
  return new Worker(source, { ...WORKER_OPTIONS, eval: true });
}

/** Runs one request at a time on each of up to `size` workers, earliest deadline first. */
export class WorkerPool<Request, Response> {
  private readonly workers = new Set<Worker>();
  private readonly idleWorkers = new Set<Worker>();
  private readonly jobs: Job<Request, Response>[] = [];
  private isClosed = false;

  constructor(
    private readonly workerName: string,
    private readonly size: number,
  ) {}

  run(request: Request, deadlineMs = performance.now(), signal?: AbortSignal): Promise<Response> {
    if (this.isClosed) return Promise.reject(new Error(`The ${this.workerName} pool is closed`));
    return new Promise((resolve, reject) => {
      this.jobs.push({ request, deadlineMs, signal, resolve, reject });
      this.jobs.sort((first, second) => first.deadlineMs - second.deadlineMs);
      this.dispatchJobs();
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    for (const job of this.jobs.splice(0))
      job.reject(new Error(`The ${this.workerName} pool is closed`));
    await Promise.all([...this.workers].map((worker) => worker.terminate()));
  }

  private dispatchJobs(): void {
    while (this.idleWorkers.size > 0 || this.workers.size < this.size) {
      const job = this.jobs.shift();
      if (!job) return;
      if (job.signal?.aborted) job.reject(job.signal.reason);
      else void this.runJob(job);
    }
  }

  private async runJob(job: Job<Request, Response>): Promise<void> {
    const [worker = this.addWorker()] = this.idleWorkers;
    this.idleWorkers.delete(worker);
    try {
      worker.postMessage(job.request);
      const [response] = await once(worker, 'message');
      this.idleWorkers.add(worker);
      job.resolve(response);
    } catch (error) {
      job.reject(error);
    }
    this.dispatchJobs();
  }

  private addWorker(): Worker {
    const worker = startWorker(this.workerName);
    this.workers.add(worker);
    // The job in progress receives the error through `once`.
    worker.on('error', () => {
      this.workers.delete(worker);
      this.idleWorkers.delete(worker);
    });
    return worker;
  }
}

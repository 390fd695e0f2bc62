import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { REPOSITORY_ROOT } from './paths';
import { SetupError } from './SetupError';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;

export interface Service {
  stop(): Promise<void>;
}

export interface ProcessService extends Service {
  name: string;
  /** Resolves when the process has exited, for any reason. */
  exited: Promise<unknown>;
}

interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  env?: Record<string, string>;
  /** Responds with a 2xx status once the process is ready. */
  readinessUrl: string;
  signal?: AbortSignal;
}

function checkReadiness(url: string): Promise<boolean> {
  return fetch(url, { signal: AbortSignal.timeout(1_000) }).then(
    response => response.ok,
    () => false,
  );
}

/** Starts a child process and waits until it is ready; stops it again when it is not. */
export async function startProcess(options: ProcessOptions): Promise<ProcessService> {
  const { name, command, args, env, readinessUrl, signal } = options;
  const child = spawn(command, args, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  // Covers the exits that skip `stop`: an uncaught error, or Vite's own SIGTERM handler.
  process.once('exit', () => child.kill());

  async function stop() {
    child.kill();
    await exited;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await checkReadiness(readinessUrl))) {
    const hasExited = child.exitCode !== null || child.signalCode !== null;
    if (hasExited || signal?.aborted || Date.now() > deadline) {
      await stop();
      throw new SetupError(`${name} did not become ready at ${readinessUrl}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { name, exited, stop };
}

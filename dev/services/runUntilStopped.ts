import { once } from 'node:events';
import type { ProcessService } from './processes';
import { ServiceGroup } from './ServiceGroup';
import { SetupError } from './SetupError';

/** Starts services in `services`, and returns the child processes among them. */
type StartServices = (services: ServiceGroup, signal: AbortSignal) => Promise<ProcessService[]>;

async function rejectOnExit(child: ProcessService): Promise<never> {
  await child.exited;
  throw new SetupError(`${child.name} exited.`);
}

/** Runs until a signal arrives, the start fails or a child exits; then stops every service. */
export async function runUntilStopped(startServices: StartServices): Promise<never> {
  const services = new ServiceGroup();
  const controller = new AbortController();
  const { signal } = controller;
  const aborted = once(signal, 'abort');
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(name, () => controller.abort());
  }

  let exitCode = 0;
  try {
    const children = await startServices(services, signal);
    await Promise.race([aborted, ...children.map(rejectOnExit)]);
  } catch (error) {
    if (!signal.aborted) {
      console.error(error instanceof SetupError ? error.message : error);
      exitCode = 1;
    }
  }
  await services.stop();
  process.exit(exitCode);
}

import path from 'node:path';
import { REPOSITORY_ROOT } from './paths';
import { LOOPBACK_ADDRESS } from './ports';
import { startProcess, type ProcessService } from './processes';

const CLI_PATH = path.join(REPOSITORY_ROOT, 'node_modules/.bin/react-native');

export function startMetro(port: number, signal: AbortSignal): Promise<ProcessService> {
  return startProcess({
    name: 'Metro',
    command: CLI_PATH,
    args: ['start', '--host', LOOPBACK_ADDRESS, '--port', String(port), '--no-interactive'],
    readinessUrl: `http://${LOOPBACK_ADDRESS}:${port}/status`,
    signal,
  });
}

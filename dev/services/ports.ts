import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { SetupError } from './SetupError';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const DEFAULT_PORTS = { PREVIEW_PORT: 5173, API_PORT: 8080, METRO_PORT: 8081, SMTP_PORT: 1025 };

type PortVariable = keyof typeof DEFAULT_PORTS;

async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export function getPort(variable: PortVariable): number {
  const value = process.env[variable] ?? DEFAULT_PORTS[variable];
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(`${variable} must be an integer from 1 to 65535, got "${value}".`);
  }
  return port;
}

/** Returns the configured port, or throws SetupError when it cannot be bound. */
export async function requireFreePort(variable: PortVariable): Promise<number> {
  const port = getPort(variable);
  try {
    return await probePort(port);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const problem = code === 'EADDRINUSE' ? 'is in use' : `cannot be bound (${code})`;
    throw new SetupError(`Port ${port} ${problem}. Free it, or set ${variable} to another port.`);
  }
}

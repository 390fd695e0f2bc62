import type { RequestListener } from 'node:http';
import path from 'node:path';
import type { ServerOptions } from 'vite';
import { REPOSITORY_ROOT } from './paths';
import { LOOPBACK_ADDRESS } from './ports';
import type { Service } from './processes';

const BASE_CONFIG = {
  configFile: path.join(REPOSITORY_ROOT, 'dev/preview/vite.config.mts'),
  logLevel: 'warn',
  clearScreen: false,
} as const;

interface PreviewOptions {
  port: number;
  apiUrl: string;
}

function createServerOptions({ port, apiUrl }: PreviewOptions): ServerOptions {
  return {
    host: LOOPBACK_ADDRESS,
    port,
    strictPort: true,
    proxy: { '/api/': { target: apiUrl, ws: true, rewrite: url => url.slice('/api'.length) } },
  };
}

/** Serves the preview from source, with hot reloading and `controlApi` under /control-api. */
export async function startPreview(
  options: PreviewOptions & { controlApi: RequestListener },
): Promise<Service> {
  const { createServer } = await import('vite');
  const server = await createServer({
    ...BASE_CONFIG,
    server: createServerOptions(options),
    plugins: [
      {
        name: 'control-api',
        configureServer({ middlewares }) {
          middlewares.use('/control-api', options.controlApi);
        },
      },
    ],
  });
  await server.listen();
  return { stop: () => server.close() };
}

export async function buildPreview(): Promise<void> {
  const { build } = await import('vite');
  await build(BASE_CONFIG);
}

/** Serves the output of `buildPreview`, which never reloads in the middle of a test. */
export async function startBuiltPreview(options: PreviewOptions): Promise<Service> {
  const { preview } = await import('vite');
  const server = await preview({
    ...BASE_CONFIG,
    // Closing a page resets its proxied WebSocket, which Vite logs as an error.
    logLevel: 'silent',
    preview: createServerOptions(options),
  });
  return { stop: () => server.close() };
}

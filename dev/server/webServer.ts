import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { explainBusyPort } from '../../server/command';
import type { Backend } from './backend';
import { createDevRoutesPlugin } from './devRoutes';
import { createViteConfig } from './viteConfig';

const HOST = '127.0.0.1';

interface WebServer {
  url: string;
  stop(): Promise<void>;
}

/** Serves the app from source, reloading it on every change. */
export async function serveDevelopmentApp(
  backend: Backend,
  port: number,
): Promise<WebServer> {
  const { createServer, mergeConfig } = await import('vite');
  const server = await createServer(
    mergeConfig(createViteConfig('development', backend.apiUrl), {
      plugins: [createDevRoutesPlugin(backend)],
      server: { host: HOST, port, strictPort: true },
    }),
  );
  await explainBusyPort(server.listen(), port, 'WEB_PORT');
  return { url: `http://${HOST}:${port}`, stop: () => server.close() };
}

/** Builds the app for production and serves it on a free port, for tests and benchmarks. */
export async function serveProductionApp(backend: Backend): Promise<WebServer> {
  const { build, mergeConfig, preview } = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'nockline-web-'));
  const config = mergeConfig(createViteConfig('production', backend.apiUrl), {
    plugins: [createDevRoutesPlugin(backend)],
    build: { outDir: outputDirectory },
    preview: { host: HOST, port: 0 },
  });
  await build(config);
  const server = await preview(config);

  return {
    url: `http://${HOST}:${(server.httpServer.address() as AddressInfo).port}`,
    async stop() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

// Runs the stage in headless Chromium. Raw pixels come back over a socket: the DevTools protocol would turn them to text.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { encode } from 'cbor-x';
import { launch } from 'chrome-launcher';
import { build } from 'esbuild';
import { MeshoptEncoder } from 'meshoptimizer';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Figure } from '../figure/figure';
import type { Stage } from './stage/stage';

const START_TIMEOUT_MS = 120_000;

const CHROMIUM_FLAGS = [
  '--headless',
  '--no-sandbox',
  '--no-zygote',
  '--no-proxy-server',
  '--disable-dev-shm-usage',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--enable-gpu',
  '--ignore-gpu-blocklist',
  '--disable-gpu-watchdog',
  // Mesa uses the GPU if there is one, and without one is three times as fast as Chromium's own SwiftShader.
  ...(process.platform === 'linux' ? ['--use-gl=angle', '--use-angle=gl-egl'] : []),
];

export interface Studio {
  /** Calls run in the order they are made, so there is no need to wait for one before making the next. */
  call<Method extends keyof Stage>(method: Method, ...args: Parameters<Stage[Method]>): Promise<Buffer>;
  close(): void;
}

async function servePage() {
  const entry = fileURLToPath(new URL('stage/page.ts', import.meta.url));
  const { outputFiles } = await build({ entryPoints: [entry], bundle: true, write: false });
  const server = createServer((_, response) =>
    response.setHeader('Content-Type', 'text/html; charset=utf-8').end(`<script>${outputFiles[0].text}</script>`),
  );
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return server;
}

function sender(socket: WebSocket) {
  const waiting: { resolve(answer: Buffer): void; reject(error: Error): void }[] = [];
  socket.on('message', (answer: Buffer, isBinary) => {
    if (isBinary) waiting.shift()?.resolve(answer);
    else waiting.shift()?.reject(new Error(`The stage failed: ${answer}`));
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => waiting.splice(0).forEach(({ reject }) => reject(new Error('Chromium closed early'))));
  return (message: unknown) =>
    new Promise<Buffer>((resolve, reject) => {
      waiting.push({ resolve, reject });
      socket.send(encode(message), (error) => error && reject(error));
    });
}

/** The same triangles with neighbours together, so that most vertices are shaded only once. */
async function inDrawingOrder(index: Uint32Array) {
  await MeshoptEncoder.ready;
  const renumbered = index.slice();
  const [newNumbers] = MeshoptEncoder.reorderMesh(renumbered, true, false);
  const oldNumbers = new Uint32Array(newNumbers.length);
  newNumbers.forEach((vertex, old) => (oldNumbers[vertex] = old));
  return renumbered.map((vertex) => oldNumbers[vertex]);
}

export async function openStudio(figure: Figure): Promise<Studio> {
  const server = await servePage();
  const path = `/${randomUUID()}`;
  const [[socket], chromium] = await Promise.all([
    once(new WebSocketServer({ server, path }), 'connection', { signal: AbortSignal.timeout(START_TIMEOUT_MS) }),
    launch({
      startingUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`,
      // With a pipe to this process, Chromium ends when it does, however that happens.
      chromeFlags: [...CHROMIUM_FLAGS, '--remote-debugging-pipe'],
      // One thread each is the cheapest way to fill the cores, since there is a studio for every core.
      envVars: { ...process.env, EGL_PLATFORM: 'surfaceless', LP_NUM_THREADS: '0' },
    }),
  ]);
  const send = sender(socket as WebSocket);
  const close = () => {
    chromium.kill();
    server.close();
  };
  await send({ ...figure, index: await inDrawingOrder(figure.index) }).catch((error: unknown) => {
    close();
    throw error;
  });
  return { call: (...message) => send(message), close };
}

export async function withStudio<Result>(figure: Figure, work: (studio: Studio) => Promise<Result>) {
  const studio = await openStudio(figure);
  return work(studio).finally(studio.close);
}

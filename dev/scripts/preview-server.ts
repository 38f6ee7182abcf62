import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Dataset } from '../preview/preview-state';
import { startSnapshotServer } from '../snapshot-server/server';
import { publishFixture, publishRegistry } from './publish-datasets';

const POLL_INTERVAL_MS = 500;

interface PreviewOptions {
  /** 0 selects a free port. */
  port: number;
  defaultDataset: Dataset;
}

export interface PreviewServer {
  url: string;
  /** Resolves with the exit code of the dev server, after the snapshot servers have closed. */
  exitCode: Promise<number>;
  stop(): Promise<void>;
}

/** Rejects with EADDRINUSE when `port` is taken. */
async function reservePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const { port: reservedPort } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return reservedPort;
}

/** Starts a fake snapshot server for each dataset, and Expo's dev server in `dev/`. */
export async function startPreviewServer(options: PreviewOptions): Promise<PreviewServer> {
  const port = await reservePort(options.port);
  const registrySnapshot = await publishRegistry();
  if (options.defaultDataset === 'registry' && !registrySnapshot) {
    throw new Error(
      'assets/data has no snapshot. Run "npm run data:build -- --registry-file FILE" first.',
    );
  }
  const fixtureServer = await startSnapshotServer(await publishFixture());
  const registryServer = registrySnapshot && (await startSnapshotServer(registrySnapshot));

  const expoArguments = ['start', '--localhost', '--port', String(port)];
  const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    // Tailwind resolves its configuration and content paths from the working directory.
    cwd: path.join(__dirname, '..'),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_DEFAULT_DATASET: options.defaultDataset,
      EXPO_PUBLIC_FIXTURE_SNAPSHOT_URL: fixtureServer.url,
      EXPO_PUBLIC_REGISTRY_SNAPSHOT_URL: registryServer?.url,
    },
  });
  const exitCode = once(expoProcess, 'exit').then(async () => {
    await Promise.all([fixtureServer.close(), registryServer?.close()]);
    return expoProcess.exitCode ?? 0;
  });

  const url = `http://localhost:${port}`;
  while (!(await fetch(url).catch(() => null))) {
    if (expoProcess.exitCode !== null)
      throw new Error(`expo start exited with code ${await exitCode}`);
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    url,
    exitCode,
    async stop() {
      expoProcess.kill('SIGINT');
      await exitCode;
    },
  };
}

import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Snapshot } from '~/lib/public-data/snapshot-schema';

import { SNAPSHOT_SCENARIOS } from './scenario-names';
import { SCENARIO_HANDLERS } from './scenarios';

const HOST = '127.0.0.1';

export interface SnapshotServer {
  /** The snapshot's URL, without a scenario. */
  url: string;
  close(): Promise<void>;
}

/** Answers with `snapshot`, altered by the request's `scenario` query parameter. */
function handleSnapshotRequest(
  request: IncomingMessage,
  response: ServerResponse,
  snapshot: Snapshot,
): void {
  // The preview has another origin, and the app's Cache-Control header needs a preflight.
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Access-Control-Allow-Headers', '*');
  if (request.method === 'OPTIONS') {
    response.writeHead(204).end();
    return;
  }

  const { searchParams } = new URL(request.url ?? '/', `http://${HOST}`);
  const scenarioName = searchParams.get('scenario') ?? 'normal';
  const scenario = SNAPSHOT_SCENARIOS.find((name) => name === scenarioName);
  if (scenario) SCENARIO_HANDLERS[scenario](response, snapshot);
  else response.writeHead(400).end(`scenario must be one of ${SNAPSHOT_SCENARIOS.join(', ')}`);
}

/** Serves `snapshot` on the loopback interface. Port 0 selects a free port. */
export async function startSnapshotServer(snapshot: Snapshot, port = 0): Promise<SnapshotServer> {
  const server = createServer((request, response) => {
    handleSnapshotRequest(request, response, snapshot);
  });
  await once(server.listen(port, HOST), 'listening');
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}/public-snapshot.json`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

import type { ServerResponse } from 'node:http';

import {
  MAX_SNAPSHOT_SIZE_BYTES,
  MAX_SNAPSHOT_TURBINE_COUNT,
} from '~/lib/public-data/snapshot-limits';
import type { Snapshot, SnapshotProject } from '~/lib/public-data/snapshot-schema';

import type { SnapshotScenario } from './scenario-names';

type ScenarioHandler = (response: ServerResponse, snapshot: Snapshot) => void;

const SLOW_TRANSFER_INTERVAL_MS = 100;
const DAY_MS = 86_400_000;
const LOGIN_PAGE = '<!doctype html><title>Guest Wi-Fi</title><h1>Log in to continue</h1>';

export const SCENARIO_HANDLERS: Record<SnapshotScenario, ScenarioHandler> = {
  normal: sendJson,
  updated: (response, snapshot) => sendJson(response, createUpdatedSnapshot(snapshot)),
  byteOrderMark: (response, snapshot) => sendText(response, `\uFEFF${JSON.stringify(snapshot)}`),
  unknownFields: sendModifiedProjects(({ turbines }) => ({
    county: 'Örebro',
    turbines: turbines.map((turbine) => ({ ...turbine, powerMw: 6.2 })),
  })),
  nullValues: sendModifiedProjects(({ turbines }) => ({
    municipality: null,
    wind: null,
    isAppealed: null,
    unpositionedTurbineCount: null,
    turbines: turbines.map((turbine) => ({ ...turbine, hubHeightM: null, rotorDiameterM: null })),
  })),
  unknownStatus: sendModifiedProjects((_, index) => (index === 0 ? { status: 'paused' } : {})),
  fewInvalidProjects: sendModifiedProjects((_, index) => (index < 2 ? { turbines: 'none' } : {})),

  connectionReset: (response) => response.destroy(),
  noResponse: () => undefined,
  slowTransfer: sendSlowly,
  notFound: (response) => sendText(response, 'Not found', 404),
  serverError: (response, snapshot) => sendText(response, JSON.stringify(snapshot), 500),
  loginPage: (response) => response.setHeader('Content-Type', 'text/html').end(LOGIN_PAGE),
  emptyBody: (response) => sendText(response, ''),
  truncatedJson: (response, snapshot) => sendText(response, JSON.stringify(snapshot).slice(0, -99)),
  wrongShape: (response, snapshot) => sendJson(response, { data: snapshot.projects }),
  zeroProjects: (response, snapshot) => sendJson(response, { ...snapshot, projects: [] }),
  oversizedBody: (response, snapshot) =>
    sendJson(response, { ...snapshot, padding: ' '.repeat(MAX_SNAPSHOT_SIZE_BYTES) }),
  tooManyTurbines: sendModifiedProjects((_, index) =>
    index === 0 ? { turbines: Array(MAX_SNAPSHOT_TURBINE_COUNT).fill({ lat: 60, lon: 15 }) } : {},
  ),
  manyInvalidProjects: sendModifiedProjects((_, index) => (index % 10 ? {} : { turbines: 'none' })),
};

/** Returns the snapshot of 30 days later: without its first project, and with a new one. */
function createUpdatedSnapshot(snapshot: Snapshot): Snapshot {
  const sourceDate = new Date(Date.parse(snapshot.sourceDate) + 30 * DAY_MS).toISOString();
  const addedProject: SnapshotProject = {
    externalId: 'FIX-900:planned',
    name: 'Nyponbacken',
    status: 'planned',
    municipality: 'Degerfors',
    turbines: [
      { lat: 59.23, lon: 14.55, hubHeightM: 170, rotorDiameterM: 170 },
      { lat: 59.235, lon: 14.56, hubHeightM: 170, rotorDiameterM: 170 },
    ],
  };
  return {
    ...snapshot,
    version: `${snapshot.version}-updated`,
    sourceDate: sourceDate.slice(0, 10),
    projects: [...snapshot.projects.slice(1), addedProject],
  };
}

function sendModifiedProjects(
  getOverrides: (project: SnapshotProject, index: number) => object,
): ScenarioHandler {
  return (response, snapshot) => {
    const projects = snapshot.projects.map((project, index) => ({
      ...project,
      ...getOverrides(project, index),
    }));
    sendJson(response, { ...snapshot, projects });
  };
}

/** Sends one byte at a time, so that an idle timeout never fires. */
function sendSlowly(response: ServerResponse, snapshot: Snapshot): void {
  const body = Buffer.from(JSON.stringify(snapshot));
  response.writeHead(200, { 'Content-Type': 'application/json', 'Content-Length': body.length });
  let offset = 0;
  const timer = setInterval(() => {
    response.write(body.subarray(offset, ++offset));
  }, SLOW_TRANSFER_INTERVAL_MS);
  response.on('close', () => clearInterval(timer));
}

function sendJson(response: ServerResponse, body: unknown): void {
  sendText(response, JSON.stringify(body));
}

function sendText(response: ServerResponse, text: string, statusCode = 200): void {
  response.writeHead(statusCode, {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(text),
  });
  response.end(text);
}

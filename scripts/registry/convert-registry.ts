import type { ProjectStatus } from '~/lib/projects/project';
import { encodeSnapshotDimensions } from '~/lib/public-data/snapshot-dimensions';
import type { SnapshotProject, SnapshotTurbine } from '~/lib/public-data/snapshot-schema';

import { countValues } from '../count-values';
import { formatColumnTitles } from './columns';
import { parseTurbine, readDate, readText, type RegistryTurbine, type SheetRow } from './parse-row';
import { isAppealedStatus, mapRegistryStatus } from './registry-status';

/** About 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;

export interface RegistryConversion {
  projects: SnapshotProject[];
  sourceDate: string;
  /** The registry status of each row that was left out because of it. */
  excludedStatuses: string[];
  /** The registry status of each row that was mapped to `unknown`. */
  unknownStatuses: string[];
  /** Projects that are left out because none of their turbines has a position. */
  unpositionedProjects: SnapshotProject[];
}

interface TurbineGroup {
  areaId: string;
  status: ProjectStatus;
  isAppealed: boolean;
  turbines: RegistryTurbine[];
}

/** Makes one project for each area and mapped status. */
export function convertRegistryRows(rows: readonly SheetRow[]): RegistryConversion {
  assertUniqueTurbineIds(rows);
  const groupsByExternalId = new Map<string, TurbineGroup>();
  const excludedStatuses: string[] = [];
  const unknownStatuses: string[] = [];

  for (const row of rows) {
    const registryStatus = readText(row, 'status') ?? '(empty)';
    const status = mapRegistryStatus(registryStatus);
    if (status === null) {
      excludedStatuses.push(registryStatus);
      continue;
    }
    if (status === 'unknown') unknownStatuses.push(registryStatus);
    const turbine = parseTurbine(row);
    const externalId = `${turbine.areaId}:${status}`;
    const newGroup: TurbineGroup = {
      areaId: turbine.areaId,
      status,
      isAppealed: false,
      turbines: [],
    };
    const group = groupsByExternalId.get(externalId) ?? newGroup;
    group.turbines.push(turbine);
    group.isAppealed ||= isAppealedStatus(registryStatus);
    groupsByExternalId.set(externalId, group);
  }

  const allProjects = [...groupsByExternalId].map(([id, group]) => createProject(id, group));
  const projects = allProjects.filter(({ turbines }) => turbines.length > 0);
  if (projects.length === 0) {
    throw new Error(`None of the ${rows.length} rows is a current turbine with a position`);
  }
  return {
    projects,
    sourceDate: findSourceDate(rows),
    excludedStatuses,
    unknownStatuses,
    unpositionedProjects: allProjects.filter(({ turbines }) => turbines.length === 0),
  };
}

function assertUniqueTurbineIds(rows: readonly SheetRow[]): void {
  const locationsById = new Map<string, string>();
  for (const row of rows) {
    const turbineId = readText(row, 'turbineId');
    if (turbineId === null) continue;
    const firstLocation = locationsById.get(turbineId);
    if (firstLocation) {
      const cell = `${row.location}, column ${formatColumnTitles(['turbineId'])}`;
      throw new Error(`${cell}: "${turbineId}" is a duplicate (see ${firstLocation})`);
    }
    locationsById.set(turbineId, row.location);
  }
}

function createProject(externalId: string, group: TurbineGroup): SnapshotProject {
  const { areaId, status, isAppealed } = group;
  const municipality = findMostCommon(group.turbines.map((turbine) => turbine.municipality));
  const name = findMostCommon(group.turbines.map(({ areaName }) => areaName));
  const turbines = group.turbines.flatMap((turbine) => createTurbine(turbine, status) ?? []);
  const unpositionedTurbineCount = group.turbines.length - turbines.length;
  return {
    externalId,
    name: name ?? (municipality ? `${municipality} ${areaId}` : areaId),
    status,
    municipality,
    ...(unpositionedTurbineCount > 0 && { unpositionedTurbineCount }),
    ...(isAppealed && { isAppealed }),
    turbines,
  };
}

function createTurbine(turbine: RegistryTurbine, status: ProjectStatus): SnapshotTurbine | null {
  const { position, groundElevationM } = turbine;
  if (!position) return null;
  return {
    lat: Number(position.lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lon: Number(position.lon.toFixed(COORDINATE_DECIMAL_COUNT)),
    ...encodeSnapshotDimensions({ ...turbine, isBuilt: status === 'built' }),
    ...(groundElevationM !== null && { groundElevationM }),
  };
}

function findSourceDate(rows: readonly SheetRow[]): string {
  const dates = rows.flatMap((row) => readDate(row, 'lastSaved') ?? []);
  const newestDate = dates.sort().at(-1);
  if (newestDate) return newestDate;
  throw new Error(`Column ${formatColumnTitles(['lastSaved'])} is empty in every row`);
}

function findMostCommon(values: readonly (string | null)[]): string | null {
  return countValues(values.filter((value) => value !== null))[0]?.[0] ?? null;
}

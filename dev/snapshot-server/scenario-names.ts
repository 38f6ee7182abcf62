/** Responses that the app must accept. */
export const ACCEPTED_SCENARIOS = [
  'normal',
  'updated',
  'byteOrderMark',
  'unknownFields',
  'nullValues',
  'unknownStatus',
  'fewInvalidProjects',
] as const;

/** Responses that must leave the stored projects unchanged. */
export const REJECTED_SCENARIOS = [
  'connectionReset',
  'noResponse',
  'slowTransfer',
  'notFound',
  'serverError',
  'loginPage',
  'emptyBody',
  'truncatedJson',
  'wrongShape',
  'zeroProjects',
  'oversizedBody',
  'tooManyTurbines',
  'manyInvalidProjects',
] as const;

/** A request selects a scenario with the query parameter `scenario`. The default is `normal`. */
export const SNAPSHOT_SCENARIOS = [...ACCEPTED_SCENARIOS, ...REJECTED_SCENARIOS] as const;
export type SnapshotScenario = (typeof SNAPSHOT_SCENARIOS)[number];

export function getScenarioUrl(snapshotUrl: string, scenario: SnapshotScenario): string {
  return `${snapshotUrl}?scenario=${scenario}`;
}

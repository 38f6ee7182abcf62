import type { ProjectStatus } from '~/lib/projects/project';

const APPEALED_STATUS = 'överklagat';

/** Null marks the statuses of turbines that are neither standing nor proposed. */
const STATUSES = new Map<string, ProjectStatus | null>([
  ['handläggs', 'planned'],
  [APPEALED_STATUS, 'planned'],
  ['beviljat', 'permitted'],
  ['avslag', 'rejected'],
  ['uppfört', 'built'],
  ['inte aktuellt eller återkallat', null],
  ['nedmonterat', null],
]);

/** Returns null for a turbine that is left out of the snapshot. */
export function mapRegistryStatus(registryStatus: string): ProjectStatus | null {
  const status = STATUSES.get(registryStatus.toLowerCase());
  return status === undefined ? 'unknown' : status;
}

export function isAppealedStatus(registryStatus: string): boolean {
  return registryStatus.toLowerCase() === APPEALED_STATUS;
}

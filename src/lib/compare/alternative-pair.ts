import { type Alternative, getAlternative, type Project } from '~/lib/projects/project';

/** The values of the left and the right column. */
export type Pair<Value> = readonly [Value, Value];
export type Side = 0 | 1;
export const SIDES: Pair<Side> = [0, 1];

/**
 * Returns two different alternatives, or null when `project` has only one. An absent or deleted
 * id gives the first alternative on the left, and the active or else the first other on the right.
 */
export function getAlternativePair(
  project: Project,
  [leftId, rightId]: Pair<string | undefined>,
): Pair<Alternative> | null {
  const left = getAlternative(project, leftId ?? project.alternatives[0]?.id);
  const others = project.alternatives.filter((alternative) => alternative !== left);
  const right =
    others.find(({ id }) => id === rightId) ??
    others.find(({ id }) => id === project.activeAlternativeId) ??
    others[0];
  return right ? [left, right] : null;
}

/** Puts `alternativeId` on `side`. If the other side has it, the two sides swap. */
export function selectAlternativeId(
  [leftId, rightId]: Pair<string>,
  side: Side,
  alternativeId: string,
): Pair<string> {
  if (side === 0) return [alternativeId, alternativeId === rightId ? leftId : rightId];
  return [alternativeId === leftId ? rightId : leftId, alternativeId];
}

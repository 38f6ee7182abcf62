import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Position } from '~/lib/geo/position';
import type { Project, ProjectSource } from '~/lib/projects/project';
import { getProject, listProjectSummaries } from '~/lib/projects/project-repository';

import { advanceTime, type RenderedApplication } from './render-application';

const SETTLE_DURATION_MS = 500;

/** Fires an event on the view with `testId`, then lets validation, queries and navigation finish. */
export async function fireOnView(
  testId: string,
  eventName: string,
  ...data: unknown[]
): Promise<void> {
  fireEvent(screen.getByTestId(testId), eventName, ...data);
  await advanceTime(SETTLE_DURATION_MS);
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]): Promise<void> {
  fireEvent.press(element);
  await advanceTime(SETTLE_DURATION_MS);
}

export function pressByRole(role: string, name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole(role, { name }));
}

/** Presses each view in turn. */
export async function pressViews(...testIds: string[]): Promise<void> {
  for (const testId of testIds) await fireOnView(testId, 'press');
}

/** Presses twice before the first press has rendered. */
export async function doublePressView(testId: string): Promise<void> {
  const view = screen.getByTestId(testId);
  act(() => {
    fireEvent.press(view);
    fireEvent.press(view);
  });
  await advanceTime(SETTLE_DURATION_MS);
}

export function pressText(text: string): Promise<void> {
  return pressElement(screen.getByText(text));
}

export function enterText(testId: string, text: string): Promise<void> {
  return fireOnView(testId, 'changeText', text);
}

export async function dragPin(turbineNumber: number, position: Position): Promise<void> {
  fireEvent(screen.getByLabelText(`Turbine ${turbineNumber}`), 'dragEnd', position);
  await advanceTime(SETTLE_DURATION_MS);
}

/** Reads the committed projects of `source` whole, last edited first. With `name`, only those. */
export async function readProjects(
  app: RenderedApplication,
  source: ProjectSource,
  name?: string,
): Promise<Project[]> {
  const database = await app.readDatabase();
  const summaries = await listProjectSummaries(database, source);
  const projects = await Promise.all(
    summaries
      .filter((summary) => !name || summary.name === name)
      .map(({ id }) => getProject(database, id)),
  );
  return projects.filter((project) => project !== null);
}

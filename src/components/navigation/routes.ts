import { type Href, router } from 'expo-router';

import type { Position } from '~/lib/geo/position';

// Open these with `router.navigate`: on a double tap, `router.push` stacks the screen twice.

/** Selects what a view draws. With `source: 'draft'` it is the editor's unsaved project. */
export type ViewParameters = {
  projectId: string;
  alternativeId?: string;
  source?: 'draft';
};

export function getMapRoute(projectId?: string): Href {
  return { pathname: '/', params: { projectId } };
}

export function getEditorRoute(projectId: string): Href {
  return { pathname: '/editor', params: { projectId } };
}

/** The new project has its first turbine at `position`, when given. */
export function getNewProjectRoute(position?: Position): Href {
  return { pathname: '/editor', params: { lat: position?.lat, lon: position?.lon } };
}

/** Opens the editor on the unsaved draft. */
export function getDraftRoute(): Href {
  return { pathname: '/editor', params: { source: 'draft' } };
}

export function getEditorMapRoute(): Href {
  return '/editor/map';
}

/** Without `turbineId` the editor adds a turbine by coordinates. */
export function getTurbineEditorRoute(turbineId?: string): Href {
  return { pathname: '/editor/turbine', params: { turbineId } };
}

export function getCompareRoute(parameters: ViewParameters): Href {
  return { pathname: '/compare', params: parameters };
}

export function getImportRoute(target: 'project' | 'alternative'): Href {
  return { pathname: '/import', params: { target } };
}

export function getArRoute(parameters: ViewParameters): Href {
  return { pathname: '/ar', params: parameters };
}

/** Without `position` the screen asks for a viewpoint first. */
export function getViewpointRoute(parameters: ViewParameters, position?: Position): Href {
  return {
    pathname: '/viewpoint',
    params: { ...parameters, lat: position?.lat, lon: position?.lon },
  };
}

export function getLicensesRoute(): Href {
  return '/licenses';
}

/** Goes back, or to the map from a screen that was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(getMapRoute());
}

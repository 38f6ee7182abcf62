import { createPointFeature } from '~/lib/geo/geojson';
import { getTipHeightM, type Project } from '~/lib/projects/project';
import type { SharedFile } from '~/services/files';

import { createFileName } from './file-name';

/** Raise it when a reader of the previous version would misread the file. */
export const PROJECT_FILE_VERSION = 1;

/**
 * Writes one RFC 7946 point for each turbine. The foreign member `vindsikt`, which GIS software
 * ignores, holds the rest of the project. docs/files.md describes the format.
 */
export function writeProjectGeoJson(project: Project): SharedFile {
  const { alternatives } = project;
  const features = alternatives.flatMap((alternative, alternativeIndex) =>
    alternative.turbines.map((turbine, turbineIndex) =>
      createPointFeature(turbine, {
        alternative: alternative.name,
        alternativeIndex,
        turbine: turbineIndex + 1,
        hubHeightM: turbine.hubHeightM,
        rotorDiameterM: turbine.rotorDiameterM,
        tipHeightM: getTipHeightM(turbine),
        groundElevationM: turbine.groundElevationM,
        dimensionsSource: turbine.dimensionsSource,
      }),
    ),
  );
  const vindsikt = {
    version: PROJECT_FILE_VERSION,
    name: project.name,
    notes: project.notes,
    status: project.status,
    municipality: project.municipality,
    wind: project.wind,
    unpositionedTurbineCount: project.unpositionedTurbineCount,
    isAppealed: project.isAppealed,
    alternatives: alternatives.map(({ name }) => ({ name })),
    activeAlternativeIndex: alternatives.findIndex(({ id }) => id === project.activeAlternativeId),
  };
  return {
    name: createFileName(project.name, 'geojson'),
    mimeType: 'application/geo+json',
    text: `${JSON.stringify({ type: 'FeatureCollection', vindsikt, features }, null, 1)}\n`,
  };
}

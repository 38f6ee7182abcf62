import Supercluster from 'supercluster';

import { type Bounds, getBounds, getBoundsCenter, type Position } from '~/lib/geo/position';
import { isProspective, type ProjectSummary } from '~/lib/projects/project';

/** From this zoom level the map draws single turbines and outlines in place of markers. */
export const DETAIL_ZOOM = 10;

export interface LocatedProject {
  project: ProjectSummary;
  bounds: Bounds;
  center: Position;
}

export interface ProjectCluster {
  id: number;
  center: Position;
  projectCount: number;
  hasProspectiveProject: boolean;
}

/** A spatial index of the projects that have turbines. Only public projects are clustered. */
export interface ProjectIndex {
  listProjects(bounds: Bounds): LocatedProject[];
  listClustered(
    bounds: Bounds,
    zoom: number,
  ): { clusters: ProjectCluster[]; projects: LocatedProject[] };
  /** Returns the zoom level at which the cluster splits. */
  getExpansionZoom(clusterId: number): number;
}

export function locateProject(project: ProjectSummary): LocatedProject {
  const bounds = getBounds(project.turbinePositions);
  return { project, bounds, center: getBoundsCenter(bounds) };
}

function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}

export function createProjectIndex(projects: readonly ProjectSummary[]): ProjectIndex {
  const locatedProjects = projects
    .filter(({ turbinePositions }) => turbinePositions.length > 0)
    .map(locateProject);
  const ownProjects = locatedProjects.filter(({ project }) => project.source === 'own');
  const publicProjects = locatedProjects.filter(({ project }) => project.source === 'public');

  const clusterIndex = new Supercluster<LocatedProject, { hasProspectiveProject: boolean }>({
    radius: 40,
    maxZoom: DETAIL_ZOOM - 2,
    map: ({ project }) => ({ hasProspectiveProject: isProspective(project) }),
    reduce: (cluster, member) => {
      cluster.hasProspectiveProject ||= member.hasProspectiveProject;
    },
  }).load(
    publicProjects.map((located) => ({
      type: 'Feature',
      properties: located,
      geometry: { type: 'Point', coordinates: [located.center.lon, located.center.lat] },
    })),
  );

  return {
    listProjects: (bounds) =>
      locatedProjects.filter((located) => doBoundsIntersect(located.bounds, bounds)),
    listClustered(bounds, zoom) {
      const clusters: ProjectCluster[] = [];
      const singleProjects = ownProjects.filter((located) =>
        doBoundsIntersect(located.bounds, bounds),
      );
      const features = clusterIndex.getClusters(
        [bounds.west, bounds.south, bounds.east, bounds.north],
        Math.floor(zoom),
      );
      for (const { properties, geometry } of features) {
        if ('cluster' in properties) {
          const [lon, lat] = geometry.coordinates as [number, number];
          clusters.push({
            id: properties.cluster_id,
            center: { lat, lon },
            projectCount: properties.point_count,
            hasProspectiveProject: properties.hasProspectiveProject,
          });
        } else {
          singleProjects.push(properties);
        }
      }
      return { clusters, projects: singleProjects };
    },
    getExpansionZoom: (clusterId) => clusterIndex.getClusterExpansionZoom(clusterId),
  };
}

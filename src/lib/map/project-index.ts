import Supercluster from 'supercluster';

import { type Bounds, getBounds, getBoundsCenter, type Position } from '~/lib/geo/position';
import { isProspective, type ProjectSummary } from '~/lib/projects/project';

/** From this zoom level the map draws single turbines and outlines in place of markers. */
export const DETAIL_ZOOM = 10;

// In the 512 px tiles of both map libraries.
const PROSPECTIVE_CLUSTER_RADIUS_PX = 32;
const OTHER_CLUSTER_RADIUS_PX = 16;

export interface LocatedProject {
  project: ProjectSummary;
  bounds: Bounds;
  center: Position;
}

export interface ProjectCluster {
  id: number;
  center: Position;
  projectCount: number;
  /** Whether its projects are planned or permitted. No cluster mixes those with the others. */
  isProspective: boolean;
}

interface ClusteredProjects {
  clusters: ProjectCluster[];
  projects: LocatedProject[];
}

/** A spatial index of the projects that have turbines. Only public projects are clustered. */
export interface ProjectIndex {
  listProjects(bounds: Bounds): LocatedProject[];
  listClustered(bounds: Bounds, zoom: number): ClusteredProjects;
  /** Returns the zoom level at which the cluster splits. */
  getExpansionZoom(cluster: ProjectCluster): number;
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

function createClusterIndex(
  projects: readonly LocatedProject[],
  radiusPx: number,
): Supercluster<LocatedProject> {
  return new Supercluster<LocatedProject>({ radius: radiusPx, maxZoom: DETAIL_ZOOM - 2 }).load(
    projects.map((located) => ({
      type: 'Feature',
      properties: located,
      geometry: { type: 'Point', coordinates: [located.center.lon, located.center.lat] },
    })),
  );
}

export function createProjectIndex(projects: readonly ProjectSummary[]): ProjectIndex {
  const locatedProjects = projects
    .filter(({ turbinePositions }) => turbinePositions.length > 0)
    .map(locateProject);
  const ownProjects = locatedProjects.filter(({ project }) => project.source === 'own');
  const publicProjects = locatedProjects.filter(({ project }) => project.source === 'public');
  // In one index, a single planned project would make a cluster of 900 built ones look planned.
  const prospectiveIndex = createClusterIndex(
    publicProjects.filter(({ project }) => isProspective(project)),
    PROSPECTIVE_CLUSTER_RADIUS_PX,
  );
  const otherIndex = createClusterIndex(
    publicProjects.filter(({ project }) => !isProspective(project)),
    OTHER_CLUSTER_RADIUS_PX,
  );

  return {
    listProjects: (bounds) =>
      locatedProjects.filter((located) => doBoundsIntersect(located.bounds, bounds)),
    listClustered(bounds, zoom) {
      const result: ClusteredProjects = {
        clusters: [],
        projects: ownProjects.filter((located) => doBoundsIntersect(located.bounds, bounds)),
      };
      for (const clusterIndex of [otherIndex, prospectiveIndex]) {
        const features = clusterIndex.getClusters(
          [bounds.west, bounds.south, bounds.east, bounds.north],
          Math.floor(zoom),
        );
        for (const { properties, geometry } of features) {
          if ('cluster' in properties) {
            const [lon, lat] = geometry.coordinates as [number, number];
            result.clusters.push({
              id: properties.cluster_id,
              center: { lat, lon },
              projectCount: properties.point_count,
              isProspective: clusterIndex === prospectiveIndex,
            });
          } else {
            result.projects.push(properties);
          }
        }
      }
      return result;
    },
    getExpansionZoom: (cluster) =>
      (cluster.isProspective ? prospectiveIndex : otherIndex).getClusterExpansionZoom(cluster.id),
  };
}

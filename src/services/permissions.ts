export type PermissionName = 'camera' | 'location' | 'motion' | 'photos';

/**
 * `denied` can be requested again and `blocked` can only be changed in the system settings.
 * `approximate` is a location permission without precise location.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'blocked';

export interface PermissionService {
  /** Never shows a dialog. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** For `photos` this asks for write-only access. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

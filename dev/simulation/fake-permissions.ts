import type { PermissionName, PermissionService, PermissionStatus } from '~/services/permissions';

import type { Simulator } from './simulator';

export function createFakePermissions({ device, activity }: Simulator): PermissionService {
  function getStatus(name: PermissionName): PermissionStatus {
    return device.getState()[`${name}Permission`];
  }

  return {
    getStatus: async (name) => getStatus(name),
    async requestPermission(name) {
      activity.setState(({ permissionRequests }) => ({
        permissionRequests: [...permissionRequests, name],
      }));
      const showsDialog = getStatus(name) === 'undetermined' || getStatus(name) === 'denied';
      if (!showsDialog) return getStatus(name);

      // Android reports the background while its permission dialog is open.
      const pausesApp = device.getState().platform === 'android';
      if (pausesApp) device.setState({ isForeground: false });
      device.setState({ [`${name}Permission`]: device.getState().permissionResponse });
      if (pausesApp) device.setState({ isForeground: true });
      return getStatus(name);
    },
    async openSettings() {
      activity.setState(({ openSettingsCount }) => ({ openSettingsCount: openSettingsCount + 1 }));
    },
  };
}

import type { PreviewSimulator } from '../preview/preview-simulator';
import { getScenarioUrl } from '../snapshot-server/scenario-names';

const SNAPSHOT_URLS = {
  fixture: process.env.EXPO_PUBLIC_FIXTURE_SNAPSHOT_URL,
  registry: process.env.EXPO_PUBLIC_REGISTRY_SNAPSHOT_URL,
};

/**
 * Returns the snapshot URL for the app. The app reads it once, so the scenario that is selected
 * at the time of each request is added here, below axios.
 */
export function installFakeNetwork({ device }: PreviewSimulator): string | null {
  const snapshotUrl = SNAPSHOT_URLS[device.getState().dataset];
  if (!snapshotUrl || device.getState().snapshotScenario === 'none') return null;

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      const { isOnline, snapshotScenario } = device.getState();
      const scenario =
        isOnline && snapshotScenario !== 'none' ? snapshotScenario : 'connectionReset';
      super.open(method, url === snapshotUrl ? getScenarioUrl(url, scenario) : url);
    }
  };
  return snapshotUrl;
}

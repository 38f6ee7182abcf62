import Telescope from 'lucide-react-native/icons/telescope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptySceneMessage } from '~/components/ar/empty-scene-message';
import { FloatingMessage } from '~/components/ar/floating-message';
import { IconBadge } from '~/components/ui/icon-badge';
import { RaisedButton } from '~/components/ui/raised-button';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { Scene } from '~/lib/scene/scene';
import { usePalette } from '~/theme/theme-provider';

interface DrawnViewMessageProps {
  /** Null while the landscape is computed. */
  scene: Scene | null;
  onOpenChooser: () => void;
}

/** Says why the view has no turbines, and renders nothing when it has some. */
export function DrawnViewMessage({
  scene,
  onOpenChooser,
}: DrawnViewMessageProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatBearing } = useFormatter();
  const palette = usePalette();
  if (!scene) {
    return (
      <FloatingMessage
        graphic={<ActivityIndicator size={22} color={palette.primary} />}
        title={t('viewpoint.view.loading')}
      />
    );
  }
  const { turbines, nearestTurbine } = scene;
  if (turbines.length > 0) return null;
  if (!nearestTurbine) return <EmptySceneMessage scene={scene} onOpenDrawnView={onOpenChooser} />;
  return (
    <FloatingMessage
      graphic={<IconBadge icon={Telescope} />}
      title={t('ar.outOfRange.title', { distance: formatDistance(nearestTurbine.distanceM) })}
      body={t('viewpoint.view.outOfRange', { bearing: formatBearing(nearestTurbine.bearingDeg) })}
      testID="out-of-range"
    >
      <RaisedButton label={t('viewpoint.view.chooseNearer')} onPress={onOpenChooser} />
    </FloatingMessage>
  );
}

import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Telescope from 'lucide-react-native/icons/telescope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '~/components/ui/icon-badge';
import { RaisedButton } from '~/components/ui/raised-button';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { Scene } from '~/lib/scene/scene';

import { FloatingMessage } from './floating-message';

interface EmptySceneMessageProps {
  /** A scene with none of its own turbines in range. */
  scene: Scene;
  onOpenDrawnView: () => void;
}

export function EmptySceneMessage({
  scene,
  onOpenDrawnView,
}: EmptySceneMessageProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatBearing } = useFormatter();
  const { nearestTurbine } = scene;

  if (!nearestTurbine) {
    return (
      <FloatingMessage
        graphic={<IconBadge icon={MapPinPlus} />}
        title={t('ar.noTurbines.title')}
        body={t('ar.noTurbines.body')}
      />
    );
  }
  return (
    <FloatingMessage
      graphic={<IconBadge icon={Telescope} />}
      title={t('ar.outOfRange.title', { distance: formatDistance(nearestTurbine.distanceM) })}
      body={t('ar.outOfRange.body', { bearing: formatBearing(nearestTurbine.bearingDeg) })}
      testID="out-of-range"
    >
      <RaisedButton label={t('ar.drawnView')} onPress={onOpenDrawnView} />
    </FloatingMessage>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconBadge } from '~/components/ui/icon-badge';
import { RaisedButton } from '~/components/ui/raised-button';
import { TextButton } from '~/components/ui/text-button';
import type { Interruption } from '~/lib/ar/interruption';
import { usePalette } from '~/theme/theme-provider';

import { FloatingMessage } from './floating-message';

/** Null marks a wait that ends by itself. */
const FAILURE_ICONS: Record<Interruption, LucideIcon | null> = {
  cameraFailed: CameraOff,
  servicesDisabled: MapPinOff,
  positionUnavailable: MapPinOff,
  positionDelayed: MapPinOff,
  motionSilent: Rotate3d,
  positionWaiting: null,
  starting: null,
};

interface InterruptionMessageProps {
  interruption: Interruption;
  onRetry: () => void;
  onOpenDrawnView: () => void;
}

/** Takes the overlay's place while it cannot be drawn, and says why. */
export function InterruptionMessage({
  interruption,
  onRetry,
  onOpenDrawnView,
}: InterruptionMessageProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const failureIcon = FAILURE_ICONS[interruption];
  return (
    <FloatingMessage
      graphic={
        failureIcon ? (
          <IconBadge icon={failureIcon} color="warning" />
        ) : (
          <ActivityIndicator color={palette.primary} />
        )
      }
      title={t(`ar.interruptions.${interruption}.title`)}
      body={t(`ar.interruptions.${interruption}.body`)}
      testID="interruption"
    >
      {failureIcon && (
        <>
          <RaisedButton label={t('common.retry')} onPress={onRetry} />
          <TextButton label={t('ar.drawnView')} onPress={onOpenDrawnView} className="-my-2" />
        </>
      )}
    </FloatingMessage>
  );
}

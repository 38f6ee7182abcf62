import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Settings from 'lucide-react-native/icons/settings';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '~/components/ui/icon-badge';
import { Notice } from '~/components/ui/notice';
import { Panel } from '~/components/ui/panel';
import { RaisedButton } from '~/components/ui/raised-button';
import { Tag } from '~/components/ui/tag';
import { Typography } from '~/components/ui/typography';
import type { PermissionStatus } from '~/services/permissions';
import { useServices } from '~/services/services';

import type { ArPermission } from './use-ar-access';

const PERMISSION_ICONS = { camera: Camera, location: MapPin, motion: Rotate3d };

interface AccessCardProps {
  permission: ArPermission;
  status: PermissionStatus;
  onRequest: () => Promise<void>;
}

/** One permission: why AR needs it, and the ways to grant it that its status leaves open. */
export function AccessCard({ permission, status, onRequest }: AccessCardProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const request = useMutation({ mutationFn: onRequest, gcTime: 0 });
  const title = t(`ar.gate.${permission}.title`);
  const icon = <IconBadge icon={PERMISSION_ICONS[permission]} />;

  if (status === 'granted') {
    return (
      <Panel testID={`access-${permission}`} className="flex-row items-center gap-3 p-3.5">
        {icon}
        <Typography variant="heading" className="flex-1">
          {title}
        </Typography>
        <Tag label={t('ar.gate.allowed')} icon={Check} />
      </Panel>
    );
  }

  const canRequest = status === 'undetermined' || status === 'denied';
  const isRestricted = status !== 'undetermined';
  const getActionLabel = (action: string): string =>
    t('ar.gate.actionLabel', { action, permission: title });
  return (
    <Panel testID={`access-${permission}`} className="gap-3 p-3.5">
      <View className="flex-row gap-3">
        {icon}
        <View className="flex-1">
          <Typography variant="heading">{title}</Typography>
          <Typography color="text-secondary">{t(`ar.gate.${permission}.reason`)}</Typography>
          {isRestricted && (
            <Typography color="warning">
              {t(status === 'approximate' ? 'ar.gate.approximate' : 'ar.gate.turnedOff')}
            </Typography>
          )}
        </View>
      </View>
      {request.isError && <Notice tone="danger" message={t('ar.gate.requestFailed')} />}
      {canRequest && (
        <RaisedButton
          label={t('common.allow')}
          accessibilityLabel={getActionLabel(t('common.allow'))}
          isBusy={request.isPending}
          onPress={() => request.mutate()}
        />
      )}
      {(isRestricted || request.isError) && (
        <RaisedButton
          variant="secondary"
          icon={Settings}
          label={t('common.openSettings')}
          accessibilityLabel={getActionLabel(t('common.openSettings'))}
          onPress={() => void permissions.openSettings()}
        />
      )}
    </Panel>
  );
}

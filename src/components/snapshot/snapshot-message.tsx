import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { FloatingMessage } from '~/components/ar/floating-message';
import { RaisedButton } from '~/components/ui/raised-button';
import { useServices } from '~/services/services';
import { usePalette } from '~/theme/theme-provider';

import type { SnapshotController } from './use-snapshot';

/** The saving, saved, denied and failed states of a snapshot. */
export function SnapshotMessage({
  snapshot,
}: {
  snapshot: SnapshotController;
}): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const palette = usePalette();
  const { status, dismissStatus } = snapshot;
  if (status === 'idle') return null;

  const commonProps = { title: t(`snapshot.${status}.title`), testID: `snapshot-${status}` };
  if (status === 'saving') {
    return (
      <FloatingMessage
        {...commonProps}
        graphic={<ActivityIndicator size={22} color={palette.primary} />}
      />
    );
  }
  if (status === 'saved') {
    return (
      <FloatingMessage
        {...commonProps}
        graphic={<CircleCheck size={22} color={palette.primary} />}
      />
    );
  }
  return (
    <FloatingMessage
      {...commonProps}
      graphic={<CircleAlert size={22} color={palette.danger} />}
      body={t(`snapshot.${status}.body`)}
      color="danger"
      onDismiss={dismissStatus}
    >
      {status === 'denied' && (
        <RaisedButton
          variant="secondary"
          icon={Settings}
          label={t('common.openSettings')}
          onPress={() => {
            dismissStatus();
            void permissions.openSettings();
          }}
        />
      )}
    </FloatingMessage>
  );
}

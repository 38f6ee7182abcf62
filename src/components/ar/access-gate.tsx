import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '~/components/navigation/routes';
import { TitleBar } from '~/components/navigation/title-bar';
import { TextButton } from '~/components/ui/text-button';
import { Typography } from '~/components/ui/typography';

import { AccessCard } from './access-card';
import { AR_PERMISSIONS, type ArAccess, type ArPermission } from './use-ar-access';

interface AccessGateProps {
  statuses: ArAccess['statuses'];
  onRequest: (permission: ArPermission) => Promise<void>;
  onOpenDrawnView: () => void;
}

/** Shown in place of AR until camera, precise location and motion are all granted. */
export function AccessGate({
  statuses,
  onRequest,
  onOpenDrawnView,
}: AccessGateProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View testID="access-gate" className="flex-1">
      <TitleBar overline={t('ar.gate.eyebrow')} title={t('ar.gate.title')} onBack={navigateBack} />
      <ScrollView className="flex-1">
        <View className="gap-3 px-5" style={{ paddingBottom: insets.bottom + 16 }}>
          <Typography color="text-secondary">{t('ar.gate.intro')}</Typography>
          {AR_PERMISSIONS.map((permission) => (
            <AccessCard
              key={permission}
              permission={permission}
              status={statuses[permission]}
              onRequest={() => onRequest(permission)}
            />
          ))}
          <Typography variant="caption" color="text-secondary">
            {t('ar.gate.footer')}
          </Typography>
          <TextButton
            icon={Mountain}
            label={t('ar.drawnView')}
            onPress={onOpenDrawnView}
            className="-mt-2 self-start"
          />
        </View>
      </ScrollView>
    </View>
  );
}

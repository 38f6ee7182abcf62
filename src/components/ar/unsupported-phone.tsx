import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '~/components/navigation/routes';
import { MessageView } from '~/components/ui/message-view';
import { RaisedButton } from '~/components/ui/raised-button';

export function UnsupportedPhone({
  onOpenDrawnView,
}: {
  onOpenDrawnView: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageView
      icon={Rotate3d}
      color="warning"
      title={t('ar.unsupported.title')}
      message={t('ar.unsupported.body')}
    >
      <RaisedButton label={t('ar.drawnView')} onPress={onOpenDrawnView} />
      <RaisedButton variant="secondary" label={t('common.back')} onPress={navigateBack} />
    </MessageView>
  );
}

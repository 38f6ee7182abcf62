import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '~/components/navigation/routes';
import { MessageView } from '~/components/ui/message-view';
import { RaisedButton } from '~/components/ui/raised-button';

/** For a link to one of the editor's screens while the draft lacks what the link names. */
export function DraftMissingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageView
      icon={SearchX}
      title={t('editor.draftMissingTitle')}
      message={t('editor.draftMissingBody')}
    >
      <RaisedButton label={t('common.back')} variant="secondary" onPress={navigateBack} />
    </MessageView>
  );
}

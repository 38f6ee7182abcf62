import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { navigateBack } from '~/components/navigation/routes';
import { MessageView } from '~/components/ui/message-view';
import { RaisedButton } from '~/components/ui/raised-button';
import { usePalette } from '~/theme/theme-provider';

import { LoadFailedMessage } from './load-failed-message';
import type { ViewedProject } from './use-viewed-project';

/** Fills a view whose project is still loading, could not be read, or no longer exists. */
export function UnavailableProject({
  isLoading,
  isError,
  retry,
}: Omit<ViewedProject, 'project'>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={palette.primary}
        style={{ flex: 1 }}
      />
    );
  }

  const backButton = (
    <RaisedButton label={t('common.back')} variant="secondary" onPress={navigateBack} />
  );
  if (isError) return <LoadFailedMessage onRetry={retry}>{backButton}</LoadFailedMessage>;
  return (
    <MessageView
      icon={SearchX}
      color="warning"
      title={t('common.projectMissing.title')}
      message={t('common.projectMissing.body')}
    >
      {backButton}
    </MessageView>
  );
}

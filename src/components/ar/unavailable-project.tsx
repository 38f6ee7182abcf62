import DatabaseZap from 'lucide-react-native/icons/database-zap';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { navigateBack } from '~/components/navigation/routes';
import type { ViewedProject } from '~/components/projects/use-viewed-project';
import { MessageView } from '~/components/ui/message-view';
import { RaisedButton } from '~/components/ui/raised-button';
import { usePalette } from '~/theme/theme-provider';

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

  const cause = isError ? 'loadFailed' : 'projectMissing';
  return (
    <MessageView
      icon={isError ? DatabaseZap : SearchX}
      color="warning"
      title={t(`common.${cause}.title`)}
      message={t(`common.${cause}.body`)}
    >
      {isError && <RaisedButton label={t('common.retry')} onPress={retry} />}
      <RaisedButton
        variant={isError ? 'secondary' : 'primary'}
        label={t('common.back')}
        onPress={navigateBack}
      />
    </MessageView>
  );
}

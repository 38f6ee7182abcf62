import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView } from '~/components/ui/message-view';
import { RaisedButton } from '~/components/ui/raised-button';

interface LoadFailedMessageProps {
  onRetry: () => void;
  /** Buttons below the retry button. */
  children?: ReactNode;
}

/** Fills a screen whose projects could not be read from the database. */
export function LoadFailedMessage({ onRetry, children }: LoadFailedMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageView
      icon={DatabaseZap}
      color="warning"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.body')}
    >
      <RaisedButton label={t('common.retry')} onPress={onRetry} />
      {children}
    </MessageView>
  );
}

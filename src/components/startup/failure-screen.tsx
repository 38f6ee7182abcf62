import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageView } from '~/components/ui/message-view';
import { RaisedButton } from '~/components/ui/raised-button';
import { Typography } from '~/components/ui/typography';

interface FailureScreenProps {
  cause: 'database' | 'newerDatabase' | 'render';
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app. Recovery is always a retry: it never deletes stored data. */
export function FailureScreen({ cause, error, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <MessageView
        icon={TriangleAlert}
        color="warning"
        title={t(`startup.failures.${cause}.title`)}
        message={t(`startup.failures.${cause}.body`)}
        testID="failure-screen"
      >
        <RaisedButton label={t('common.retry')} icon={RotateCw} onPress={onRetry} />
        <Typography
          variant="caption"
          color="text-muted"
          selectable
          numberOfLines={4}
          className="text-center"
        >
          {t('startup.failures.details', {
            message: error instanceof Error ? error.message : String(error),
          })}
        </Typography>
      </MessageView>
    </View>
  );
}

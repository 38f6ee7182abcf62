import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '~/components/ui/round-button';
import { TitleBlock } from '~/components/ui/title-block';

interface TitleBarProps {
  overline: string;
  title: string;
  /** Shows a back button. Usually `navigateBack`. */
  onBack?: () => void;
  /** Buttons at the end of the bar. */
  children?: ReactNode;
}

/** A screen's header, including the top safe area. */
export function TitleBar({ overline, title, onBack, children }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3" style={{ paddingTop: insets.top + 12 }}>
      {onBack && (
        <RoundButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
          testID="back-button"
        />
      )}
      <TitleBlock overline={overline} title={title} />
      {children}
    </View>
  );
}

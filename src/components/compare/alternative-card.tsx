import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Panel } from '~/components/ui/panel';
import { Typography } from '~/components/ui/typography';
import { usePalette } from '~/theme/theme-provider';

interface AlternativeCardProps {
  name: string;
  onOpenPicker: () => void;
  /** The picture. */
  children: ReactNode;
  testID: string;
}

export function AlternativeCard({
  name,
  onOpenPicker,
  children,
  testID,
}: AlternativeCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Panel className="flex-1 overflow-hidden">
      <Pressable
        role="button"
        aria-label={t('compare.changeAlternative', { name })}
        onPress={onOpenPicker}
        testID={testID}
        className="min-h-11 grow flex-row items-center py-1.5 pl-2.5 pr-1.5 active:bg-surface-muted"
      >
        <Typography variant="compact" numberOfLines={2} className="min-w-0 flex-1">
          {name}
        </Typography>
        <View>
          <ChevronDown size={16} color={palette['text-secondary']} />
        </View>
      </Pressable>
      {children}
    </Panel>
  );
}

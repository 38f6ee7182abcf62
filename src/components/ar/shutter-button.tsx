import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useServices } from '~/services/services';
import { usePalette } from '~/theme/theme-provider';

interface ShutterButtonProps {
  onPress: () => void;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function ShutterButton({
  onPress,
  isDisabled = false,
  isBusy = false,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={t('snapshot.shutter')}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      testID="shutter"
      onPress={() => {
        system.playSelectionHaptic();
        onPress();
      }}
      className={clsx(
        'size-[76px] rounded-full border-4 border-text-primary bg-surface/40 p-1 active:p-2',
        isDisabled && 'opacity-45',
      )}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-text-primary">
        {isBusy && <ActivityIndicator aria-hidden color={palette.surface} />}
      </View>
    </Pressable>
  );
}

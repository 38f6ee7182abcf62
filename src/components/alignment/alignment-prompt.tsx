import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FloatingMessage } from '~/components/ar/floating-message';
import { TextButton } from '~/components/ui/text-button';
import { type AlignmentStore, setAlignment } from '~/lib/alignment/alignment-store';
import type { Position } from '~/lib/geo/position';
import { useSetting, useUpdateSettings } from '~/lib/settings/use-setting';
import { usePalette } from '~/theme/theme-provider';

interface AlignmentPromptProps {
  alignmentStore: AlignmentStore;
  position: Position;
  onAlign: () => void;
}

/** Asks about a stale alignment, or else explains alignment until the user has seen it once. */
export function AlignmentPrompt({
  alignmentStore,
  position,
  onAlign,
}: AlignmentPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const alignment = useStore(alignmentStore, (state) => state.alignment);
  const staleReason = useStore(alignmentStore, (state) => state.staleReason);
  const isHintDismissed = useSetting((settings) => settings.isAlignmentHintDismissed);
  const updateSettings = useUpdateSettings();

  if (alignment && staleReason) {
    return (
      <FloatingMessage
        graphic={<Crosshair size={22} color={palette.warning} />}
        title={t('alignment.stale.title')}
        body={t(`alignment.stale.${staleReason}`)}
        color="warning"
        onDismiss={() => setAlignment(alignmentStore, null)}
      >
        <View className="-my-2.5 flex-row justify-end gap-6">
          <TextButton
            label={t('alignment.stale.keep')}
            color="text-secondary"
            onPress={() => setAlignment(alignmentStore, { ...alignment, position })}
          />
          <TextButton label={t('alignment.stale.realign')} onPress={onAlign} />
        </View>
      </FloatingMessage>
    );
  }
  if (isHintDismissed) return null;
  return (
    <FloatingMessage
      graphic={<Crosshair size={22} color={palette.primary} />}
      title={t('alignment.hint.title')}
      body={t('alignment.hint.body')}
      onDismiss={() => updateSettings({ isAlignmentHintDismissed: true })}
    />
  );
}

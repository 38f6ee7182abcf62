import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RaisedButton } from '~/components/ui/raised-button';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { Tag } from '~/components/ui/tag';
import { Typography } from '~/components/ui/typography';
import { type AlignmentStore, setAlignment } from '~/lib/alignment/alignment-store';
import type { AlignmentMethod } from '~/lib/ar/accuracy';
import { usePalette } from '~/theme/theme-provider';

import { useHeadingCorrection } from './use-heading-correction';

const METHODS = ['landmark', 'sun', 'horizon'] as const;
/** The space between the panel and the centre of the screen, where the user aims. */
const CENTER_CLEARANCE_PX = 24;

interface AlignmentPanelProps {
  alignmentStore: AlignmentStore;
  screenHeightPx: number;
  method: AlignmentMethod;
  onMethodChange: (method: AlignmentMethod) => void;
  /** Absent while the method cannot be used. */
  onApply?: () => void;
  onClose: () => void;
  /** The method's instruction. */
  children: ReactNode;
}

export function AlignmentPanel({
  alignmentStore,
  screenHeightPx,
  method,
  onMethodChange,
  onApply,
  onClose,
  children,
}: AlignmentPanelProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const bottom = Math.max(useSafeAreaInsets().bottom, 12);
  const { headingDeg, headingText } = useHeadingCorrection(alignmentStore);
  const isHorizonMethod = method === 'horizon';

  return (
    <View
      role="dialog"
      aria-label={t('alignment.title')}
      onAccessibilityEscape={onClose}
      className="absolute inset-x-3 rounded-xl border border-border bg-surface/95 px-3.5 pb-3 pt-1"
      style={{ bottom, maxHeight: screenHeightPx / 2 - CENTER_CLEARANCE_PX - bottom }}
    >
      <View className="flex-row items-center gap-1">
        <Typography variant="heading" role="heading" className="flex-1">
          {t('alignment.title')}
        </Typography>
        {headingDeg !== 0 && <Tag label={headingText} />}
        <Pressable
          role="button"
          aria-label={t('alignment.close')}
          onPress={onClose}
          className="-mr-2.5 size-11 items-center justify-center active:opacity-60"
        >
          <X size={20} color={palette['text-secondary']} />
        </Pressable>
      </View>
      <SegmentedControl
        label={t('alignment.method')}
        options={METHODS.map((value) => ({ value, label: t(`alignment.methods.${value}`) }))}
        value={method}
        onChange={onMethodChange}
      />
      <ScrollView persistentScrollbar className="my-2.5 shrink grow-0">
        {children}
      </ScrollView>
      <View className="flex-row gap-2">
        <RaisedButton
          label={t('alignment.reset')}
          icon={RotateCcw}
          variant="secondary"
          onPress={() => setAlignment(alignmentStore, null)}
          className="grow"
        />
        <RaisedButton
          label={t(isHorizonMethod ? 'common.done' : 'alignment.apply')}
          icon={isHorizonMethod ? Check : Crosshair}
          isDisabled={!onApply}
          onPress={() => onApply?.()}
          className="grow"
        />
      </View>
    </View>
  );
}

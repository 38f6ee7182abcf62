import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RoundButton } from '~/components/ui/round-button';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { Sheet } from '~/components/ui/sheet';
import { Typography } from '~/components/ui/typography';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { type Alternative, getMaxTipHeightM } from '~/lib/projects/project';
import { usePalette } from '~/theme/theme-provider';

/** Two names up to this length fit side by side on a small phone. */
const MAX_SEGMENT_NAME_LENGTH = 13;

interface AlternativeSwitcherProps {
  alternatives: readonly Alternative[];
  selectedId: string;
  onSelect: (alternativeId: string) => void;
}

/** Renders nothing for a project with one alternative. */
export function AlternativeSwitcher(props: AlternativeSwitcherProps): ReactElement | null {
  const { alternatives, selectedId, onSelect } = props;
  const { t } = useTranslation();
  if (alternatives.length < 2) return null;

  const hasShortNames = alternatives.every(({ name }) => name.length <= MAX_SEGMENT_NAME_LENGTH);
  if (alternatives.length > 2 || !hasShortNames) return <AlternativeStepper {...props} />;
  return (
    <SegmentedControl
      label={t('ar.alternatives.title')}
      options={alternatives.map(({ id, name }) => ({ value: id, label: name }))}
      value={selectedId}
      onChange={onSelect}
      className="w-[280px] self-center"
    />
  );
}

/** Steps through the alternatives. Its middle opens the whole list, with names in full. */
function AlternativeStepper({
  alternatives,
  selectedId,
  onSelect,
}: AlternativeSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const selectedIndex = alternatives.findIndex(({ id }) => id === selectedId);
  const name = alternatives[selectedIndex]?.name;

  function selectByOffset(offset: number): void {
    const alternative =
      alternatives[(selectedIndex + offset + alternatives.length) % alternatives.length];
    if (alternative) onSelect(alternative.id);
  }

  return (
    <View className="flex-row items-center gap-2">
      <RoundButton
        icon={ChevronLeft}
        label={t('ar.alternatives.previous')}
        onPress={() => selectByOffset(-1)}
      />
      <Pressable
        role="button"
        accessibilityHint={t('ar.alternatives.chooseHint')}
        aria-live="polite"
        testID="choose-alternative"
        onPress={() => setIsListOpen(true)}
        className="min-h-11 flex-1 items-center justify-center rounded-lg border border-border bg-surface/95 px-3.5 py-1 active:bg-surface-muted"
      >
        <Typography variant="compact" color="primary" numberOfLines={1} className="max-w-full">
          {name}
        </Typography>
        <Typography variant="fine" color="text-secondary">
          {t('ar.alternatives.position', { number: selectedIndex + 1, total: alternatives.length })}
        </Typography>
      </Pressable>
      <RoundButton
        icon={ChevronRight}
        label={t('ar.alternatives.next')}
        onPress={() => selectByOffset(1)}
      />
      <Sheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={t('ar.alternatives.title')}
      >
        <View role="radiogroup" aria-label={t('ar.alternatives.title')}>
          {alternatives.map((alternative) => (
            <AlternativeOption
              key={alternative.id}
              alternative={alternative}
              isSelected={alternative.id === selectedId}
              onPress={() => {
                onSelect(alternative.id);
                setIsListOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

interface AlternativeOptionProps {
  alternative: Alternative;
  isSelected: boolean;
  onPress: () => void;
}

function AlternativeOption({
  alternative,
  isSelected,
  onPress,
}: AlternativeOptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatter();
  const palette = usePalette();
  const turbineCount = t('common.turbineCount', { count: alternative.turbines.length });
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-t border-border py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Typography variant="strong" color={isSelected ? 'primary' : 'text-primary'}>
          {alternative.name}
        </Typography>
        <Typography variant="caption" color="text-secondary">
          {`${turbineCount} · ${formatHeight(getMaxTipHeightM(alternative.turbines))}`}
        </Typography>
      </View>
      {isSelected && <Check size={20} color={palette.primary} />}
    </Pressable>
  );
}

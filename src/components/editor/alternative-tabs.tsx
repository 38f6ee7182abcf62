import { clsx } from 'clsx';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Typography } from '~/components/ui/typography';
import { getAlternative } from '~/lib/projects/project';
import { useServices } from '~/services/services';

import { useDraftProject, useDraftStore } from './draft-provider';

/** This much of the preceding tab stays in view, to show that the strip scrolls. */
const SCROLL_MARGIN_PX = 48;

interface AlternativeTabProps {
  alternativeId: string;
  isActive: boolean;
  onOffsetChange: (offsetPx: number) => void;
}

function AlternativeTab({
  alternativeId,
  isActive,
  onOffsetChange,
}: AlternativeTabProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { selectAlternative } = useDraftStore().getState();
  const name = useDraftProject((project) => getAlternative(project, alternativeId).name);
  const count = useDraftProject(
    (project) => getAlternative(project, alternativeId).turbines.length,
  );
  const color = isActive ? 'primary' : 'text-secondary';

  return (
    <Pressable
      role="tab"
      aria-label={`${name}, ${t('common.turbineCount', { count })}`}
      aria-selected={isActive}
      onLayout={({ nativeEvent }) => onOffsetChange(nativeEvent.layout.x)}
      onPress={() => {
        system.playSelectionHaptic();
        selectAlternative(alternativeId);
      }}
      className="min-h-11 grow p-1 active:opacity-60"
    >
      <View
        className={clsx(
          'grow flex-row items-center justify-center rounded-full border px-2',
          isActive ? 'border-primary/45 bg-primary/10' : 'border-transparent',
        )}
      >
        <Typography variant="label" color={color} numberOfLines={1} className="max-w-44">
          {name}
        </Typography>
        <Typography variant="label" color={color}>{`\u00a0· ${count}`}</Typography>
      </View>
    </Pressable>
  );
}

/** Chooses the active alternative, and scrolls to it. */
export function AlternativeTabs(): ReactElement {
  const { t } = useTranslation();
  const alternativeIds = useDraftProject(
    useShallow(({ alternatives }) => alternatives.map(({ id }) => id)),
  );
  const activeId = useDraftProject(({ activeAlternativeId }) => activeAlternativeId);
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsPx, setOffsetsPx] = useState<Record<string, number>>({});
  const activeOffsetPx = offsetsPx[activeId];

  useEffect(() => {
    if (activeOffsetPx === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, activeOffsetPx - SCROLL_MARGIN_PX) });
  }, [activeOffsetPx]);

  return (
    <View className="flex-1 overflow-hidden rounded-full border border-border bg-surface">
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        aria-label={t('editor.alternativesHeading')}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        {alternativeIds.map((id) => (
          <AlternativeTab
            key={id}
            alternativeId={id}
            isActive={id === activeId}
            onOffsetChange={(offsetPx) =>
              setOffsetsPx((offsets) => ({ ...offsets, [id]: offsetPx }))
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

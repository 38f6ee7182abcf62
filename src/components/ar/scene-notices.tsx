import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Sheet } from '~/components/ui/sheet';
import { Typography } from '~/components/ui/typography';
import { listSceneNotes } from '~/lib/ar/scene-notes';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { Scene } from '~/lib/scene/scene';
import { usePalette } from '~/theme/theme-provider';

/** The summary has this many notes, or more when the project has more caveats. */
const SUMMARY_NOTE_COUNT = 2;
const SUMMARY_NEARBY_NAME_COUNT = 1;
/** A higher eye is probably a setting left over from a tower or a balcony. */
const MAX_STANDING_EYE_HEIGHT_M = 2.2;

/** States the first of what the view assumes or leaves out. A tap opens the whole list. */
export function SceneNotices({ scene }: { scene: Scene }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatter();
  const palette = usePalette();
  const [isListOpen, setIsListOpen] = useState(false);
  const { eyeHeightM } = scene.eye;
  const settingNotes =
    eyeHeightM > MAX_STANDING_EYE_HEIGHT_M
      ? [t('snapshot.stamp.eyeHeight', { height: formatHeight(eyeHeightM) })]
      : [];
  const listNotes = (maxNameCount: number): string[] => [
    ...settingNotes,
    ...listSceneNotes(scene, { turbines: scene.nearbyTurbines, maxNameCount }, t),
  ];
  const notes = listNotes(SUMMARY_NEARBY_NAME_COUNT);
  const summaryCount = settingNotes.length + Math.max(SUMMARY_NOTE_COUNT, scene.caveats.length);

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('ar.notes.title')}
        testID="scene-notices"
        onPress={() => setIsListOpen(true)}
        className="min-h-11 max-w-full justify-center self-center active:opacity-70"
      >
        <View className="flex-row items-center gap-2 rounded-md border border-border bg-surface px-2.5 py-1.5">
          <View aria-hidden>
            <Info
              size={14}
              color={scene.caveats.length > 0 ? palette.warning : palette['text-secondary']}
            />
          </View>
          <View className="shrink">
            {notes.slice(0, summaryCount).map((note) => (
              <Typography key={note} variant="fine" color="text-secondary">
                {note}
              </Typography>
            ))}
          </View>
          {notes.length > summaryCount && (
            <Typography variant="compact" color="primary">
              {`+${notes.length - summaryCount}`}
            </Typography>
          )}
        </View>
      </Pressable>
      {isListOpen && (
        <Sheet
          isOpen
          onClose={() => setIsListOpen(false)}
          overline={scene.project.name}
          title={t('ar.notes.title')}
          testID="scene-notes"
        >
          {listNotes(Infinity).map((note) => (
            <Typography key={note} className="border-t border-border pt-3">
              {note}
            </Typography>
          ))}
        </Sheet>
      )}
    </>
  );
}

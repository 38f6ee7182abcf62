import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Info from 'lucide-react-native/icons/info';
import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Typography } from '~/components/ui/typography';
import { listSceneNotes } from '~/lib/ar/scene-notes';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { Scene } from '~/lib/scene/scene';
import { usePalette } from '~/theme/theme-provider';

const MAX_NEARBY_NAME_COUNT = 2;
/** A higher eye is probably a setting left over from a tower or a balcony. */
const MAX_STANDING_EYE_HEIGHT_M = 2.2;

/** States what the view assumes or leaves out. A tap folds it into a count, and back. */
export function SceneNotices({ scene }: { scene: Scene }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatter();
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(true);
  const notes = listSceneNotes(
    scene,
    { turbines: scene.nearbyTurbines, maxNameCount: MAX_NEARBY_NAME_COUNT },
    t,
  );
  const { eyeHeightM } = scene.eye;
  if (eyeHeightM > MAX_STANDING_EYE_HEIGHT_M)
    notes.push(t('snapshot.stamp.eyeHeight', { height: formatHeight(eyeHeightM) }));

  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      testID="scene-notices"
      onPress={() => setIsExpanded(!isExpanded)}
      className={clsx(
        'min-h-11 max-w-full justify-end active:opacity-70',
        isExpanded ? 'self-center' : 'self-start',
      )}
    >
      <View className="flex-row items-center gap-2 rounded-md border border-border bg-surface px-2.5 py-1.5">
        <View aria-hidden>
          <Info
            size={14}
            color={scene.caveats.length > 0 ? palette.warning : palette['text-secondary']}
          />
        </View>
        <Typography variant="fine" color="text-secondary" className="shrink">
          {isExpanded ? notes.join(' · ') : t('ar.notes.count', { count: notes.length })}
        </Typography>
        {isExpanded && (
          <View aria-hidden>
            <ChevronDown size={14} color={palette['text-muted']} />
          </View>
        )}
      </View>
    </Pressable>
  );
}

import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useGroundElevation } from '~/components/terrain/use-ground-elevation';
import { RoundButton } from '~/components/ui/round-button';
import { Typography } from '~/components/ui/typography';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { usePalette } from '~/theme/theme-provider';

import { useViewpointLabel } from './use-viewpoint-label';
import { ViewpointNameDialog } from './viewpoint-name-dialog';
import type { ViewpointChoice } from './viewpoint-options';

interface ViewpointBarProps {
  choice: ViewpointChoice;
  onOpenChooser: () => void;
}

/** Says where the view is from, with buttons to change that and to save it. */
export function ViewpointBar({ choice, onOpenChooser }: ViewpointBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatter();
  const palette = usePalette();
  const { label, savedViewpoint } = useViewpointLabel(choice);
  const { elevationM, isLoading } = useGroundElevation(choice.position);
  const [isNaming, setIsNaming] = useState(false);
  const elevationText =
    elevationM === null
      ? t(isLoading ? 'common.loading' : 'viewpoint.view.groundUnknown')
      : t('viewpoint.view.groundElevation', { height: formatHeight(Math.round(elevationM)) });

  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={t('viewpoint.view.change', { name: `${label}, ${elevationText}` })}
        onPress={onOpenChooser}
        testID="change-viewpoint"
        className="min-h-11 flex-1 flex-row items-center gap-2.5 rounded-lg border border-border bg-surface/95 px-3 py-1 active:bg-surface-muted"
      >
        <MapPin size={18} color={palette.primary} />
        <View className="flex-1">
          <Typography variant="compact" numberOfLines={1}>
            {label}
          </Typography>
          <Typography variant="fine" color="text-secondary" numberOfLines={1}>
            {elevationText}
          </Typography>
        </View>
        <ChevronDown size={18} color={palette['text-secondary']} />
      </Pressable>
      <RoundButton
        icon={savedViewpoint ? BookmarkCheck : Bookmark}
        label={t(savedViewpoint ? 'viewpoint.name.renameTitle' : 'viewpoint.name.saveTitle')}
        isActive={savedViewpoint !== undefined}
        onPress={() => setIsNaming(true)}
        testID="save-viewpoint"
      />
      {isNaming && (
        <ViewpointNameDialog
          target={savedViewpoint ?? choice.position}
          onClose={() => setIsNaming(false)}
        />
      )}
    </View>
  );
}

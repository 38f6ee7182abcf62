import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUserLocation } from '~/components/location/use-user-position';
import { PositionPicker } from '~/components/map/position-picker';
import { ListRow } from '~/components/ui/list-row';
import { RowPanel } from '~/components/ui/panel';
import { Typography } from '~/components/ui/typography';
import type { Position } from '~/lib/geo/position';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { useServices } from '~/services/services';

import { SavedViewpoints } from './saved-viewpoints';

export interface ViewpointChoice {
  kind: 'myPosition' | 'picked' | 'saved';
  position: Position;
}

export interface ViewpointOptionsProps {
  /** The map opens on them, and each saved viewpoint shows its distance to the nearest. */
  turbinePositions: readonly Position[];
  onChoose: (choice: ViewpointChoice) => void;
}

/** The three ways to a viewpoint: the map, the user's position and the saved ones. */
export function ViewpointOptions({
  turbinePositions,
  onChoose,
}: ViewpointOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const pickKey = useServices().map ? 'pickOnMap' : 'enterCoordinates';
  const { position: fix, state: locationState, enableLocation } = useUserLocation();
  const [isPicking, setIsPicking] = useState(false);

  function choosePosition(kind: ViewpointChoice['kind'], { lat, lon }: Position): void {
    setIsPicking(false);
    onChoose({ kind, position: { lat, lon } });
  }

  return (
    <View className="gap-3">
      <RowPanel>
        <ListRow
          icon={MapPin}
          title={t(`viewpoint.chooser.${pickKey}`)}
          subtitle={t(`viewpoint.chooser.${pickKey}Hint`)}
          onPress={() => setIsPicking(true)}
          testID="viewpoint-pick"
        />
        <ListRow
          icon={LocateFixed}
          title={t('viewpoint.chooser.myPosition')}
          subtitle={
            fix?.accuracyM
              ? t('viewpoint.chooser.accuracy', { distance: formatDistance(fix.accuracyM) })
              : t(`viewpoint.chooser.location.${locationState}`)
          }
          onPress={() => (fix ? choosePosition('myPosition', fix) : void enableLocation())}
          testID="viewpoint-my-position"
        />
      </RowPanel>
      <Typography variant="label" color="text-muted" role="heading" className="mt-2">
        {t('viewpoint.saved.title')}
      </Typography>
      <SavedViewpoints
        turbinePositions={turbinePositions}
        onChoose={(viewpoint) => choosePosition('saved', viewpoint)}
      />
      {isPicking && (
        <PositionPicker
          title={t('viewpoint.chooser.pickerTitle')}
          turbinePositions={turbinePositions}
          onPick={(position) => choosePosition('picked', position)}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

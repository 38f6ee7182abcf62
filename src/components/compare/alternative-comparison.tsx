import { router } from 'expo-router';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useUserPosition } from '~/components/location/use-user-position';
import { getArRoute, getViewpointRoute, type ViewParameters } from '~/components/navigation/routes';
import { useScene } from '~/components/overlay/use-scene';
import { useStablePosition } from '~/components/terrain/use-stable-position';
import { ActionBar } from '~/components/ui/action-bar';
import { RaisedButton } from '~/components/ui/raised-button';
import { ViewpointChooser } from '~/components/viewpoint/viewpoint-chooser';
import type { ViewpointChoice } from '~/components/viewpoint/viewpoint-options';
import { type Pair, selectAlternativeId, type Side, SIDES } from '~/lib/compare/alternative-pair';
import type { Alternative, Project } from '~/lib/projects/project';

import { AlternativePicker } from './alternative-picker';
import { ComparisonNotes } from './comparison-notes';
import { FigureTable } from './figure-table';
import { PicturePair } from './picture-pair';
import { ViewpointCard } from './viewpoint-card';

interface AlternativeComparisonProps extends Pick<ViewParameters, 'source'> {
  project: Project;
  alternatives: Pair<Alternative>;
  onSelectIds: (alternativeIds: Pair<string>) => void;
}

export function AlternativeComparison({
  project,
  source,
  alternatives,
  onSelectIds,
}: AlternativeComparisonProps): ReactElement {
  const { t } = useTranslation();
  const [left, right] = alternatives;
  const [pickerSide, setPickerSide] = useState<Side | null>(null);
  const [isChoosingViewpoint, setIsChoosingViewpoint] = useState(false);
  /** Null follows the user's position. */
  const [choice, setChoice] = useState<ViewpointChoice | null>(null);

  const userPosition = useStablePosition(useUserPosition());
  const observer = choice?.position ?? userPosition;
  const scenes = [
    useScene({ project, alternative: left, observer }),
    useScene({ project, alternative: right, observer }),
  ] as const;

  function getViewParameters(side: Side): ViewParameters {
    return { projectId: project.id, alternativeId: alternatives[side].id, source };
  }

  return (
    <>
      <ScrollView contentContainerClassName="gap-3 px-5 pb-5">
        <ViewpointCard
          choice={choice}
          hasPosition={observer !== null}
          onPress={() => setIsChoosingViewpoint(true)}
        />
        <PicturePair
          alternatives={alternatives}
          scenes={scenes}
          observer={observer}
          onOpenPicker={setPickerSide}
          onOpenPicture={(side) =>
            router.navigate(getViewpointRoute(getViewParameters(side), observer ?? undefined))
          }
          onChooseViewpoint={() => setIsChoosingViewpoint(true)}
        />
        <FigureTable alternatives={alternatives} scenes={scenes} />
        <ComparisonNotes project={project} alternatives={alternatives} scenes={scenes} />
      </ScrollView>

      <ActionBar>
        {SIDES.map((side) => (
          <RaisedButton
            key={side}
            label={t('common.viewInAr')}
            accessibilityLabel={t('compare.viewInAr', { name: alternatives[side].name })}
            icon={Scan}
            isDisabled={alternatives[side].turbines.length === 0}
            onPress={() => router.navigate(getArRoute(getViewParameters(side)))}
            className="flex-1"
          />
        ))}
      </ActionBar>

      <ViewpointChooser
        isOpen={isChoosingViewpoint}
        turbinePositions={[...left.turbines, ...right.turbines]}
        onChoose={(newChoice) => setChoice(newChoice.kind === 'myPosition' ? null : newChoice)}
        onClose={() => setIsChoosingViewpoint(false)}
      />
      {pickerSide !== null && (
        <AlternativePicker
          alternatives={project.alternatives}
          selectedId={alternatives[pickerSide].id}
          otherId={pickerSide === 0 ? right.id : left.id}
          onSelect={(id) => onSelectIds(selectAlternativeId([left.id, right.id], pickerSide, id))}
          onClose={() => setPickerSide(null)}
        />
      )}
    </>
  );
}

import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTurbineEditorRoute } from '~/components/navigation/routes';
import { ListRow } from '~/components/ui/list-row';
import { Notice } from '~/components/ui/notice';
import { RowPanel } from '~/components/ui/panel';
import { TextButton } from '~/components/ui/text-button';
import { canAddTurbine } from '~/lib/editor/layout-edits';
import { isLayoutIncomplete } from '~/lib/projects/caveats';
import { getAlternative, MAX_TURBINE_COUNT } from '~/lib/projects/project';
import { useServices } from '~/services/services';

import { useDraftProject } from './draft-provider';
import { LimitDialog } from './limit-dialog';
import { SectionHeading } from './section-heading';
import { TurbineRow } from './turbine-row';

/** Keeps the tools and the notes within reach below a long layout. */
const COLLAPSED_ROW_COUNT = 6;

/** Lists the active alternative's turbines. */
export function TurbineSection(): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const turbineCount = useDraftProject((project) => getAlternative(project).turbines.length);
  const isIncomplete = useDraftProject((project) => isLayoutIncomplete(project, turbineCount));
  const canAdd = useDraftProject(canAddTurbine);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isLimitShown, setIsLimitShown] = useState(false);
  const rowCount = isExpanded ? turbineCount : Math.min(turbineCount, COLLAPSED_ROW_COUNT);

  return (
    <View>
      <SectionHeading
        title={t('editor.turbinesHeading', { turbineCount, maxTurbineCount: MAX_TURBINE_COUNT })}
      >
        <TextButton
          label={t('editor.coordinates')}
          accessibilityLabel={t('editor.addByCoordinates')}
          icon={Plus}
          onPress={() =>
            canAdd ? router.navigate(getTurbineEditorRoute()) : setIsLimitShown(true)
          }
          testID="add-by-coordinates"
        />
      </SectionHeading>
      <RowPanel>
        {turbineCount === 0 && (
          <ListRow
            icon={MapPinPlus}
            title={t('editor.noTurbinesTitle')}
            subtitle={t(map ? 'editor.noTurbinesBody' : 'editor.noTurbinesBodyWithoutMap')}
          />
        )}
        {Array.from({ length: rowCount }, (_, index) => (
          <TurbineRow key={index} index={index} />
        ))}
        {rowCount < turbineCount && (
          <TextButton
            label={t('editor.showAllTurbines', { turbineCount })}
            onPress={() => setIsExpanded(true)}
            testID="show-all-turbines"
          />
        )}
      </RowPanel>
      {isIncomplete && (
        <Notice tone="warning" message={t('common.caveats.incompleteLayout')} className="mt-3" />
      )}
      <LimitDialog
        isOpen={isLimitShown}
        code="editor.turbineLimit"
        onClose={() => setIsLimitShown(false)}
      />
    </View>
  );
}

import { router } from 'expo-router';
import Columns from 'lucide-react-native/icons/columns-2';
import Mountain from 'lucide-react-native/icons/mountain';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getCompareRoute,
  getViewpointRoute,
  type ViewParameters,
} from '~/components/navigation/routes';
import { ListRow } from '~/components/ui/list-row';
import { RowPanel } from '~/components/ui/panel';

import { useDraftProject } from './draft-provider';
import { TotalHeightDialog } from './total-height-dialog';

/** What the user does with a layout once it has turbines. The views draw the draft, saved or not. */
export function LayoutTools(): ReactElement {
  const { t } = useTranslation();
  const draftView: ViewParameters = { projectId: useDraftProject(({ id }) => id), source: 'draft' };
  const [isSettingHeight, setIsSettingHeight] = useState(false);

  return (
    <>
      <RowPanel>
        <ListRow
          icon={Ruler}
          title={t('editor.setTotalHeight')}
          subtitle={t('editor.setTotalHeightHint')}
          onPress={() => setIsSettingHeight(true)}
          testID="set-total-height"
        />
        <ListRow
          icon={Columns}
          title={t('editor.compare')}
          subtitle={t('editor.compareHint')}
          onPress={() => router.navigate(getCompareRoute(draftView))}
          testID="compare-draft"
        />
        <ListRow
          icon={Mountain}
          title={t('common.drawnView')}
          subtitle={t('editor.drawnViewHint')}
          onPress={() => router.navigate(getViewpointRoute(draftView))}
          testID="view-draft-from-viewpoint"
        />
      </RowPanel>
      {isSettingHeight && <TotalHeightDialog onClose={() => setIsSettingHeight(false)} />}
    </>
  );
}

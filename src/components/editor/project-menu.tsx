import { type Href, router } from 'expo-router';
import Columns from 'lucide-react-native/icons/columns-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { getCompareRoute, getImportRoute, getMapRoute } from '~/components/navigation/routes';
import { ListRow } from '~/components/ui/list-row';
import { RoundButton } from '~/components/ui/round-button';
import { Sheet } from '~/components/ui/sheet';
import { canAddAlternative } from '~/lib/editor/layout-edits';

import { useDraft, useDraftProject } from './draft-provider';
import { ExportRow } from './export-row';
import { useDraftName } from './use-draft-name';
import { useErrorMessage } from './use-error-message';

/** The header's button, and its sheet of actions on the whole project. */
export function ProjectMenu(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const name = useDraftName();
  const projectId = useDraftProject(({ id }) => id);
  const isNew = useDraft((draft) => draft.isNew);
  const canImport = useDraftProject(canAddAlternative);
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(route: Href): void {
    setIsOpen(false);
    router.navigate(route);
  }

  return (
    <>
      <RoundButton
        icon={Ellipsis}
        label={t('editor.projectActions')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        testID="project-menu"
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline={t('editor.ownProject')}
        title={name}
      >
        <View>
          {!isNew && (
            <ListRow
              icon={MapIcon}
              title={t('editor.showOnMap')}
              onPress={() => {
                setIsOpen(false);
                router.dismissTo(getMapRoute(projectId));
              }}
              testID="show-on-map"
            />
          )}
          <ListRow
            icon={Columns}
            title={t('editor.compare')}
            subtitle={t('editor.compareHint')}
            onPress={() => openRoute(getCompareRoute({ projectId, source: 'draft' }))}
          />
          <ListRow
            icon={FileInput}
            color={canImport ? undefined : 'text-muted'}
            title={t('editor.importAlternative')}
            subtitle={
              canImport ? t('editor.importHint') : getErrorMessage('editor.alternativeLimit')
            }
            onPress={canImport ? () => openRoute(getImportRoute('alternative')) : undefined}
            testID="import-alternative"
          />
          <ExportRow scope="project" />
        </View>
      </Sheet>
    </>
  );
}

import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ConfirmDialog } from '~/components/ui/confirm-dialog';
import { ListRow } from '~/components/ui/list-row';
import { RoundButton } from '~/components/ui/round-button';
import { Sheet } from '~/components/ui/sheet';
import { removeActiveAlternative } from '~/lib/editor/layout-edits';
import { getAlternative } from '~/lib/projects/project';

import { useDraftProject, useDraftStore } from './draft-provider';
import { ExportRow } from './export-row';
import { RenameAlternativeDialog } from './rename-alternative-dialog';

/** The button and the sheet that rename, export and delete the active alternative. */
export function AlternativeMenu(): ReactElement {
  const { t } = useTranslation();
  const { editLayout } = useDraftStore().getState();
  const name = useDraftProject((project) => getAlternative(project).name);
  const isLast = useDraftProject(({ alternatives }) => alternatives.length === 1);
  const [openOverlay, setOpenOverlay] = useState<'sheet' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);

  return (
    <>
      <RoundButton
        icon={Pencil}
        label={t('editor.alternativeActions')}
        onPress={() => {
          Keyboard.dismiss();
          setOpenOverlay('sheet');
        }}
        testID="alternative-menu"
      />
      <Sheet
        isOpen={openOverlay === 'sheet'}
        onClose={closeOverlay}
        overline={t('editor.alternative')}
        title={name}
      >
        <View>
          <ListRow
            icon={Pencil}
            title={t('editor.rename')}
            onPress={() => setOpenOverlay('rename')}
            testID="rename-alternative"
          />
          <ExportRow scope="alternative" />
          <ListRow
            icon={Trash}
            color={isLast ? 'text-muted' : 'danger'}
            title={t('editor.deleteAlternative')}
            subtitle={isLast ? t('editor.alternativeRequired') : undefined}
            onPress={isLast ? undefined : () => setOpenOverlay('delete')}
            testID="delete-alternative"
          />
        </View>
      </Sheet>
      {openOverlay === 'rename' && (
        <RenameAlternativeDialog currentName={name} onClose={closeOverlay} />
      )}
      <ConfirmDialog
        isOpen={openOverlay === 'delete'}
        title={t('editor.deleteAlternativeTitle', { name })}
        message={t('editor.deleteAlternativeBody')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => {
          closeOverlay();
          editLayout(removeActiveAlternative);
        }}
        onCancel={closeOverlay}
      />
    </>
  );
}

import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '~/components/ui/round-button';

import { useDraft, useDraftStore } from './draft-provider';

export function UndoButton(): ReactElement {
  const { t } = useTranslation();
  const { undo } = useDraftStore().getState();
  const canUndo = useDraft(({ undoStack }) => undoStack.length > 0);
  return (
    <RoundButton
      icon={Undo}
      label={t('editor.undo')}
      isDisabled={!canUndo}
      onPress={undo}
      testID="undo"
    />
  );
}

import { router, useIsFocused } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDraftRoute } from '~/components/navigation/routes';
import { ListRow } from '~/components/ui/list-row';
import { MessageView } from '~/components/ui/message-view';
import { ModalDialog } from '~/components/ui/modal-dialog';
import { Panel } from '~/components/ui/panel';
import { RaisedButton } from '~/components/ui/raised-button';
import { TextButton } from '~/components/ui/text-button';
import { hasUnsavedChanges } from '~/lib/editor/draft-store';

import { useDraft, useDraftStore } from './draft-provider';
import { useDraftName } from './use-draft-name';

// The three places that offer a draft which was left unsaved, usually because the app was killed.

interface DraftChoiceProps {
  onContinue: () => void;
  /** Called after the draft is discarded. */
  onDiscarded: () => void;
}

function DraftChoice({ onContinue, onDiscarded }: DraftChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { discardChanges } = useDraftStore().getState();
  return (
    <>
      <RaisedButton
        label={t('editor.continueDraft')}
        onPress={onContinue}
        testID="continue-draft"
      />
      <RaisedButton
        label={t('editor.discardDraft')}
        variant="secondary"
        onPress={() => {
          discardChanges();
          onDiscarded();
        }}
        testID="discard-draft"
      />
    </>
  );
}

/** Asks once, at launch. */
export function DraftRecoveryDialog(): ReactElement {
  const { t } = useTranslation();
  const store = useDraftStore();
  const name = useDraftName();
  const isFocused = useIsFocused();
  const isUnsaved = useDraft(hasUnsavedChanges);
  const [isPending, setIsPending] = useState(() => hasUnsavedChanges(store.getState()));
  // A link can open the editor first, where the draft is then saved or discarded.
  if (isPending && !isUnsaved) setIsPending(false);
  const closeDialog = (): void => setIsPending(false);

  return (
    <ModalDialog
      isOpen={isPending && isFocused}
      title={t('editor.draftTitle')}
      message={t('editor.draftBody', { name })}
      onClose={closeDialog}
    >
      <DraftChoice
        onContinue={() => {
          closeDialog();
          router.navigate(getDraftRoute());
        }}
        onDiscarded={closeDialog}
      />
      <TextButton
        label={t('editor.later')}
        color="text-secondary"
        onPress={closeDialog}
        testID="postpone-draft"
      />
    </ModalDialog>
  );
}

/** Stays on My projects until the draft is saved or discarded. */
export function UnsavedDraftCard(): ReactElement | null {
  const { t } = useTranslation();
  const name = useDraftName();
  const isFocused = useIsFocused();
  if (!useDraft(hasUnsavedChanges) || !isFocused) return null;
  return (
    <Panel className="mx-5 mb-3 px-3">
      <ListRow
        icon={FilePen}
        color="warning"
        title={t('editor.draftTitle')}
        subtitle={name}
        onPress={() => router.navigate(getDraftRoute())}
        testID="unsaved-draft"
      />
    </Panel>
  );
}

/** Takes the editor's place when opening a project would overwrite the draft. */
export function DraftConflictMessage(props: DraftChoiceProps): ReactElement {
  const { t } = useTranslation();
  const name = useDraftName();
  return (
    <MessageView
      icon={FilePen}
      color="warning"
      title={t('editor.draftTitle')}
      message={t('editor.draftConflictBody', { name })}
    >
      <DraftChoice {...props} />
    </MessageView>
  );
}

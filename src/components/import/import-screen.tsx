import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraft } from '~/components/editor/draft-provider';
import { getImportRoute, navigateBack } from '~/components/navigation/routes';
import { TitleBar } from '~/components/navigation/title-bar';
import { MessageView } from '~/components/ui/message-view';
import { RaisedButton } from '~/components/ui/raised-button';
import { SkeletonBlock } from '~/components/ui/skeleton-block';
import { Typography } from '~/components/ui/typography';

import { ImportPreview } from './import-preview';
import { SourceChooser } from './source-chooser';
import { useLayoutSource } from './use-layout-source';
import type { ImportTarget } from './use-save-import';

function ReadingSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 gap-4 overflow-hidden px-5 pt-1">
      <Typography variant="label" color="text-muted" aria-live="polite">
        {t('files.source.reading')}
      </Typography>
      <SkeletonBlock className="h-12 rounded-md" />
      <SkeletonBlock className="h-64 rounded-lg" />
      <SkeletonBlock className="h-32 rounded-lg" />
    </View>
  );
}

/** Reached only by a link, since the editor always has a draft. */
function MissingDraftMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageView
      icon={FileQuestionMark}
      title={t('files.noDraft.title')}
      message={t('files.noDraft.body')}
    >
      <RaisedButton
        label={t('files.noDraft.action')}
        onPress={() => router.replace(getImportRoute('project'))}
      />
    </MessageView>
  );
}

export function ImportScreen({ target }: { target: ImportTarget }): ReactElement {
  const { t } = useTranslation();
  const hasDraft = useDraft(({ project }) => project !== null);
  const { state, pickFile, pasteText, reset } = useLayoutSource();
  const isReady = state.status === 'ready';

  function renderBody(): ReactElement {
    if (target === 'alternative' && !hasDraft) return <MissingDraftMessage />;
    if (state.status === 'reading') return <ReadingSkeleton />;
    if (state.status === 'ready') {
      return <ImportPreview target={target} source={state.source} fileName={state.fileName} />;
    }
    return (
      <SourceChooser
        failure={state.status === 'failed' ? state : null}
        onPickFile={() => void pickFile()}
        onPaste={() => void pasteText()}
      />
    );
  }

  return (
    <View className="flex-1 bg-background">
      <TitleBar
        overline={t(`files.overline.${target}`)}
        title={t(isReady ? 'files.title.preview' : 'files.title.source')}
        onBack={isReady ? reset : navigateBack}
      />
      {renderBody()}
    </View>
  );
}

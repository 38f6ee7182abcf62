import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TitleBar } from '~/components/navigation/title-bar';
import { FullScreenModal } from '~/components/ui/full-screen-modal';
import { MessageView } from '~/components/ui/message-view';
import { TextField } from '~/components/ui/text-field';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { createSearchIndex, searchProjects } from '~/lib/map/project-search';
import type { ProjectSummary } from '~/lib/projects/project';

import { ProjectRow } from './project-row';

interface ProjectSearchProps {
  projects: readonly ProjectSummary[];
  onSelect: (project: ProjectSummary) => void;
  onClose: () => void;
}

function RowDivider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** Covers the screen while mounted. It searches every project, whatever the map's filters. */
export function ProjectSearch({ projects, onSelect, onClose }: ProjectSearchProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const index = useMemo(() => createSearchIndex(projects), [projects]);
  const results = useMemo(() => searchProjects(index, query), [index, query]);
  const resultCountText = t('map.projectCount', {
    count: results.length,
    total: formatter.formatNumber(results.length),
  });

  return (
    <FullScreenModal label={t('map.search.open')} onClose={onClose}>
      <TitleBar
        overline={t('map.search.overline')}
        title={t('map.search.title')}
        onBack={onClose}
      />
      <TextField
        label={t('map.search.field')}
        value={text}
        onChangeText={setText}
        hint={results.length > 0 ? resultCountText : undefined}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        className="px-5 pb-1"
        testID="search-field"
      />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {query === '' && (
          <MessageView
            icon={Search}
            title={t('map.search.emptyTitle')}
            message={t('map.search.emptyBody')}
          />
        )}
        {query !== '' && results.length === 0 && (
          <MessageView
            icon={SearchX}
            title={t('map.search.noMatchTitle')}
            message={t('map.search.noMatchBody')}
          />
        )}
        {results.length > 0 && (
          <FlashList
            // A new query starts at the top of its results.
            key={query}
            data={results}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ProjectRow project={item} onPress={onSelect} />}
            ItemSeparatorComponent={RowDivider}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: insets.bottom + 12 }}
          />
        )}
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}

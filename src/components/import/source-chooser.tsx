import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListRow } from '~/components/ui/list-row';
import { Notice } from '~/components/ui/notice';
import { Panel, RowPanel } from '~/components/ui/panel';
import { TitledSection } from '~/components/ui/titled-section';
import { Typography } from '~/components/ui/typography';
import { IMPORT_LIMITS, type LayoutError } from '~/lib/turbine-layouts/layout-error';

const EXAMPLE_COLUMNS = [
  ['files.source.exampleNorth', '6564210', '6563785'],
  ['files.source.exampleEast', '480120', '480660'],
  ['files.source.exampleHub', '169', '179'],
  ['files.source.exampleRotor', '162', '175'],
] as const;

function ExampleTable(): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel className="gap-3 p-4">
      <View className="flex-row overflow-hidden rounded-sm border border-border">
        {EXAMPLE_COLUMNS.map(([headerKey, ...cells]) => (
          <View key={headerKey} accessible className="grow">
            <Typography variant="label" color="primary" className="bg-primary/10 px-2 py-2">
              {t(headerKey)}
            </Typography>
            {cells.map((cell) => (
              <View key={cell} className="border-t border-border px-2 py-1.5">
                <Typography variant="caption">{cell}</Typography>
              </View>
            ))}
          </View>
        ))}
      </View>
      <Typography variant="caption" color="text-secondary">
        {t('files.source.exampleHint')}
      </Typography>
    </Panel>
  );
}

interface SourceChooserProps {
  failure: { fileName: string | null; error: LayoutError } | null;
  onPickFile: () => void;
  onPaste: () => void;
}

export function SourceChooser({ failure, onPickFile, onPaste }: SourceChooserProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const errorText =
    failure &&
    t(`files.errors.${failure.error.code}`, { ...IMPORT_LIMITS, detail: failure.error.detail });

  return (
    <ScrollView className="flex-1" contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}>
      <View className="gap-4 px-5 pt-1">
        {errorText ? (
          <Notice
            tone="danger"
            message={failure.fileName ? `${failure.fileName}\n${errorText}` : errorText}
            testID="import-error"
          />
        ) : (
          <Typography color="text-secondary">{t('files.source.intro')}</Typography>
        )}
        <RowPanel>
          <ListRow
            icon={FileSpreadsheet}
            title={t('files.source.file')}
            subtitle={t('files.source.fileHint')}
            onPress={onPickFile}
            testID="import-file"
          />
          <ListRow
            icon={ClipboardPaste}
            title={t('files.source.paste')}
            subtitle={t('files.source.pasteHint')}
            onPress={onPaste}
            testID="import-paste"
          />
        </RowPanel>
        <TitledSection title={t('files.source.example')}>
          <ExampleTable />
        </TitledSection>
        <Notice message={t('files.source.limits', IMPORT_LIMITS)} />
      </View>
    </ScrollView>
  );
}

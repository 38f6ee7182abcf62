import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraft } from '~/components/editor/draft-provider';
import { useErrorMessage } from '~/components/editor/use-error-message';
import { ActionBar } from '~/components/ui/action-bar';
import { FormScrollView } from '~/components/ui/form-scroll-view';
import { Notice } from '~/components/ui/notice';
import { RaisedButton } from '~/components/ui/raised-button';
import { TextField } from '~/components/ui/text-field';
import { nameSchema } from '~/lib/projects/project-schema';
import { truncateName } from '~/lib/turbine-layouts/create-imported-project';
import { removeFileExtension } from '~/lib/turbine-layouts/file-name';
import {
  hasPositionColumns,
  type ImportedTurbine,
  type LayoutSource,
} from '~/lib/turbine-layouts/layout';
import { IMPORT_LIMITS } from '~/lib/turbine-layouts/layout-error';
import { countTurbines, findLayoutBlocker } from '~/lib/turbine-layouts/review-layout';

import { ColumnSection } from './column-section';
import { LayoutOverview } from './layout-overview';
import { LayoutWarnings } from './layout-warnings';
import { OptionRow } from './option-sheet';
import { RejectedRowSection, TitleRowSection, TurbineRowSection } from './row-sections';
import { useLayoutPreview } from './use-layout-preview';
import { type ImportTarget, useSaveImport } from './use-save-import';

const NO_TURBINES: ImportedTurbine[] = [];

interface ImportPreviewProps {
  target: ImportTarget;
  source: LayoutSource;
  /** Null for pasted text. */
  fileName: string | null;
}

/** Shows all that was read, assumed and rejected, before anything is saved. */
export function ImportPreview({ target, source, fileName }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { layout, tables, tableIndex, mapping, selectTable, setColumnRole } =
    useLayoutPreview(source);
  const { saveImport, isBusy, hasFailed } = useSaveImport(target);
  const draftAlternativeCount = useDraft(({ project }) => project?.alternatives.length ?? 0);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(layout.activeAlternativeIndex);

  const { alternatives, rejectedRows } = layout;
  const table = tables[tableIndex];
  const isNewProject = target === 'project';
  const metadata = source.format === 'project' ? source.metadata : null;
  const shownIndex = selectedIndex < alternatives.length ? selectedIndex : 0;
  const shownTurbines = alternatives[shownIndex]?.turbines ?? NO_TURBINES;

  const sourceName = fileName ? removeFileExtension(fileName) : t('files.source.pastedName');
  const suggestedName = (isNewProject ? metadata?.name : alternatives[0]?.name) ?? sourceName;
  const hasNameField = isNewProject || alternatives.length <= 1;
  const name = (hasNameField ? typedName : null) ?? truncateName(suggestedName);
  const { data: validName, error: nameError } = nameSchema.safeParse(name);

  const blocker = findLayoutBlocker(layout, isNewProject ? 0 : draftAlternativeCount);
  const lacksColumns = table !== undefined && !hasPositionColumns(mapping);

  function renderNotice(): ReactElement | null {
    if (lacksColumns) return <Notice tone="warning" message={t('files.blockers.noColumns')} />;
    if (blocker) {
      const values = { ...IMPORT_LIMITS, actualCount: blocker.actualCount };
      return <Notice tone="danger" message={t(`files.blockers.${blocker.code}`, values)} />;
    }
    if (hasFailed) return <Notice tone="danger" message={t('files.preview.saveFailed')} />;
    if (rejectedRows.length === 0) return null;
    return (
      <Notice
        tone="warning"
        message={t('files.preview.rejectedCount', { count: rejectedRows.length })}
      />
    );
  }

  return (
    <>
      <FormScrollView>
        {hasNameField && (
          <TextField
            label={t(isNewProject ? 'files.preview.projectName' : 'files.preview.alternativeName')}
            value={name}
            onChangeText={setTypedName}
            errorMessage={nameError?.issues.map(({ message }) => getErrorMessage(message))[0]}
            returnKeyType="done"
          />
        )}
        {tables.length > 1 && (
          <OptionRow
            title={t('files.preview.sheet')}
            hint={t('files.preview.sheetHint', { sheetCount: tables.length })}
            labels={tables.map(({ sheetName }) => sheetName ?? '')}
            selectedIndex={tableIndex}
            onSelect={selectTable}
          />
        )}
        {alternatives.length > 1 && !blocker && (
          <OptionRow
            title={t('files.preview.shownAlternative')}
            hint={t('files.preview.shownAlternativeHint', {
              alternativeCount: alternatives.length,
            })}
            labels={alternatives.map((alternative) => truncateName(alternative.name ?? sourceName))}
            selectedIndex={shownIndex}
            onSelect={setSelectedIndex}
          />
        )}
        {!lacksColumns && (
          <LayoutOverview turbines={shownTurbines} rejectedCount={rejectedRows.length} />
        )}
        <LayoutWarnings layout={layout} />
        {!isNewProject && metadata?.notes ? (
          <Notice message={t('files.preview.notesOmitted')} />
        ) : null}
        <RejectedRowSection rows={rejectedRows} />
        {table && <ColumnSection table={table} mapping={mapping} onRoleChange={setColumnRole} />}
        <TurbineRowSection turbines={shownTurbines} />
        <TitleRowSection rows={table?.titleRows ?? []} />
        {(source.format === 'geojson' || source.format === 'project') && (
          <Notice message={t('files.preview.featureRows')} />
        )}
      </FormScrollView>
      <ActionBar notice={renderNotice()}>
        <RaisedButton
          label={
            blocker
              ? t('files.preview.importBlocked')
              : t('files.preview.import', { count: countTurbines(layout) })
          }
          icon={Check}
          isDisabled={blocker !== null || !validName}
          isBusy={isBusy}
          onPress={() => validName && void saveImport(layout, validName, metadata)}
          className="flex-1"
          testID="import-confirm"
        />
      </ActionBar>
    </>
  );
}

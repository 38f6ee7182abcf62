import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { TitledSection } from '~/components/ui/titled-section';
import { Typography } from '~/components/ui/typography';
import { getColumnCaution } from '~/lib/turbine-layouts/column-cautions';
import {
  COLUMN_ROLES,
  type ColumnMapping,
  type ColumnRole,
  getColumnRole,
  type LayoutTable,
} from '~/lib/turbine-layouts/layout';
import { usePalette } from '~/theme/theme-provider';

import { OptionSheet } from './option-sheet';
import { PagedRows } from './paged-rows';

const ROLE_OPTIONS = [null, ...COLUMN_ROLES];
const INITIAL_COLUMN_COUNT = 15;
const MAX_SAMPLE_LENGTH = 80;

interface ColumnSectionProps {
  table: LayoutTable;
  mapping: ColumnMapping;
  onRoleChange: (columnIndex: number, role: ColumnRole | null) => void;
}

/** Shows what each column is read as, and lets the user change it. */
export function ColumnSection({ table, mapping, onRoleChange }: ColumnSectionProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  const getColumnName = (index: number): string =>
    table.headers[index]?.slice(0, MAX_SAMPLE_LENGTH) ||
    t('files.columns.unnamed', { columnNumber: index + 1 });
  const getRoleLabel = (role: ColumnRole | null): string =>
    role ? t(`files.roles.${role}`) : t('files.columns.unused');

  function renderColumn(_header: string, index: number): ReactElement {
    const role = getColumnRole(mapping, index);
    const caution = getColumnCaution(table, mapping, index);
    const sampleCell = table.rows.find(({ cells }) => cells[index])?.cells[index];
    const color = role ? 'primary' : 'text-muted';
    return (
      <Pressable
        key={index}
        role="button"
        onPress={() => {
          Keyboard.dismiss();
          setEditedIndex(index);
        }}
        testID={`column-${index + 1}`}
        className="min-h-14 justify-center gap-1 py-2 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="max-w-full">
            <Typography>{getColumnName(index)}</Typography>
            <Typography variant="caption" color="text-secondary" numberOfLines={1}>
              {sampleCell?.slice(0, MAX_SAMPLE_LENGTH)}
            </Typography>
          </View>
          <View className="ml-auto flex-row items-center gap-1">
            <Typography variant="label" color={color}>
              {getRoleLabel(role)}
            </Typography>
            <ChevronDown size={16} color={palette[color]} />
          </View>
        </View>
        {caution && (
          <Typography variant="caption" color="warning">
            {t(`files.cautions.${caution}`)}
          </Typography>
        )}
      </Pressable>
    );
  }

  return (
    <TitledSection title={t('files.columns.heading')} hint={t('files.columns.hint')}>
      <PagedRows
        items={table.headers}
        initialCount={INITIAL_COLUMN_COUNT}
        renderRow={renderColumn}
      />
      {editedIndex !== null && (
        <OptionSheet
          overline={t('files.columns.chooseRole')}
          title={getColumnName(editedIndex)}
          labels={ROLE_OPTIONS.map(getRoleLabel)}
          selectedIndex={ROLE_OPTIONS.indexOf(getColumnRole(mapping, editedIndex))}
          onSelect={(optionIndex) => onRoleChange(editedIndex, ROLE_OPTIONS[optionIndex] ?? null)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </TitledSection>
  );
}

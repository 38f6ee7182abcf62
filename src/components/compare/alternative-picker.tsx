import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '~/components/ui/list-row';
import { RowPanel } from '~/components/ui/panel';
import { Sheet } from '~/components/ui/sheet';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { type Alternative, getMaxTipHeightM } from '~/lib/projects/project';
import { usePalette } from '~/theme/theme-provider';

interface AlternativePickerProps {
  alternatives: readonly Alternative[];
  selectedId: string;
  /** The alternative in the other column. */
  otherId: string;
  onSelect: (alternativeId: string) => void;
  onClose: () => void;
}

export function AlternativePicker({
  alternatives,
  selectedId,
  otherId,
  onSelect,
  onClose,
}: AlternativePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatter();
  const palette = usePalette();

  return (
    <Sheet isOpen onClose={onClose} overline={t('compare.title')} title={t('compare.pickerTitle')}>
      <RowPanel>
        {alternatives.map(({ id, name, turbines }) => {
          const summary = `${t('common.turbineCount', { count: turbines.length })} · ${formatHeight(getMaxTipHeightM(turbines))}`;
          return (
            <ListRow
              key={id}
              title={name}
              subtitle={id === otherId ? t('compare.swapsSides', { summary }) : summary}
              color={id === selectedId ? 'primary' : undefined}
              trailing={id === selectedId && <Check size={20} color={palette.primary} />}
              onPress={() => {
                onSelect(id);
                onClose();
              }}
              testID={`compare-option-${id}`}
            />
          );
        })}
      </RowPanel>
    </Sheet>
  );
}

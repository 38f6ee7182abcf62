import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { ListRow } from '~/components/ui/list-row';
import { RowPanel } from '~/components/ui/panel';
import { Sheet } from '~/components/ui/sheet';
import { Typography } from '~/components/ui/typography';
import { usePalette } from '~/theme/theme-provider';

interface OptionListProps {
  title: string;
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

interface OptionSheetProps extends OptionListProps {
  overline?: string;
  onClose: () => void;
}

/** An open sheet with one choice among `labels`. Choosing closes it. */
export function OptionSheet({
  overline,
  title,
  labels,
  selectedIndex,
  onSelect,
  onClose,
}: OptionSheetProps): ReactElement {
  const palette = usePalette();
  return (
    <Sheet isOpen onClose={onClose} overline={overline} title={title}>
      <View role="radiogroup" aria-label={title}>
        {labels.map((label, index) => (
          <Pressable
            key={index}
            role="radio"
            aria-label={label}
            aria-checked={index === selectedIndex}
            onPress={() => {
              onSelect(index);
              onClose();
            }}
            className="min-h-12 flex-row items-center gap-3 border-t border-border py-2 active:opacity-60"
          >
            <Typography
              variant={index === selectedIndex ? 'strong' : 'body'}
              color={index === selectedIndex ? 'primary' : 'text-primary'}
              className="flex-1"
            >
              {label}
            </Typography>
            {index === selectedIndex && <Check size={18} color={palette.primary} />}
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}

/** A row that shows the current choice and opens an `OptionSheet`. */
export function OptionRow({
  hint,
  ...listProps
}: OptionListProps & { hint: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, labels, selectedIndex } = listProps;
  return (
    <>
      <RowPanel>
        <ListRow
          title={`${title}: ${labels[selectedIndex]}`}
          subtitle={hint}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
        />
      </RowPanel>
      {isOpen && <OptionSheet {...listProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

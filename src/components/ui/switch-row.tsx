import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID?: string;
}

/** A row that is a switch as a whole, so that its text is part of the touch target. */
export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
  testID,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      testID={testID}
      className="active:opacity-60"
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View
            className={clsx(
              'h-7 w-12 justify-center rounded-full border px-[3px]',
              isOn
                ? 'items-end border-primary bg-primary'
                : 'items-start border-text-muted bg-surface-muted',
            )}
          >
            <View
              className={clsx('size-5 rounded-full', isOn ? 'bg-on-primary' : 'bg-text-muted')}
            />
          </View>
        }
      />
    </Pressable>
  );
}

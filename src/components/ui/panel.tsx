import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** The card's shape, for a Pressable that must look like a `Panel`. */
export const PANEL_CLASSES = 'rounded-lg border border-b-[3px] border-border bg-surface';

/** A card with a raised bottom edge and no padding of its own. */
export function Panel({ className, ...viewProps }: ViewProps): ReactElement {
  return <View className={clsx(PANEL_CLASSES, className)} {...viewProps} />;
}

/** A card with a divider between its children, which are usually rows. */
export function RowPanel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Panel className="px-4 py-1">
      {Children.toArray(children).map((child, index) => (
        <View
          key={(child as ReactElement).key}
          className={clsx(index > 0 && 'border-t border-border')}
        >
          {child}
        </View>
      ))}
    </Panel>
  );
}

import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { Typography } from '~/components/ui/typography';
import type { ColorToken } from '~/theme/palettes';
import { usePalette } from '~/theme/theme-provider';

interface FloatingMessageProps {
  /** An icon, a spinner or a small picture. */
  graphic: ReactNode;
  title: string;
  body?: string;
  color?: ColorToken;
  onDismiss?: () => void;
  /** Buttons below the text. */
  children?: ReactNode;
  testID?: string;
}

/** A compact message over a landscape. Screen readers announce its title. */
export function FloatingMessage({
  graphic,
  title,
  body,
  color = 'text-primary',
  onDismiss,
  children,
  testID,
}: FloatingMessageProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View
      role="alert"
      testID={testID}
      className="gap-2.5 rounded-lg border border-border bg-surface px-3.5 py-2.5"
    >
      <View className="flex-row items-center gap-3">
        <View aria-hidden>{graphic}</View>
        <View className="flex-1">
          <Typography variant="compact" color={color}>
            {title}
          </Typography>
          {body ? (
            <Typography variant="caption" color="text-secondary">
              {body}
            </Typography>
          ) : null}
        </View>
        {onDismiss && (
          <Pressable
            role="button"
            aria-label={t('ar.dismiss', { title })}
            onPress={onDismiss}
            className="-mx-2.5 size-11 items-center justify-center active:opacity-60"
          >
            <X size={18} color={palette['text-secondary']} />
          </Pressable>
        )}
      </View>
      {children}
    </View>
  );
}

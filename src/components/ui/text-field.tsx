import { clsx } from 'clsx';
import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE } from '~/theme/fonts';
import { useActiveColorScheme, usePalette } from '~/theme/theme-provider';

import { Typography } from './typography';
import { useIosAnnouncement } from './use-ios-announcement';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** A unit or a character count, shown inside the field. */
  suffix?: string;
  errorMessage?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
}

export function TextField({
  label,
  suffix,
  errorMessage,
  hint,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';
  useIosAnnouncement(errorMessage);

  return (
    <View className={clsx('gap-1.5', className)}>
      <Typography variant="label" color="text-muted" aria-hidden>
        {label}
      </Typography>
      <View
        className={clsx(
          'flex-row rounded-md border bg-surface',
          inputProps.multiline ? 'items-end' : 'items-center',
          errorMessage ? 'border-danger' : validBorderClass,
        )}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette['text-muted']}
          selectionColor={palette.primary}
          keyboardAppearance={colorScheme}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 px-4 py-3 font-body text-field text-text-primary outline-none',
            inputProps.multiline ? 'min-h-24' : 'min-h-12',
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <Typography variant="caption" color="text-muted" className="-ml-2 py-3 pr-4">
            {suffix}
          </Typography>
        ) : null}
      </View>
      {errorMessage ? (
        <Typography variant="caption" color="danger" role="alert" aria-live="polite">
          {errorMessage}
        </Typography>
      ) : null}
      {!errorMessage && hint ? (
        <Typography variant="caption" color="text-secondary">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

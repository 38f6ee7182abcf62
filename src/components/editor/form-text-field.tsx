import type { ReactElement } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '~/components/ui/text-field';
import type { FormErrorCode } from '~/lib/editor/form-schemas';

import { useErrorMessage } from './use-error-message';

const EMPTY_COORDINATE_CODE: FormErrorCode = 'coordinates.empty';

type FormTextFieldProps<Texts extends FieldValues, Values> = Omit<TextFieldProps, 'value'> &
  Pick<UseControllerProps<Texts, FieldPath<Texts>, Values>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to a form. `onChangeText` and `onBlur` run after the form's own handlers. */
export function FormTextField<Texts extends FieldValues, Values>({
  control,
  name,
  rules,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Texts, Values>): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange: changeValue, onBlur: markTouched } = field;
  const code = fieldState.error?.message;
  // Typing one coordinate validates both, before the user has reached the other.
  const isPremature = code === EMPTY_COORDINATE_CODE && !fieldState.isTouched;

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      errorMessage={code && !isPremature ? getErrorMessage(code) : undefined}
      onChangeText={(text) => {
        changeValue(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}

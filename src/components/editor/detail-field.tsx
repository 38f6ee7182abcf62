import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  countCharacters,
  type ProjectDetails,
  VALIDATION_LIMITS,
} from '~/lib/projects/project-schema';

import { useDraftStore } from './draft-provider';
import { FormTextField } from './form-text-field';

const MAX_LENGTHS = {
  name: VALIDATION_LIMITS.maxNameLength,
  notes: VALIDATION_LIMITS.maxNotesLength,
};

interface DetailFieldProps {
  control: Control<ProjectDetails>;
  name: keyof ProjectDetails;
}

/** The project's name or notes. It has no `maxLength`, which would cut a pasted text silently. */
export function DetailField({ control, name }: DetailFieldProps): ReactElement {
  const { t } = useTranslation();
  const { setDetails } = useDraftStore().getState();
  const text = useWatch({ control, name });
  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`editor.${name}`)}
      placeholder={t(`editor.${name}Placeholder`)}
      suffix={`${countCharacters(text)}/${MAX_LENGTHS[name]}`}
      multiline={name === 'notes'}
      onChangeText={(newText) => setDetails({ [name]: newText })}
      testID={`project-${name}`}
    />
  );
}

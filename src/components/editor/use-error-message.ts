import { useTranslation } from 'react-i18next';

import type { FormErrorCode } from '~/lib/editor/form-schemas';
import { VALIDATION_LIMITS } from '~/lib/projects/project-schema';

/** Returns the function that turns the message of a schema's issue into the user's language. */
export function useErrorMessage(): (code: string) => string {
  const { t } = useTranslation();
  return (code) => t(code as FormErrorCode, VALIDATION_LIMITS);
}

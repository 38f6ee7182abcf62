import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalDialog } from '~/components/ui/modal-dialog';
import { RaisedButton } from '~/components/ui/raised-button';
import { TextField } from '~/components/ui/text-field';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { parseDecimal } from '~/lib/numbers/parse-decimal';
import { eyeHeightSchema, MAX_EYE_HEIGHT_M, MIN_EYE_HEIGHT_M } from '~/lib/settings/settings';
import { useSetting, useUpdateSettings } from '~/lib/settings/use-setting';

/** Mount it to open it, so that the field always starts from the stored value. */
export function EyeHeightDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const updateSettings = useUpdateSettings();
  const storedHeightM = useSetting((settings) => settings.eyeHeightM);
  const [text, setText] = useState(() => formatter.formatNumber(storedHeightM, 2));
  const eyeHeightM = eyeHeightSchema.safeParse(parseDecimal(text)).data;
  const rangeMessage = t('info.settings.eyeHeightError', {
    min: formatter.formatHeight(MIN_EYE_HEIGHT_M),
    max: formatter.formatHeight(MAX_EYE_HEIGHT_M),
  });

  function saveEyeHeight(): void {
    if (eyeHeightM === undefined) return;
    updateSettings({ eyeHeightM });
    onClose();
  }

  return (
    <ModalDialog
      isOpen
      title={t('info.settings.eyeHeight')}
      message={t('info.settings.eyeHeightMessage')}
      onClose={onClose}
    >
      <TextField
        label={t('info.settings.eyeHeightField')}
        suffix="m"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveEyeHeight}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        hint={rangeMessage}
        errorMessage={eyeHeightM === undefined ? rangeMessage : undefined}
        testID="eye-height-field"
      />
      <RaisedButton
        label={t('common.save')}
        isDisabled={eyeHeightM === undefined}
        onPress={saveEyeHeight}
      />
      <RaisedButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </ModalDialog>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChip } from '~/components/ui/choice-chip';
import { ModalDialog } from '~/components/ui/modal-dialog';
import { RaisedButton } from '~/components/ui/raised-button';
import { totalHeightFormSchema } from '~/lib/editor/form-schemas';
import { resizeAllTurbines } from '~/lib/editor/layout-edits';
import { formatFieldNumber } from '~/lib/editor/turbine-form';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { deriveDimensions } from '~/lib/projects/derive-dimensions';
import { getAlternative, getMaxTipHeightM } from '~/lib/projects/project';

import { useDraftProject, useDraftStore } from './draft-provider';
import { FormTextField } from './form-text-field';

const COMMON_TOTAL_HEIGHTS_M = [200, 250, 270, 290];

/** Gives every turbine of the active alternative one total height, which is what a permit fixes. */
export function TotalHeightDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatter();
  const { editLayout } = useDraftStore().getState();
  const currentHeightM = useDraftProject((project) =>
    getMaxTipHeightM(getAlternative(project).turbines),
  );
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(totalHeightFormSchema),
    mode: 'onChange',
    defaultValues: {
      totalHeightM: formatFieldNumber(currentHeightM, t('editor.decimalSeparator')),
    },
  });
  const values = totalHeightFormSchema.safeParse(useWatch({ control })).data;
  const size = values && deriveDimensions(values);
  const submitHeight = handleSubmit((submittedValues) => {
    editLayout((project) => resizeAllTurbines(project, deriveDimensions(submittedValues)));
    onClose();
  });

  return (
    <ModalDialog
      isOpen
      title={t('editor.setTotalHeight')}
      message={t('editor.setTotalHeightHint')}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-1.5">
        {COMMON_TOTAL_HEIGHTS_M.map((heightM) => (
          <ChoiceChip
            key={heightM}
            label={formatHeight(heightM)}
            isSelected={heightM === values?.totalHeightM}
            onPress={() => setValue('totalHeightM', String(heightM), { shouldValidate: true })}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="totalHeightM"
        label={t('editor.totalHeight')}
        suffix="m"
        inputMode="decimal"
        selectTextOnFocus
        hint={
          size &&
          t('editor.totalHeightResult', {
            hub: formatHeight(size.hubHeightM),
            rotor: formatHeight(size.rotorDiameterM),
          })
        }
        testID="total-height"
      />
      <RaisedButton
        label={t('editor.apply')}
        isDisabled={!size}
        onPress={() => void submitHeight()}
        testID="dialog-confirm"
      />
      <RaisedButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </ModalDialog>
  );
}

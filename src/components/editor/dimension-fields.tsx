import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChip } from '~/components/ui/choice-chip';
import { Notice } from '~/components/ui/notice';
import { SwitchRow } from '~/components/ui/switch-row';
import type { TurbineSize } from '~/lib/editor/layout-edits';
import { createDimensionsTexts } from '~/lib/editor/turbine-form';
import { TURBINE_PRESETS } from '~/lib/editor/turbine-presets';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { isSizeAssumed, type TurbineDimensions } from '~/lib/projects/project';

import { FormTextField } from './form-text-field';
import { useEnteredDimensions, useTurbineForm } from './turbine-form-context';

interface DimensionFieldsProps {
  initialSize: TurbineSize;
  /** The alternative's turbines, this one included. */
  turbineCount: number;
}

export function DimensionFields({ initialSize, turbineCount }: DimensionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatter();
  const { control, setValue, trigger } = useTurbineForm();
  const { field: sizeSwitch } = useController({ control, name: 'appliesSizeToAll' });
  const { value: appliesSizeToAll, onChange: setAppliesSizeToAll } = sizeSwitch;
  const dimensions = useEnteredDimensions();

  function isEntered({ hubHeightM, rotorDiameterM }: TurbineDimensions): boolean {
    return hubHeightM === dimensions?.hubHeightM && rotorDiameterM === dimensions.rotorDiameterM;
  }

  function applyPreset(preset: TurbineDimensions): void {
    setValue('dimensions', createDimensionsTexts(preset, t('editor.decimalSeparator')), {
      shouldDirty: true,
    });
    void trigger('dimensions');
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        {TURBINE_PRESETS.map((preset) => (
          <ChoiceChip
            key={preset.model}
            label={preset.model}
            accessibilityLabel={t('editor.presetLabel', {
              model: preset.model,
              hub: formatHeight(preset.hubHeightM),
              rotor: formatHeight(preset.rotorDiameterM),
            })}
            isSelected={isEntered(preset)}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </View>
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="dimensions.hubHeightM"
          rules={{ deps: 'dimensions.rotorDiameterM' }}
          label={t('editor.hubHeight')}
          suffix="m"
          inputMode="decimal"
          selectTextOnFocus
          className="flex-1"
          testID="hub-height"
        />
        <FormTextField
          control={control}
          name="dimensions.rotorDiameterM"
          label={t('editor.rotorDiameter')}
          suffix="m"
          inputMode="decimal"
          selectTextOnFocus
          className="flex-1"
          testID="rotor-diameter"
        />
      </View>
      {isSizeAssumed(initialSize) && isEntered(initialSize) && (
        <Notice tone="warning" message={t('editor.assumedSize')} />
      )}
      {turbineCount > 1 && (
        <View className="-my-2">
          <SwitchRow
            title={t('editor.applySizeToAll', { turbineCount })}
            isOn={appliesSizeToAll}
            onChange={setAppliesSizeToAll}
            testID="apply-size-to-all"
          />
        </View>
      )}
    </>
  );
}

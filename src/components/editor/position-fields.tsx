import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '~/components/ui/notice';
import { TextButton } from '~/components/ui/text-button';
import { Typography } from '~/components/ui/typography';
import type { CoordinateAxis } from '~/lib/coordinates/coordinate-result';
import { parseCoordinatePair } from '~/lib/coordinates/parse-coordinates';
import type { FormErrorCode } from '~/lib/editor/form-schemas';
import { createPositionTexts, findPastedPair } from '~/lib/editor/turbine-form';
import { isWithinBounds, type Position, SWEDEN_BOUNDS } from '~/lib/geo/position';
import { useServices } from '~/services/services';

import { FormTextField } from './form-text-field';
import { useEnteredPosition, useTurbineForm } from './turbine-form-context';

const AXIS_FIELDS = [
  { axis: 'lat', otherAxis: 'lon', labelKey: 'editor.latitude' },
  { axis: 'lon', otherAxis: 'lat', labelKey: 'editor.longitude' },
] as const;

export function PositionFields(): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { control, getValues, setValue, trigger } = useTurbineForm();
  const texts = useWatch({ control, name: 'position' });
  const position = useEnteredPosition();
  const [pasteErrorKey, setPasteErrorKey] = useState<
    FormErrorCode | 'editor.clipboardEmpty' | null
  >(null);

  function fillFields(pair: Position | null): void {
    setPasteErrorKey(null);
    if (!pair) return;
    setValue('position', createPositionTexts(pair), { shouldDirty: true });
    void trigger('position');
  }

  function splitTypedPair(axis: CoordinateAxis): void {
    fillFields(parseCoordinatePair(getValues(`position.${axis}`)).value);
    void trigger(`position.${axis}`);
  }

  async function pasteFromClipboard(): Promise<void> {
    // A refused clipboard and an empty one have the same remedy.
    const { value, error } = parseCoordinatePair(await files.readClipboardText().catch(() => ''));
    if (!error) return fillFields(value);
    setPasteErrorKey(error === 'empty' ? 'editor.clipboardEmpty' : `coordinates.${error}`);
  }

  return (
    <View className="gap-1">
      <View className="flex-row gap-3">
        {AXIS_FIELDS.map(({ axis, otherAxis, labelKey }) => (
          <FormTextField
            key={axis}
            control={control}
            name={`position.${axis}`}
            rules={{ deps: `position.${otherAxis}` }}
            label={t(labelKey)}
            // A number pad would filter letters, spaces and symbols out of a paste on Android,
            // which shows its full keyboard for this type.
            keyboardType="numbers-and-punctuation"
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            onChangeText={(text) => fillFields(findPastedPair(texts[axis], text))}
            onBlur={() => splitTypedPair(axis)}
            className="flex-1"
            testID={`position-${axis}`}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-3">
        <Typography variant="caption" color="text-secondary" className="flex-1">
          {t('editor.coordinateHint')}
        </Typography>
        <TextButton
          label={t('editor.paste')}
          accessibilityLabel={t('editor.pasteCoordinates')}
          icon={ClipboardPaste}
          onPress={() => void pasteFromClipboard()}
          testID="paste-coordinates"
        />
      </View>
      {pasteErrorKey && <Notice tone="danger" message={t(pasteErrorKey)} />}
      {position && !isWithinBounds(position, SWEDEN_BOUNDS) && (
        <Notice tone="warning" message={t('editor.outsideSweden')} />
      )}
    </View>
  );
}

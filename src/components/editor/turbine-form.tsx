import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '~/components/navigation/routes';
import { TitleBar } from '~/components/navigation/title-bar';
import { ActionBar } from '~/components/ui/action-bar';
import { ConfirmDialog } from '~/components/ui/confirm-dialog';
import { FormScrollView } from '~/components/ui/form-scroll-view';
import { RaisedButton } from '~/components/ui/raised-button';
import { RoundButton } from '~/components/ui/round-button';
import { turbineFormSchema, type TurbineFormValues } from '~/lib/editor/form-schemas';
import { putTurbine, removeTurbine, resizeAllTurbines } from '~/lib/editor/layout-edits';
import {
  applyTurbineForm,
  createTurbineFormTexts,
  type InitialTurbine,
} from '~/lib/editor/turbine-form';
import { useServices } from '~/services/services';

import { DimensionFields } from './dimension-fields';
import { useDraftStore } from './draft-provider';
import { ElevationField } from './elevation-field';
import { PositionFields } from './position-fields';
import { TurbinePreview } from './turbine-preview';
import { useDiscardGuard } from './use-discard-guard';
import { useDraftName } from './use-draft-name';

export interface TurbineFormProps {
  alternativeName: string;
  /** Absent for a turbine that is being added. */
  turbineId?: string;
  initialTurbine: InitialTurbine;
  turbineNumber: number;
  /** The alternative's turbines, this one included. */
  turbineCount: number;
}

export function TurbineForm({
  alternativeName,
  turbineId,
  initialTurbine,
  turbineNumber,
  turbineCount,
}: TurbineFormProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { editLayout } = useDraftStore().getState();
  const projectName = useDraftName();
  // The id exists before the save, so that a double tap on Save adds one turbine.
  const [id] = useState(() => turbineId ?? system.createId());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useForm({
    resolver: zodResolver(turbineFormSchema),
    mode: 'onChange',
    defaultValues: createTurbineFormTexts(initialTurbine, t('editor.decimalSeparator')),
  });
  const { handleSubmit, trigger, formState } = form;
  const { discardDialog, leaveScreen } = useDiscardGuard({
    hasChanges: formState.isDirty,
    message: t('editor.discardTurbineBody'),
  });

  // A copied turbine can be outside the ranges before anything is typed.
  useEffect(() => void trigger(), [trigger]);

  function saveTurbine(values: TurbineFormValues): void {
    const turbine = { ...applyTurbineForm(initialTurbine, values), id };
    editLayout((project) => {
      const editedProject = putTurbine(project, turbine);
      return values.appliesSizeToAll ? resizeAllTurbines(editedProject, turbine) : editedProject;
    });
    leaveScreen();
  }

  function deleteTurbine(): void {
    setIsConfirmingDelete(false);
    editLayout((project) => removeTurbine(project, id));
    leaveScreen();
  }

  return (
    <View className="flex-1">
      <TitleBar
        overline={`${projectName} · ${alternativeName}`}
        title={t('editor.turbineTitle', { number: turbineNumber })}
        onBack={navigateBack}
      >
        {turbineId && (
          <RoundButton
            icon={Trash}
            label={t('editor.deleteTurbine')}
            onPress={() => setIsConfirmingDelete(true)}
            testID="delete-turbine"
          />
        )}
      </TitleBar>
      <FormProvider {...form}>
        <FormScrollView>
          {/* A turbine that is added by coordinates needs them first. */}
          {!turbineId && <PositionFields />}
          <TurbinePreview />
          <DimensionFields initialSize={initialTurbine} turbineCount={turbineCount} />
          {turbineId && <PositionFields />}
          <ElevationField initialTurbine={initialTurbine} />
        </FormScrollView>
      </FormProvider>
      <ActionBar>
        <RaisedButton
          label={t('common.save')}
          icon={Check}
          isDisabled={!formState.isValid}
          onPress={() => void handleSubmit(saveTurbine)()}
          className="flex-1"
          testID="save-turbine"
        />
      </ActionBar>
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title={t('editor.deleteTurbineTitle', { number: turbineNumber })}
        message={t('editor.deleteTurbineBody')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteTurbine}
        onCancel={() => setIsConfirmingDelete(false)}
      />
      {discardDialog}
    </View>
  );
}

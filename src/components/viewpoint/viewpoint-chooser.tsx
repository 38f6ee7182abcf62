import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '~/components/ui/sheet';

import { ViewpointOptions, type ViewpointOptionsProps } from './viewpoint-options';

interface ViewpointChooserProps extends ViewpointOptionsProps {
  isOpen: boolean;
  /** Also called after a choice. */
  onClose: () => void;
}

/** `ViewpointOptions` in a sheet. `useViewpointLabel` names the choice. */
export function ViewpointChooser({
  isOpen,
  onClose,
  turbinePositions,
  onChoose,
}: ViewpointChooserProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('viewpoint.chooser.title')}
      testID="viewpoint-chooser"
    >
      <ViewpointOptions
        turbinePositions={turbinePositions}
        onChoose={(choice) => {
          onClose();
          onChoose(choice);
        }}
      />
    </Sheet>
  );
}

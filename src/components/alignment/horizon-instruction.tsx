import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '~/components/ui/round-button';
import { type AlignmentStore, shiftDraft } from '~/lib/alignment/alignment-store';

import { InstructionRow } from './instruction-row';
import type { HorizonMatch } from './use-horizon-match';

const BUTTON_STEP_DEG = 0.2;

interface HorizonInstructionProps {
  status: HorizonMatch['status'];
  alignmentStore: AlignmentStore;
}

export function HorizonInstruction({
  status,
  alignmentStore,
}: HorizonInstructionProps): ReactElement {
  const { t } = useTranslation();
  if (status !== 'ready') return <InstructionRow body={t(`alignment.horizon.${status}`)} />;
  return (
    <InstructionRow body={t('alignment.horizon.drag')}>
      <RoundButton
        icon={ChevronLeft}
        label={t('alignment.horizon.moveLeft')}
        onPress={() => shiftDraft(alignmentStore, -BUTTON_STEP_DEG)}
      />
      <RoundButton
        icon={ChevronRight}
        label={t('alignment.horizon.moveRight')}
        onPress={() => shiftDraft(alignmentStore, BUTTON_STEP_DEG)}
      />
    </InstructionRow>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '~/components/ui/text-button';
import { canAddAlternative } from '~/lib/editor/layout-edits';

import { AlternativeMenu } from './alternative-menu';
import { AlternativeTabs } from './alternative-tabs';
import { useDraftProject } from './draft-provider';
import { LimitDialog } from './limit-dialog';
import { SectionHeading } from './section-heading';
import { useAddAlternative } from './use-add-alternative';

export function AlternativeSection(): ReactElement {
  const { t } = useTranslation();
  const addAlternative = useAddAlternative();
  const canAdd = useDraftProject(canAddAlternative);
  const [isLimitShown, setIsLimitShown] = useState(false);

  return (
    <View>
      <SectionHeading title={t('editor.alternativesHeading')}>
        <TextButton
          label={t('editor.addAlternative')}
          icon={Plus}
          onPress={canAdd ? addAlternative : () => setIsLimitShown(true)}
          testID="add-alternative"
        />
      </SectionHeading>
      <View className="flex-row items-center gap-2">
        <AlternativeTabs />
        <AlternativeMenu />
      </View>
      <LimitDialog
        isOpen={isLimitShown}
        code="editor.alternativeLimit"
        onClose={() => setIsLimitShown(false)}
      />
    </View>
  );
}

import { useTranslation } from 'react-i18next';

import { useFormatter } from '~/lib/i18n/use-formatter';
import { findViewpointAt, type Viewpoint } from '~/lib/viewpoints/viewpoint';
import { useViewpoints } from '~/lib/viewpoints/viewpoint-queries';

import type { ViewpointChoice } from './viewpoint-options';

export interface ViewpointLabel {
  /** The saved name, else "My position", else the coordinates. */
  label: string;
  savedViewpoint: Viewpoint | undefined;
}

/** Null stands for the user's position. The label follows later renames and deletions. */
export function useViewpointLabel(choice: ViewpointChoice | null): ViewpointLabel {
  const { t } = useTranslation();
  const { formatPosition } = useFormatter();
  const { data: viewpoints = [] } = useViewpoints();
  const savedViewpoint = choice ? findViewpointAt(viewpoints, choice.position) : undefined;
  const unsavedLabel =
    !choice || choice.kind === 'myPosition'
      ? t('viewpoint.chooser.myPosition')
      : formatPosition(choice.position);
  return { label: savedViewpoint?.name ?? unsavedLabel, savedViewpoint };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/notice';
import { RowPanel } from '~/components/ui/panel';
import { Sheet } from '~/components/ui/sheet';
import { SwitchRow } from '~/components/ui/switch-row';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { PROJECT_STATUSES, type ProjectSummary } from '~/lib/projects/project';
import { useSetting, useUpdateSettings } from '~/lib/settings/use-setting';

interface StatusFilterSheetProps {
  projects: readonly ProjectSummary[];
  onClose: () => void;
}

export function StatusFilterSheet({ projects, onClose }: StatusFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const mapStatuses = useSetting((settings) => settings.mapStatuses);
  const updateSettings = useUpdateSettings();

  return (
    <Sheet
      isOpen
      onClose={onClose}
      overline={t('map.statusFilter.overline')}
      title={t('map.statusFilter.title')}
    >
      <RowPanel>
        {PROJECT_STATUSES.map((status) => {
          const count = projects.filter(
            (project) => project.source === 'public' && project.status === status,
          ).length;
          const otherStatuses = mapStatuses.filter((shownStatus) => shownStatus !== status);
          return (
            <SwitchRow
              key={status}
              title={t(`common.status.${status}`)}
              subtitle={t('map.projectCount', { count, total: formatter.formatNumber(count) })}
              isOn={mapStatuses.includes(status)}
              onChange={(isOn) =>
                updateSettings({ mapStatuses: isOn ? [...otherStatuses, status] : otherStatuses })
              }
            />
          );
        })}
      </RowPanel>
      <Notice message={t('map.statusFilter.legend')} />
    </Sheet>
  );
}

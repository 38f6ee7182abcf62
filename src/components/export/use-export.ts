import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alternative, Project } from '~/lib/projects/project';
import { writeAlternativeCsv } from '~/lib/turbine-layouts/write-alternative-csv';
import { writeProjectGeoJson } from '~/lib/turbine-layouts/write-project-geojson';
import type { SharedFile } from '~/services/files';
import { useServices } from '~/services/services';

export interface ExportActions {
  /** Shares the whole project as GeoJSON. Never rejects: see `hasFailed`. */
  exportProject: (project: Project) => Promise<void>;
  /** Shares one alternative as CSV. Never rejects: see `hasFailed`. */
  exportAlternative: (project: Project, alternative: Alternative) => Promise<void>;
  isBusy: boolean;
  /** True from a failed export until the next attempt. Its text is `files.export.failed`. */
  hasFailed: boolean;
}

export function useExport(): ExportActions {
  const { files } = useServices();
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  // The system allows one share sheet at a time, and a second tap can precede the next render.
  const isSharingRef = useRef(false);

  async function shareFile(file: SharedFile): Promise<void> {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    setStatus('busy');
    try {
      await files.shareFile(file);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isSharingRef.current = false;
    }
  }

  return {
    exportProject: (project) => shareFile(writeProjectGeoJson(project)),
    exportAlternative: ({ name }, alternative) =>
      shareFile(
        writeAlternativeCsv(name, alternative, (column) => t(`files.csvHeaders.${column}`)),
      ),
    isBusy: status === 'busy',
    hasFailed: status === 'failed',
  };
}

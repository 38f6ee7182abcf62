import { useRef, useState } from 'react';

import type { Database } from '~/lib/database/schema';
import { useDatabase } from '~/lib/database/use-database';
import { useInvalidateProjects } from '~/lib/projects/project-queries';

export interface ProjectWrite {
  /** Resolves with false when `write` failed, or was skipped because another is in progress. */
  runWrite: (write: (database: Database) => Promise<void>) => Promise<boolean>;
  isBusy: boolean;
  /** True from a failed write until the next attempt. */
  hasFailed: boolean;
}

/** Runs one write to own projects at a time, and reloads the queries that show them. */
export function useProjectWrite(): ProjectWrite {
  const database = useDatabase();
  const invalidateProjects = useInvalidateProjects();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  // A second tap can arrive before the render that disables the button.
  const isBusyRef = useRef(false);

  async function runWrite(write: (database: Database) => Promise<void>): Promise<boolean> {
    if (isBusyRef.current) return false;
    isBusyRef.current = true;
    setStatus('busy');
    try {
      await write(database);
      await invalidateProjects('own');
      setStatus('idle');
      return true;
    } catch {
      setStatus('failed');
      return false;
    } finally {
      isBusyRef.current = false;
    }
  }

  return { runWrite, isBusy: status === 'busy', hasFailed: status === 'failed' };
}

import { useStore } from 'zustand';

import { type AlignmentStore, selectCorrection } from '~/lib/alignment/alignment-store';
import { useFormatter } from '~/lib/i18n/use-formatter';

/** Returns the heading correction to 0.1°, also as a text such as "+4.2°". It follows a drag. */
export function useHeadingCorrection(alignmentStore: AlignmentStore): {
  headingDeg: number;
  headingText: string;
} {
  const formatter = useFormatter();
  const headingDeg = useStore(
    alignmentStore,
    (state) => Math.round(selectCorrection(state).headingDeg * 10) / 10,
  );
  return {
    headingDeg,
    headingText: `${headingDeg > 0 ? '+' : ''}${formatter.formatNumber(headingDeg, 1)}°`,
  };
}

import { findUnsupportedSystem } from '~/lib/coordinates/system-names';

import {
  getAxisHeader,
  getHeaderCaution,
  getValueRole,
  type HeaderCaution,
  isAboveSeaLevel,
} from './column-headers';
import { type ColumnMapping, type ColumnRole, getColumnRole, type LayoutTable } from './layout';

/** Each code has its message at the i18n key `files.cautions.<code>`. */
type ColumnCaution =
  HeaderCaution | 'repeatedValue' | 'repeatedAxis' | 'titleSeaLevel' | 'titleSystem';

/** A title can describe any column, so it gives a caution and leaves the reading to the user. */
function getTitleCaution({ titleRows }: LayoutTable, role: ColumnRole): ColumnCaution | null {
  const titles = titleRows.map(({ cells }) => cells.join(' ').trim());
  if (role === 'hubHeight' || role === 'totalHeight') {
    return titles.some(isAboveSeaLevel) ? 'titleSeaLevel' : null;
  }
  if (role !== 'east' && role !== 'position') return null;
  // RT 90 needs no caution, since its values are always recognized.
  const systems = titles.map((title) => findUnsupportedSystem(title.toLowerCase()));
  return systems.some((system) => system && system !== 'rt90') ? 'titleSystem' : null;
}

function getRepetitionCaution(
  { headers }: LayoutTable,
  mapping: ColumnMapping,
  header: string,
): ColumnCaution | null {
  const role = getValueRole(header);
  if (role) return mapping[role] === undefined ? null : 'repeatedValue';
  const axisHeader = getAxisHeader(header);
  const usedIndex = axisHeader ? mapping[axisHeader.axis] : undefined;
  if (!axisHeader || usedIndex === undefined) return null;
  return getAxisHeader(headers[usedIndex] ?? '')?.style === axisHeader.style
    ? 'repeatedAxis'
    : null;
}

/** Returns what the preview must say about the column at `index`, given the current `mapping`. */
export function getColumnCaution(
  table: LayoutTable,
  mapping: ColumnMapping,
  index: number,
): ColumnCaution | null {
  const header = table.headers[index] ?? '';
  const headerCaution = getHeaderCaution(header);
  const role = getColumnRole(mapping, index);
  if (!role) return headerCaution ?? getRepetitionCaution(table, mapping, header);
  // By assigning the column, the user has said which height it is.
  return headerCaution && headerCaution !== 'unspecifiedHeight'
    ? headerCaution
    : getTitleCaution(table, role);
}

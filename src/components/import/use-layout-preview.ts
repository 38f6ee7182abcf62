import { useMemo, useState } from 'react';

import {
  assignColumnRole,
  type ColumnMapping,
  type ColumnRole,
  type Layout,
  type LayoutSource,
  type LayoutTable,
} from '~/lib/turbine-layouts/layout';
import { readTurbines } from '~/lib/turbine-layouts/read-turbines';

export interface LayoutPreview {
  layout: Layout;
  /** Empty for an exported project, which has no columns to choose. */
  tables: LayoutTable[];
  tableIndex: number;
  mapping: ColumnMapping;
  selectTable: (tableIndex: number) => void;
  setColumnRole: (columnIndex: number, role: ColumnRole | null) => void;
}

/** Reads `source` again whenever the user chooses another sheet or changes a column's role. */
export function useLayoutPreview(source: LayoutSource): LayoutPreview {
  const tables = source.format === 'project' ? [] : source.tables;
  const [tableIndex, setTableIndex] = useState(0);
  const [mapping, setMapping] = useState(tables[0]?.detectedMapping ?? {});
  const layout = useMemo(
    () =>
      source.format === 'project'
        ? source.layout
        : readTurbines(source.tables[tableIndex] ?? source.tables[0], mapping),
    [source, tableIndex, mapping],
  );

  return {
    layout,
    tables,
    tableIndex,
    mapping,
    selectTable(index) {
      setTableIndex(index);
      setMapping(tables[index]?.detectedMapping ?? {});
    },
    setColumnRole: (columnIndex, role) => setMapping(assignColumnRole(mapping, columnIndex, role)),
  };
}

import { existsSync } from 'node:fs';
import path from 'node:path';

const DATA_DIRECTORY = 'assets/data';
const REQUIRED_FILE_NAMES = ['public-snapshot.json', 'snapshot-header.json', 'terrain.bin'];

const missingFileNames = REQUIRED_FILE_NAMES.filter(
  (fileName) => !existsSync(path.join(DATA_DIRECTORY, fileName)),
);

if (missingFileNames.length > 0) {
  console.error(
    [
      `A phone build bundles the public data, and ${DATA_DIRECTORY} lacks ${missingFileNames.join(', ')}.`,
      '',
      '1. Download the Excel export of Vindbrukskollen, VBK_export_allman_prod.xlsx.',
      '2. Run: npm run data:build -- --registry-file <export.xlsx> [--terrain-directory <tiles>]',
      '',
      'docs/building.md says where to get both inputs.',
    ].join('\n'),
  );
  process.exitCode = 1;
}

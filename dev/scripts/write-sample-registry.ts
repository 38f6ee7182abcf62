import {
  convertRecordsToRows,
  createFixtureRecords,
  writeWorkbook,
} from '../fixture/registry-workbook';

const [filePath] = process.argv.slice(2);
if (filePath) {
  const rows = convertRecordsToRows(createFixtureRecords());
  void writeWorkbook(filePath, { 'Land - Vindkraftverk': rows });
} else {
  console.error('Usage: npm run data:sample -- OUTPUT_FILE.xlsx');
  process.exitCode = 1;
}

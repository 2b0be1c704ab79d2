import { inspectExport } from './bundle-rules';
import { runCheck, runExpo } from './run-check';

void runCheck((folder) => {
  runExpo('export', '--source-maps', '--output-dir', folder);
  return inspectExport(folder);
});

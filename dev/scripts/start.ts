import { parseArgs } from 'node:util';

import { startPreviewServer } from './preview-server';

async function runPreview(): Promise<void> {
  const { values } = parseArgs({
    options: { registry: { type: 'boolean' }, port: { type: 'string', default: '8081' } },
  });
  const server = await startPreviewServer({
    port: Number(values.port),
    defaultDataset: values.registry ? 'registry' : 'fixture',
  });
  console.log(
    `\nOpen ${server.url} in a browser. Ctrl-C stops the preview and the snapshot server.\n`,
  );

  process.once('SIGINT', server.stop);
  process.once('SIGTERM', server.stop);
  process.exitCode = await server.exitCode;
}

runPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

import { startPreviewServer } from '../../../dev/scripts/preview-server';

/** Runs `task` with PREVIEW_URL set. Unless it is set already, a preview starts on a free port. */
export async function runWithPreview<Result>(task: () => Promise<Result>): Promise<Result> {
  if (process.env.PREVIEW_URL) return task();

  const server = await startPreviewServer({
    port: 0,
    defaultDataset: 'fixture',
  });
  process.env.PREVIEW_URL = server.url;
  try {
    return await task();
  } finally {
    await server.stop();
  }
}

import type { AppSession } from './app-session';

/** Chooses a file on the import screen. */
export async function pickLayoutFile(
  app: AppSession,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.page.getByTestId('import-file').click();
  const buffer = typeof content === 'string' ? Buffer.from(content, 'utf8') : Buffer.from(content);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Copies `text` and pastes it on the import screen. */
export async function pasteLayoutText(app: AppSession, text: string): Promise<void> {
  await app.page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await app.page.getByTestId('import-paste').click();
}

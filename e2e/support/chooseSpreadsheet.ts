import type { AppPage } from './AppPage';

/** Answers the import screen's file dialog with a CSV file. */
export async function chooseSpreadsheet(app: AppPage, name: string, lines: string[]): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Choose a file'),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}

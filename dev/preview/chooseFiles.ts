/** Opens the browser's file dialog. Resolves to no files if the user cancels. */
export function chooseFiles(attributes: { accept?: string; multiple?: boolean } = {}): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.oncancel = () => resolve([]);
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

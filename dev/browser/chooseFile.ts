/** Opens the browser's file chooser. Undefined when it is closed with nothing chosen. */
export const chooseFile = (attributes: { accept?: string; capture?: string } = {}) =>
  new Promise<File | undefined>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

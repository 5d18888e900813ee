/** Opens the browser's file dialog, and resolves with `{ name, content }` for each chosen file. */
export async function chooseFiles(accept = '') {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    accept,
  });
  await new Promise((resolve) => {
    ['change', 'cancel'].forEach((type) => input.addEventListener(type, resolve));
    input.click();
  });
  return Promise.all(
    [...input.files].map(async (file) => ({ name: file.name, content: await file.arrayBuffer() })),
  );
}

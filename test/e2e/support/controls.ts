export const textbox = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Presses one of a form's ways to add a file, and picks `file`: a path, or a name with its bytes. */
export async function chooseFile(page, source, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).click();
  await (await chooser).setFiles(file);
}

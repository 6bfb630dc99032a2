export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const shown = (page, text) =>
  page
    .getByText(text, { exact: typeof text === 'string' })
    .filter({ visible: true })
    .first();
export const figure = (page, name) => page.getByTestId(name).filter({ visible: true });
export const sheet = (page) => page.getByRole('dialog').last();

export async function choose(page, action) {
  await button(page, 'More actions').click();
  await button(sheet(page), action).click();
}

export async function fillIn(page, values) {
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(text);
}

import { readFile } from 'node:fs/promises';

function findControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first();
}

export function pressControl(page, name, role = 'button') {
  return findControl(page, role, name).click();
}

export function selectOption(page, name) {
  return pressControl(page, name, 'radio');
}

export function fillField(page, label, text) {
  return findControl(page, 'textbox', label).fill(text);
}

export async function openMenuEntry(page, name) {
  await pressControl(page, 'Menü öffnen');
  await pressControl(page, name);
}

/** The browser stand-ins hand a shared or printed file over as a download. */
export async function pressAndReadDownload(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, name)]);
  return readFile(await download.path(), 'utf8');
}

export function getButtonLabel(page, name) {
  return findControl(page, 'button', name).getAttribute('aria-label');
}

function hideDevMenu(page) {
  return page.addStyleTag({ content: '[data-testid="devMenu"] { display: none; }' });
}

export async function loadDemoProfile(page, name) {
  await pressControl(page, 'DEV');
  await pressControl(page, `Demo: ${name}`);
  await hideDevMenu(page);
}

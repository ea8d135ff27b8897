import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** `titlePattern` is the source of a regular expression. */
export function getDishRow(page: Page, titlePattern = 'Mole poblano') {
  return getButton(page, new RegExp(`^${titlePattern}, \\$`));
}

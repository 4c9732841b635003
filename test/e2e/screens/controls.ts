import type { Page } from '@playwright/test';

/** Buttons and text fields, by their whole names. */
export function controls(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  return {
    button,
    field,
    async fill(texts: Record<string, string>) {
      for (const [name, text] of Object.entries(texts)) await field(name).fill(text);
    },
  };
}

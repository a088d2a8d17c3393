// Parts of a screen, found as a screen reader finds them.
import type { Page } from '@playwright/test';

export const sheet = (page: Page, name: string) => page.getByRole('dialog', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const slider = (page: Page, name: string) => page.getByRole('slider', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

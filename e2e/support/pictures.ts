import { test } from '@playwright/test';

/** Nothing compares these pictures, so they are taken only for a person who sets PICTURES to look at them. */
export async function keepPicture(page, name) {
  if (process.env.PICTURES) await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
}

import type { Page } from '@playwright/test';

/** Runs `script` on the app's database. The app sees it after a restart. */
export function executeSql(page: Page, script: string): Promise<void> {
  return page.evaluate(async (sql) => {
    const connection = await window.tiledrop.runtime.services.openDatabase();
    await connection.executeScript(sql);
  }, script);
}

import { test as base, expect } from '@playwright/test';
import type { TestAccount } from '../../dev/clients/accounts';
import { truncateTables } from '../../dev/services/database';
import { ServiceGroup } from '../../dev/services/ServiceGroup';
import type { StandInStation } from '../../dev/station/StandInStation';
import { AppDriver, type AppOptions } from './AppDriver';
import { Backend } from './Backend';
import { startStack, type Stack } from './stack';

export interface Fixtures {
  app: AppDriver;
  backend: Backend;
  member: TestAccount;
  operator: TestAccount;
  station: StandInStation;
}

export const test = base.extend<Fixtures & AppOptions, { stack: Stack }>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  hasSystemBars: [false, { option: true }],

  stack: [
    // Playwright requires a destructured parameter.
    async ({}, provide) => {
      const services = new ServiceGroup();
      try {
        await provide(await startStack(services));
      } finally {
        await services.stop();
      }
    },
    { scope: 'worker' },
  ],

  baseURL: ({ stack }, provide) => provide(stack.previewUrl),
  locale: ({ language }, provide) => provide(language === 'ko' ? 'ko-KR' : 'en-US'),

  backend: [
    async ({ stack, language }, provide) => {
      await truncateTables(stack.databaseUrl);
      stack.inbox.listMessages().forEach(({ recipient }) => stack.inbox.deleteMessage(recipient));
      await provide(new Backend(stack, language));
    },
    { auto: true },
  ],

  member: async ({ backend }, provide) => provide(await backend.createMember()),
  operator: async ({ backend }, provide) => provide(await backend.getOperator()),
  station: async ({ backend }, provide) => provide(await backend.createStation()),

  app: async ({ page, language, fontScale, hasSystemBars }, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
    await provide(new AppDriver(page, { language, fontScale, hasSystemBars }));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { createItems, READINGS } from '../../dev/station/readings';
export { expect };
export type { AppOptions, TestAccount };

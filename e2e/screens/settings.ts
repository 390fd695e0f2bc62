import { randomUUID } from 'node:crypto';
import { openWithDevices, stepOnScale } from '../support/devices';
import { defineScenarios } from '../support/scenarios';

export const scenarios = defineScenarios({
  settings: async ({ app, page, member }) => {
    await app.open(member);
    await app.navigate('Settings');
    await page.getByText(member.email).waitFor();
  },

  'settings-operator': async ({ app, page, operator }) => {
    await app.open(operator);
    await app.navigate('Settings');
    await page.getByText(app.t('settings:operatorConsole.title')).waitFor();
  },

  language: async ({ app, page, member }) => {
    await app.open(member);
    await app.navigate('Settings');
    await page.getByRole('button', { name: app.t('settings:language') }).click();
    await page.getByRole('radio', { name: 'English' }).waitFor();
  },

  notifications: async ({ app, page, member }) => {
    await app.open(member);
    await app.navigate('NotificationSettings');
    await page.getByText(app.t('settings:notifications.request.title')).waitFor();
  },

  'notifications-denied': async ({ app, page, member }) => {
    await app.setPermission('notifications', 'blocked');
    await app.open(member);
    await app.navigate('NotificationSettings');
    await page.getByText(app.t('settings:notifications.denied.title')).waitFor();
  },

  disclaimer: async ({ app, page, member }) => {
    await app.open(member);
    await app.navigate('DisclaimerText');
    await page.getByText(app.t('auth:healthData.title')).waitFor();
  },

  'sign-out': async ({ app, page, member }) => {
    await app.open(member);
    await app.navigate('Settings');
    await page.getByRole('button', { name: app.t('settings:signOut.confirm') }).click();
    await page.getByText(app.t('settings:signOut.title')).waitFor();
  },

  'sign-out-unsent': async ({ app, page, member }) => {
    await openWithDevices(app, member, ['scale']);
    await app.setOnline(false);
    await stepOnScale(page, 71.2);
    await app.navigate('Settings');
    await page.getByRole('button', { name: app.t('settings:signOut.confirm') }).click();
    await page.getByText(app.t('settings:signOut.unsentMessage')).waitFor();
  },

  deletion: async ({ app, backend, page, member }) => {
    const gift = await backend.createGift();
    await backend.grantPoints(member, 3450);
    await member.api.post('/redemptions', {
      body: { id: randomUUID(), giftId: gift.id, expectedCost: gift.cost },
    });
    await app.open(member);
    await app.navigate('Settings');
    await page.getByRole('button', { name: app.t('settings:deletion.row') }).click();
    await page.getByText(app.t('settings:deletion.points')).waitFor();
  },

  'deletion-offline': async ({ app, page, member }) => {
    await app.open(member);
    await app.navigate('Settings');
    await app.setOnline(false);
    await page.getByRole('button', { name: app.t('settings:deletion.row') }).click();
    await page.getByText(app.t('errors:network')).waitFor();
  },
});

import type { Page } from '@playwright/test';
import type { TestAccount } from '../../dev/clients/accounts';
import type { AppDriver } from './AppDriver';

export const SIMULATED_DEVICES = {
  band: { kind: 'band', bleId: 'simulated-band', name: 'Jaeda Band' },
  scale: { kind: 'scale', bleId: 'simulated-scale', name: 'Body Scale 720' },
} as const;

/** Pairs a simulated device through the Devices screen, and waits for its first sync. */
export async function pairDevice(
  page: Page,
  app: AppDriver,
  kind: 'band' | 'scale',
): Promise<void> {
  const { name } = SIMULATED_DEVICES[kind];
  await app.navigate('Devices');
  await page.getByRole('button', { name: app.t(`devices:${kind}.find`) }).click();
  await page.getByRole('button', { name: app.t('devices:pairLabel', { name }) }).click();
  await page.getByTestId(`paired-${kind}`).getByText(/\d+%/).waitFor();
}

/** Opens the app as a member who paired the devices earlier. */
export async function openWithDevices(
  app: AppDriver,
  member: TestAccount,
  kinds: ('band' | 'scale')[],
): Promise<void> {
  for (const kind of kinds) {
    await member.api.post('/devices', { body: SIMULATED_DEVICES[kind] });
  }
  await app.setPermission('bluetooth', 'granted');
  await app.open(member);
}

export async function saveWeight(member: TestAccount, weightKg: number): Promise<void> {
  await member.api.post('/measurement-sessions', {
    body: {
      id: crypto.randomUUID(),
      source: 'manual',
      measuredAt: new Date(Date.now() - 60_000).toISOString(),
      items: [{ type: 'weight', value: weightKg, unit: 'kg' }],
    },
  });
}

export function stepOnScale(page: Page, weightKg: number): Promise<void> {
  return page.evaluate(
    value => window.jaeda.standIns.bluetooth.scale.weigh({ weightKg: value }),
    weightKg,
  );
}

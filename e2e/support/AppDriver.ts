import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { TestAccount } from '../../dev/clients/accounts';
import type {} from '../../dev/preview/previewHandle';
import { FakeStorage, FakeTokenStore, MemoryStore } from '../../dev/standIns/FakeStorage';
import { storeSignIn } from '../../dev/standIns/storeSignIn';
import { i18n, type Language } from '../../src/i18n';
import type { en } from '../../src/i18n/en';
import type { RootStackParamList, TabParamList } from '../../src/navigation/routes';
import type { PermissionName, PermissionStatus } from '../../src/platform/permissions';

export interface AppOptions {
  language: Language;
  /** The phone's text size setting; 2 is 200 %. */
  fontScale: number;
  /** Draws a status bar and a home indicator, with their safe-area insets. */
  hasSystemBars: boolean;
}

type Namespaces = ['common', ...(keyof typeof en)[]];

/** Returns the localStorage entries that a sign-in in the preview leaves. */
async function createSignedInEntries(account: TestAccount): Promise<[string, string][]> {
  const store = new MemoryStore();
  await storeSignIn(
    { storage: new FakeStorage(store), tokenStore: new FakeTokenStore(store) },
    account,
  );
  return store.getAllKeys().map(key => [`jaeda.${key}`, store.getString(key)!]);
}

/** Operates the preview and its stand-ins. */
export class AppDriver {
  /** Translates a key, such as `results:title`, in the test's language. */
  readonly t: TFunction<Namespaces>;
  readonly language: Language;
  private readonly page: Page;
  private readonly options: AppOptions;

  constructor(page: Page, options: AppOptions) {
    this.page = page;
    this.options = options;
    this.language = options.language;
    this.t = i18n.getFixedT<Namespaces>(options.language);
  }

  /** Loads the app, signed in as `account` when one is given, and waits for its first screen. */
  async open(account?: TestAccount): Promise<void> {
    const { page, options } = this;
    if (account) {
      // localStorage needs a page of the same origin; this one is empty.
      await page.goto('/blank.html');
      await page.evaluate(
        entries => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
        await createSignedInEntries(account),
      );
    }
    const parameters = new URLSearchParams({
      ...(options.hasSystemBars && { bars: '' }),
      ...(options.fontScale !== 1 && { fontScale: `${options.fontScale}` }),
    });
    await page.goto(`/?${parameters}`);
    await page.waitForFunction(() => window.jaeda?.navigationRef.isReady(), null, { polling: 50 });
  }

  async navigate<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void> {
    await this.page.waitForFunction(
      routeName =>
        window.jaeda?.navigationRef.current?.getRootState()?.routeNames.includes(routeName),
      name as string,
      { polling: 50 },
    );
    await this.page.evaluate(
      payload => window.jaeda.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
      { name: name as string, params: params as object | undefined, pop: true },
    );
  }

  openTab(name: keyof TabParamList): Promise<void> {
    return this.navigate('Tabs', { screen: name });
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.page.evaluate(
      value => window.jaeda.standIns.connectivity.setOnline(value),
      isOnline,
    );
  }

  /** May be called before `open`; the status also holds after a reload. */
  async setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    const applyStatus = (permission: { name: PermissionName; status: PermissionStatus }) => {
      const setStatus = () =>
        window.jaeda?.standIns.permissions.setStatus(permission.name, permission.status);
      window.addEventListener('jaeda:created', setStatus);
      setStatus();
    };
    await this.page.addInitScript(applyStatus, { name, status });
    await this.page.evaluate(applyStatus, { name, status });
  }
}

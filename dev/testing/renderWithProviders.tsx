import './queryTimers';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { QueryClient } from '@tanstack/react-query';
import {
  act,
  render,
  renderHook,
  type RenderHookResult,
  type RenderResult,
} from '@testing-library/react-native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { AppProviders } from '../../src/app/AppProviders';
import { showErrorToast } from '../../src/components';
import { i18n } from '../../src/i18n';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/routes';
import type { Account } from '../../src/services/account/account';
import { AccountProvider } from '../../src/services/account/AccountContext';
import type { Schemas } from '../../src/services/api/types';
import { configureQueryManagers } from '../../src/services/query/queryManagers';
import type { QueueKind } from '../../src/services/queue/queueKind';
import { createAuthStore } from '../../src/store/authStore';
import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { buildUser } from './users';

interface ProviderOptions {
  standIns?: StandIns;
  user?: Partial<Schemas['User']>;
  queueKinds?: readonly QueueKind[];
  /** What `useRoute().params` returns. */
  routeParams?: object;
  /** Routes to register in addition to MEMBER_ROUTE_NAMES. */
  extraRouteNames?: (keyof RootStackParamList)[];
}

interface TestContext {
  account: Account;
  navigationRef: typeof navigationRef;
  queryClient: QueryClient;
  standIns: StandIns;
}

const MEMBER_ROUTE_NAMES: (keyof RootStackParamList)[] = [
  'Tabs',
  'MemberCode',
  'SessionDetail',
  'ManualEntry',
  'ScoreBreakdown',
  'Report',
  'Activity',
  'Devices',
  'Rewards',
  'RedemptionDetail',
  'Settings',
  'OperatorConsole',
];

const Stack = createNativeStackNavigator();
const SubjectContext = createContext<ReactNode>(null);
const openAccounts: Account[] = [];

afterEach(() => openAccounts.splice(0).forEach(account => account.close()));

function SubjectScreen(): ReactNode {
  return useContext(SubjectContext);
}

function EmptyScreen(): null {
  return null;
}

async function createWrapper(options: ProviderOptions): Promise<{
  wrapper: (props: { children: ReactNode }) => ReactElement;
  context: TestContext;
}> {
  const {
    standIns = createStandIns(),
    queueKinds = [],
    routeParams,
    extraRouteNames = [],
  } = options;
  const user = buildUser(options.user);
  if (!standIns.api.hasHandler('GET /me')) {
    standIns.api.on('GET /me', () => user);
  }
  await i18n.changeLanguage(user.language);
  configureQueryManagers(standIns.connectivity);

  const authStore = createAuthStore({
    dependencies: standIns,
    queueKinds,
    onEntryRefused: showErrorToast,
  });
  await authStore.getState().signIn({ token: 'test-token', user });
  const account = authStore.getState().account as Account;
  openAccounts.push(account);

  const wrapper = ({ children }: { children: ReactNode }): ReactElement => (
    <AppProviders dependencies={standIns} authStore={authStore}>
      <AccountProvider account={account}>
        <SubjectContext value={children}>
          <NavigationContainer ref={navigationRef}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Subject" component={SubjectScreen} initialParams={routeParams} />
              {[...MEMBER_ROUTE_NAMES, ...extraRouteNames].map(name => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </SubjectContext>
      </AccountProvider>
    </AppProviders>
  );
  return {
    wrapper,
    context: { account, navigationRef, queryClient: account.queryClient, standIns },
  };
}

/** Renders `element` as a screen of a signed-in member. Every other route is an empty screen. */
export async function renderWithProviders(
  element: ReactElement,
  options: ProviderOptions = {},
): Promise<RenderResult & TestContext> {
  const { wrapper, context } = await createWrapper(options);
  const result = render(element, { wrapper });
  await act(async () => {});
  return { ...result, ...context };
}

export async function renderHookWithProviders<Result>(
  hook: () => Result,
  options: ProviderOptions = {},
): Promise<RenderHookResult<Result, unknown> & TestContext> {
  const { wrapper, context } = await createWrapper(options);
  const result = renderHook(hook, { wrapper });
  await act(async () => {});
  return { ...result, ...context };
}

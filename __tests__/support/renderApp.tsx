import { screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { ServicesContext } from '@/services/ServicesContext';
import { NativeTabNavigator } from '@/navigation/NativeTabNavigator';
import { getFakeZone } from './fakeCloudflare';
import { createTestRuntime, type RuntimeOptions } from './testRuntime';

export type AppOptions = RuntimeOptions & { url?: string };

/** Renders the real routes against the fake Cloudflare. By default the agency login is saved, on the free tier. */
export async function renderApp({ url = '/', ...options }: AppOptions = {}) {
  const { runtime, fakes } = await createTestRuntime({
    ...options,
    services: { TabNavigator: NativeTabNavigator, ...options.services },
  });
  const app = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={runtime.services}>{children}</ServicesContext>
    ),
  });
  // renderRouter enables fake timers, under which no response would arrive.
  jest.useRealTimers();
  return { app, runtime, fakes, user: userEvent.setup() };
}

/** Opens a tab of one of the agency's zones, with Pro. */
export function renderZone(
  zoneName: string,
  tab: string,
  options: RuntimeOptions = {},
) {
  return renderApp({
    url: `/zones/${getFakeZone(zoneName).id}?tab=${tab}`,
    isPro: true,
    ...options,
  });
}

export async function pressByRole(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

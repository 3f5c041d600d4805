import { screen } from '@testing-library/react-native';
import { NativeTabNavigator } from '@/navigation/NativeTabNavigator';
import { pressButton, renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

it('leads from an unknown route to the zones', async () => {
  await renderApp({ url: '/unknown' });

  await pressButton('Go to Zones');

  expect(await screen.findByText('atlas-docs.example')).toBeOnTheScreen();
});

it('recovers from a rendering error through "Try again"', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const TabNavigator = jest.fn().mockImplementation(() => {
    throw new Error('TabNavigator failed to render');
  });
  await renderApp({ services: { TabNavigator } });
  await screen.findByText('Something went wrong');
  TabNavigator.mockImplementation(() => <NativeTabNavigator />);

  await pressButton('Try again');

  expect(await screen.findByText('atlas-docs.example')).toBeOnTheScreen();
});

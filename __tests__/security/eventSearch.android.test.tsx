import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { fillField, renderZone } from '../support/renderApp';

it('cancels the event search on Back instead of leaving the zone', async () => {
  await renderZone('northwind.example', 'security');
  await fillField('IP or Ray ID', '192.0.2');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(await screen.findByText('Attack surface')).toBeOnTheScreen();
});

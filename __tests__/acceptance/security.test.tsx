import { screen } from '@testing-library/react-native';
import {
  addFakeEvents,
  buildFakeEvent,
  ZONE_NAME,
} from '../security/fakeEvents';
import { EVENT_ROW_NAME, findEventRows } from '../security/support';
import { pressByRole, renderZone } from '../support/renderApp';

it('acceptance 9: the Block filter lists only block events for a Pro user', async () => {
  addFakeEvents(
    ['log', 'block', 'managed_challenge', 'block', 'skip'].map(
      (action, index) => buildFakeEvent(index, { action }),
    ),
  );
  await renderZone(ZONE_NAME, 'security');
  expect(await findEventRows()).toHaveLength(5);

  await pressByRole('radio', 'Block');

  expect(await findEventRows(/^Firewall event: .*, Block, /)).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: EVENT_ROW_NAME })).toHaveLength(
    2,
  );
});

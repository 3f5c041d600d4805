import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Text } from '@/components/Text';
import { renderZone } from '../support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
}));

// Every part of the tab contains a Text, the plot's axes included, so its calls show which parts rendered.
jest.mock('@/components/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/Text').Text),
}));

const CHART_WIDTH = 340;

async function renderChart() {
  await renderZone('northwind.example', 'analytics');
  await screen.findByText('Origin response time');
  await screen.findByText('Time to first byte');
  const chart = screen.getByRole('adjustable');
  fireEvent(chart, 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH } },
  });
  return chart;
}

// fireGestureHandler always ends the gesture, which would hide the readout under test.
function emitPanEvent(eventName: string, payload: object) {
  const { handlerTag } = getByGestureTestId('chart-pan');
  return act(async () =>
    DeviceEventEmitter.emit(eventName, { handlerTag, ...payload }),
  );
}

function movePointer(x: number) {
  return emitPanEvent('onGestureHandlerEvent', { state: State.ACTIVE, x });
}

function releasePointer() {
  return emitPanEvent('onGestureHandlerStateChange', {
    oldState: State.ACTIVE,
    state: State.END,
  });
}

it('renders only the readout during a scrub', async () => {
  await renderChart();
  await movePointer(20);
  jest.mocked(Text).mockClear();

  await movePointer(150);

  expect(jest.mocked(Text).mock.calls.map(([props]) => props.children)).toEqual(
    [
      expect.stringMatching(/^Requests · \w+ \d\d:\d\d–\d\d:\d\d$/),
      expect.stringMatching(/^[\d,]+$/),
      expect.stringMatching(/^Cached [\d,]+$/),
      expect.stringMatching(/^Uncached [\d,]+$/),
    ],
  );
});

it('selects the last bucket when the pointer passes the right edge', async () => {
  await renderChart();

  await movePointer(CHART_WIDTH + 50);

  expect(screen.getByText(/^Requests · .+ so far$/)).toBeOnTheScreen();
});

it('shows the period’s total again after a scrub', async () => {
  await renderChart();
  await movePointer(150);

  await releasePointer();

  expect(screen.getByText('Requests · last 24 hours')).toBeOnTheScreen();
});

it('plays one haptic tick per bucket', async () => {
  await renderChart();
  jest.mocked(selectionAsync).mockClear();

  await movePointer(0);
  await movePointer(1);
  await movePointer(150);

  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

it.each([
  [
    'increment',
    'first',
    /^\w+ \d\d:\d\d–\d\d:\d\d: [\d,]+, Cached [\d,]+, Uncached [\d,]+$/,
  ],
  ['decrement', 'last', /so far: [\d,]+, Cached/],
])(
  'a screen reader’s %s steps from the summary to the %s bucket',
  async (actionName, _, text) => {
    const chart = await renderChart();

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(chart).toHaveAccessibilityValue({ text });
  },
);

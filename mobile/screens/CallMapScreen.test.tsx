import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { offsetCoordinate } from '@/lib/geometry';
import type { MapRendererProps } from '@/lib/map/scene';
import { colors } from '@/theme';

import type { FakeServices } from '../../dev/fakes/services';
import { startTestCall } from '../../dev/fakes/testCall';
import { advanceApp, renderRuntime } from '../../dev/jest/renderApp';

const ACE_GONDOLA_BOTTOM = { lat: 42.86145, lng: 140.69777 };

function RecordingMap(props: MapRendererProps) {
  return <View testID="nativeMap" {...props} />;
}

function CrashingMap(): never {
  throw new Error('API key not found');
}

/** Renders the host's map. The guest stands 320 m north of the host. */
async function openMap(prepareHost: (services: FakeServices) => void = () => {}) {
  const { clock, phones } = await startTestCall([
    {
      name: 'Host',
      prepareServices(services) {
        services.locationProvider.position = offsetCoordinate(ACE_GONDOLA_BOTTOM, 0, -320);
        prepareHost(services);
      },
    },
    {
      name: 'Guest',
      prepareServices({ locationProvider }) {
        locationProvider.permissions.foreground = 'granted';
        locationProvider.position = ACE_GONDOLA_BOTTOM;
      },
    },
  ]);
  const [host, guest] = phones;
  await renderRuntime(host.runtime);
  await fireEvent.press(await screen.findByRole('button', { name: /Return to call/ }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Map' }));
  await fireEvent(screen.getByTestId('sceneMap'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  await advanceApp(clock, 2000);
  return { clock, host, guest };
}

function installRecordingMap(services: FakeServices): void {
  services.NativeMap = RecordingMap;
}

function getRendererProps(): MapRendererProps {
  return screen.getByTestId('nativeMap').props as MapRendererProps;
}

async function openLoadedMap() {
  const result = await openMap(installRecordingMap);
  await act(() => getRendererProps().onLoad?.());
  return result;
}

function findGuestPin() {
  return getRendererProps().scene.pins.find(({ title }) => title === 'Guest');
}

describe('members', () => {
  test('a row gives the age, the nearest lift, the distance and the direction', async () => {
    await openMap();

    expect(screen.getByText('Just now · Near Ace Gondola')).toBeOnTheScreen();
    expect(screen.getByLabelText('320 m north')).toBeOnTheScreen();
  });

  test('a pin has a ring while its member talks', async () => {
    const { clock, guest } = await openLoadedMap();
    expect(findGuestPin()?.ringColor).toBeUndefined();

    guest.call.pressTalk();
    guest.setSpeaking(true);
    await advanceApp(clock, 1000);

    expect(findGuestPin()?.ringColor).toBe(colors.success);
  });

  test('someone out of contact turns grey after 2 minutes and is still on the map after 5', async () => {
    const { clock, guest } = await openLoadedMap();
    guest.services.network.setSignal(false);

    await advanceApp(clock, 110_000);
    expect(findGuestPin()?.color).not.toBe(colors.inactive);
    await advanceApp(clock, 15_000);
    expect(findGuestPin()?.color).toBe(colors.inactive);
    await advanceApp(clock, 180_000);

    expect(findGuestPin()).toMatchObject({ color: colors.inactive, detail: '5 min' });
    expect(screen.getByText('Out of contact · 5 min ago · Near Ace Gondola')).toBeOnTheScreen();
  });

  test('with location blocked, the map shows the others and a hint that opens the settings', async () => {
    const { host } = await openMap(({ locationProvider }) => (locationProvider.promptAnswer = 'blocked'));

    await fireEvent.press(screen.getByRole('button', { name: /Friends can’t see you/ }));

    expect(screen.getByLabelText('Guest, Just now')).toBeOnTheScreen();
    expect(screen.queryByLabelText('You, Just now')).toBeNull();
    expect(host.services.permissions.settingsOpenCount).toBe(1);
  });

  test('with location switched off, the hint retries and goes away once it is on', async () => {
    const { clock, host } = await openMap(({ locationProvider }) => (locationProvider.isSwitchedOn = false));
    host.services.locationProvider.isSwitchedOn = true;

    await fireEvent.press(screen.getByRole('button', { name: /Turn on location/ }));
    await advanceApp(clock);

    expect(screen.queryByText(/Turn on location/)).toBeNull();
  });
});

describe('camera', () => {
  test('new positions leave a camera that the user has moved, until "Centre on me"', async () => {
    const { clock } = await openLoadedMap();
    const movedCamera = { center: { lat: 42.9, lng: 140.7 }, zoom: 12 };

    await act(() => getRendererProps().onCameraChange(movedCamera));
    await advanceApp(clock, 10_000);
    expect(getRendererProps().viewport).toMatchObject(movedCamera);

    await fireEvent.press(screen.getByRole('button', { name: 'Centre on me' }));
    expect(getRendererProps().viewport.center.lng).toBeCloseTo(ACE_GONDOLA_BOTTOM.lng, 4);
  });
});

describe('renderers', () => {
  test('the native map replaces the grid once it has loaded', async () => {
    await openMap(installRecordingMap);
    expect(screen.getByTestId('gridMap')).toBeOnTheScreen();

    await act(() => getRendererProps().onLoad?.());

    expect(screen.queryByTestId('gridMap')).toBeNull();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  test('a native map that never loads is removed, and the pins stay on the grid', async () => {
    const { clock } = await openMap(installRecordingMap);

    await advanceApp(clock, 8000);

    expect(screen.queryByTestId('nativeMap')).toBeNull();
    expect(screen.getByLabelText('Guest, Just now')).toBeOnTheScreen();
  });

  test('a native map that throws is logged, and the pins stay on the grid', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { host } = await openMap((services) => (services.NativeMap = CrashingMap));
    consoleError.mockRestore();

    expect(screen.getByLabelText('Guest, Just now')).toBeOnTheScreen();
    expect(host.services.loggedErrors).toMatchObject([{ context: 'rendering the native map' }]);
  });
});

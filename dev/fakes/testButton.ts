import type { FakeDeviceId } from './FakeBluetooth';
import type { FakeClock } from './FakeClock';
import type { TestPhone } from './testCall';

const HOLD_MS = 500;

/** Drives a phone's external button as a user does. Each step lets the debouncing settle. */
export function createButtonDriver(phone: TestPhone, clock: FakeClock) {
  const controller = phone.runtime.pocket.externalButton;
  const { bluetooth } = phone.services;

  async function selectDevice(deviceId: FakeDeviceId): Promise<void> {
    await controller.startScan();
    const { pairing } = controller.store.getState();
    const device = pairing?.step === 'scanning' ? pairing.devices.find(({ id }) => id === deviceId) : undefined;
    if (!device) throw new Error(`the scan did not list device "${deviceId}"`);
    await controller.selectDevice(device);
  }

  async function runPress(press: () => void, release: () => void, holdMs = HOLD_MS): Promise<void> {
    press();
    await clock.advanceTime(holdMs);
    release();
    await clock.advanceTime(HOLD_MS);
  }

  const clickButton = (deviceId: FakeDeviceId) =>
    runPress(
      () => bluetooth.pressButton(deviceId),
      () => bluetooth.releaseButton(deviceId),
    );

  const clickKey = (code: string, holdMs?: number) =>
    runPress(
      () => controller.handleKeyEvent({ code, type: 'press' }),
      () => controller.handleKeyEvent({ code, type: 'release' }),
      holdMs,
    );

  return {
    controller,
    bluetooth,
    getState: controller.store.getState,
    selectDevice,
    clickButton,
    clickKey,
    async pairButton(deviceId: FakeDeviceId): Promise<void> {
      await selectDevice(deviceId);
      await clickButton(deviceId);
    },
    async teachKey(code: string, holdMs?: number): Promise<void> {
      controller.startTeaching();
      await clickKey(code, holdMs);
    },
  };
}

import { createRuntime } from '@/runtime/createRuntime';
import type { Runtime } from '@/runtime/types';
import type { AudioRoute } from '@/services/audio';
import type { CallState } from '@/stores/callState';

import type { FakeOptions } from './core';
import { FakeClock } from './FakeClock';
import { FakeLink } from './FakeLink';
import { FakeRealtimeServer } from './FakeRealtimeServer';
import type { PlanTier } from './realtime/FakeRoom';
import { createFakeServices, type FakeServices } from './services';
import { createTestVoice, MARKER_FREQUENCIES_HZ, measureToneDurationMs } from './testVoice';

export const EARPHONES: AudioRoute = { kind: 'earphones', name: 'Helmet audio' };
export const SPEAKER: AudioRoute = { kind: 'speaker' };

const SETTLE_STEP_MS = 20;

export interface TestPhoneOptions extends Omit<FakeOptions, 'clock' | 'server'> {
  name: string;
  route?: AudioRoute;
  /** Runs before the runtime is created, to set up or replace stand-ins. */
  prepareServices?(services: FakeServices): void;
}

/** One app instance on stand-ins. */
export class TestPhone {
  constructor(
    readonly name: string,
    readonly services: FakeServices,
    readonly runtime: Runtime,
    readonly link: FakeLink,
    private readonly markerHz: number,
  ) {}

  /** The current state and the actions of the call store. */
  get call(): CallState {
    return this.runtime.call.store.getState();
  }

  /** Returns `phone` as this phone lists it. */
  findMember(phone: TestPhone) {
    return this.call.members.find(({ displayName }) => displayName === phone.name);
  }

  async getDeviceId(): Promise<string> {
    return (await this.runtime.api.getCredentials()).deviceId;
  }

  setSpeaking(isSpeaking: boolean): void {
    this.services.audio.microphoneSignal = isSpeaking ? createTestVoice(this.markerHz) : null;
  }

  /** Returns how much of `talker`'s voice this phone has played since its playback was last cleared. */
  measureHeardMs(talker: TestPhone): number {
    return measureToneDurationMs(this.services.audio.getPlayback(), talker.markerHz);
  }
}

/** Phones and a `FakeRealtimeServer` on one fake clock. Voices tell the first three phones apart. */
export class TestWorld {
  readonly clock = new FakeClock();
  readonly server = new FakeRealtimeServer(this.clock);
  readonly phones: TestPhone[] = [];

  async addPhone({ name, route = SPEAKER, prepareServices, ...options }: TestPhoneOptions): Promise<TestPhone> {
    const link = new FakeLink(this.server, this.clock);
    const services = await createFakeServices({ ...options, clock: this.clock, server: link });
    services.audio.setRoute(route);
    prepareServices?.(services);
    const markerHz = MARKER_FREQUENCIES_HZ[this.phones.length % MARKER_FREQUENCIES_HZ.length];
    const phone = new TestPhone(name, services, await createRuntime(services), link, markerHz);
    this.phones.push(phone);
    return phone;
  }

  /** Advances the clock until `promise` settles, and returns its result. */
  async waitForResult<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    await this.clock.advanceTime(0);
    while (!isSettled) await this.clock.advanceTime(SETTLE_STEP_MS);
    return promise;
  }

  /** Returns the room code. */
  async createRoom(host: TestPhone): Promise<string> {
    await this.waitForResult(host.call.createRoom(host.name));
    if (!host.call.room) throw new Error(`${host.name} could not create a room: ${host.call.error?.reason}`);
    return host.call.room.code;
  }

  joinRoom(phone: TestPhone, code: string): Promise<boolean> {
    return this.waitForResult(phone.call.joinRoom(code, phone.name));
  }

  /** Lets `talker` speak for `durationMs`, and returns how much of it `listener` played in that time. */
  async measureSpeechMs(talker: TestPhone, listener: TestPhone, durationMs = 1000): Promise<number> {
    listener.services.audio.clearPlayback();
    talker.setSpeaking(true);
    await this.clock.advanceTime(durationMs);
    talker.setSpeaking(false);
    return listener.measureHeardMs(talker);
  }
}

/** Puts one phone per entry of `phoneOptions` into a new room. The first is the host and has the plan `planTier`. */
export async function startTestCall(phoneOptions: TestPhoneOptions[], planTier: PlanTier = 'month5') {
  const world = new TestWorld();
  for (const options of phoneOptions) await world.addPhone(options);
  const [host, ...guests] = world.phones;
  world.server.setPlanTier(await host.getDeviceId(), planTier);
  const code = await world.createRoom(host);
  for (const guest of guests) {
    if (!(await world.joinRoom(guest, code)))
      throw new Error(`${guest.name} could not join: ${guest.call.error?.reason}`);
  }
  return { world, clock: world.clock, server: world.server, phones: [...world.phones], code };
}

import { createEmitter, type Emitter } from '@/lib/emitter';
import type { Clock } from '@/services/system';

import type { FakePeerTransport, RadioFrame } from './FakePeerTransport';

interface Station {
  positionM: number;
  emitter: Emitter<[RadioFrame]>;
}

/** The air between radios that stand on one line. */
export class FakeRadioMedium {
  rangeM = 50;
  delayMs = 20;
  /** The share of text frames that is lost, spread evenly. */
  lossRate = 0;
  /** Everything that was broadcast, as an eavesdropper records it. */
  readonly frames: RadioFrame[] = [];

  private readonly stations = new Map<FakePeerTransport, Station>();
  private accumulatedLoss = 0;

  constructor(private readonly startInterval: Clock['startInterval']) {}

  addRadio(radio: FakePeerTransport): void {
    const station = { positionM: 0, emitter: createEmitter<[RadioFrame]>() };
    this.stations.set(radio, station);
    radio.attachPort({
      sendFrame: (frame) => this.broadcastFrame(frame, station),
      subscribeToFrames: station.emitter.subscribe,
    });
  }

  moveRadio(radio: FakePeerTransport, positionM: number): void {
    const station = this.stations.get(radio);
    if (!station) throw new Error('radio has not been added');
    station.positionM = positionM;
  }

  /** Without `sender`, every radio hears `frame`, as from a forger who stands among them. */
  broadcastFrame(frame: RadioFrame, sender?: Station): void {
    this.frames.push(frame);
    if (frame.type === 'text') this.accumulatedLoss += this.lossRate;
    if (this.accumulatedLoss >= 1) {
      this.accumulatedLoss -= 1;
      return;
    }
    const receivers = [...this.stations.values()].filter(
      (station) => !sender || (station !== sender && Math.abs(station.positionM - sender.positionM) <= this.rangeM),
    );
    const stopTimer = this.startInterval(() => {
      stopTimer();
      receivers.forEach(({ emitter }) => emitter.emit(frame));
    }, this.delayMs);
  }
}

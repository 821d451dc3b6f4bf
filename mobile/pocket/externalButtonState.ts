import { MEDIA_KEYS, type BluetoothDevice, type BluetoothState, type MediaKey } from '@/services/pocket';

export interface ExternalButton {
  /** The Bluetooth device id of a smart button, or the key code of a remote. */
  id: string;
  kind: 'smart' | 'hidKeyboard';
  name: string;
  /** Learned from the first real hold. Until then the button is treated as click-only. */
  reportsRelease: boolean;
}

export type BluetoothProblem = Exclude<BluetoothState, 'on'>;

export type SmartButtonConnection = 'connecting' | 'connected' | BluetoothProblem;

export type PairingFailure = 'scanFailed' | 'connectionFailed' | 'notAButton' | 'noPress' | 'noKey';

export type Pairing =
  | { step: 'unavailable'; problem: BluetoothProblem }
  | { step: 'scanning' | 'scanned'; devices: BluetoothDevice[] }
  | { step: 'connecting' | 'confirming'; device: BluetoothDevice }
  | { step: 'teaching' }
  | { step: 'failed'; failure: PairingFailure };

export interface ExternalButtonState {
  button: ExternalButton | null;
  /** Null unless a smart button is paired. */
  connection: SmartButtonConnection | null;
  pairing: Pairing | null;
  /** While the External button screen is open, keys are received outside a call too. */
  isScreenOpen: boolean;
  /** Presses since the screen opened. */
  pressCount: number;
  isHeld: boolean;
}

export function isMediaKey(code: string): code is MediaKey {
  return (MEDIA_KEYS as readonly string[]).includes(code);
}

/** A keyboard key is the one kind of button that does not work while the phone is locked. */
export function isKeyboardKey({ kind, id }: ExternalButton): boolean {
  return kind === 'hidKeyboard' && !isMediaKey(id);
}

/** Keys are taken from the system only while they have a use. */
export function isListeningTo(
  source: 'keyboard' | 'mediaKeys',
  state: ExternalButtonState,
  isInCall: boolean,
): boolean {
  if (state.pairing?.step === 'teaching') return true;
  if (state.button?.kind !== 'hidKeyboard' || !(isInCall || state.isScreenOpen)) return false;
  return isKeyboardKey(state.button) === (source === 'keyboard');
}

import { expect, type Locator } from '@playwright/test';

import type { Phone } from './Phone';

export async function expectCallScreen(phone: Phone): Promise<void> {
  await expect(phone.findButton('Hide call')).toBeVisible();
}

/** From "Your room": returns the code and goes on to the Call screen. */
export async function enterCreatedRoom(host: Phone): Promise<string> {
  const formattedCode = await host.page.getByTestId('room-code').innerText();
  await host.findButton('Go to call').click();
  await expectCallScreen(host);
  return formattedCode.replace(' ', '');
}

/** From Home: creates a room, enters the call and returns the code. */
export async function createRoom(host: Phone): Promise<string> {
  await host.findButton('Create room').click();
  return enterCreatedRoom(host);
}

/** From Home: types `code` and taps Join, whatever the outcome. */
export async function submitRoomCode(phone: Phone, code: string): Promise<void> {
  await phone.findButton('Join room').click();
  await phone.page.getByRole('textbox', { name: 'Room code' }).fill(code);
  await phone.findButton('Join').click();
}

export async function joinRoom(phone: Phone, code: string): Promise<void> {
  await submitRoomCode(phone, code);
  await expectCallScreen(phone);
}

/** Leaves every phone on the Call screen of the first one's room, and returns the code. */
export async function startCall(host: Phone, ...guests: Phone[]): Promise<string> {
  const code = await createRoom(host);
  for (const guest of guests) await joinRoom(guest, code);
  return code;
}

/** The Call screen's tile of the member `name` ("You" on their own phone), optionally only with `status`. */
export function findMember(phone: Phone, name: string, status = ''): Locator {
  return phone.findButton(new RegExp(`^${name}, ${status}`));
}

/** Works on every screen that has a talk control. */
export async function holdTalk(phone: Phone): Promise<void> {
  await phone.findButton('Hold to talk').hover();
  await phone.page.mouse.down();
}

export async function releaseTalk(phone: Phone): Promise<void> {
  await phone.page.mouse.up();
}

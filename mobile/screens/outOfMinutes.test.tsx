import { act, screen } from '@testing-library/react-native';

import { createUsageStorage } from '../../dev/fakes/plans';
import { startTestCall } from '../../dev/fakes/testCall';
import { advanceApp, pressButton, renderRuntime } from '../../dev/jest/renderApp';

const REMAINING_S = 3;
const PROMPT_TITLE = 'Out of free minutes';

/** Renders Home, with the call minimised. */
async function renderCall(remainingS: number, planTier: 'free' | 'day24' = 'free') {
  const storage = await createUsageStorage(remainingS);
  const { clock, phones } = await startTestCall([{ name: 'Host' }, { name: 'Guest', storage }], planTier);
  const guest = phones[1];
  await renderRuntime(guest.runtime);
  return { guest, exhaustAllowance: () => advanceApp(clock, (remainingS + 1) * 1000) };
}

test('on Home, a prompt opens and leads to Plans', async () => {
  const { exhaustAllowance } = await renderCall(REMAINING_S);

  await exhaustAllowance();
  await pressButton('Get more minutes');

  expect(await screen.findByRole('button', { name: /^Watch an ad/ })).toBeOnTheScreen();
});

test.each(['Map', 'Camera'])('on %s, a banner leads to Plans and no sheet opens', async (screenName) => {
  const { exhaustAllowance } = await renderCall(REMAINING_S);
  await pressButton(/Return to call/);
  await pressButton(screenName);

  await exhaustAllowance();
  await pressButton(/Get more minutes/);

  expect(await screen.findByRole('button', { name: /^Watch an ad/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
});

test('leaving a covered room with no minutes left opens no prompt', async () => {
  const { guest } = await renderCall(0, 'day24');

  await act(() => guest.call.leaveCall());

  await expect(screen.findByText(PROMPT_TITLE, {}, { timeout: 200 })).rejects.toThrow();
});

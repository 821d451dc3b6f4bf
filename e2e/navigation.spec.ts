import { expect, test } from './support/fixtures';
import { createUsage } from './support/plans';
import { openTab } from './support/resorts';

test('a sheet closes when a prompt above it opens another screen', async ({ openPhone }) => {
  const phone = await openPhone('Skier', { storedValues: createUsage(1) });
  const resortPicker = phone.page.getByRole('dialog', { name: 'Choose a resort' });
  await openTab(phone, 'Resorts');
  await phone.findButton(/change resort$/).click();
  await expect(resortPicker).toBeVisible();
  await phone.page.evaluate(() => void window.yamabiko.runtime.plans.meter.startActivity());

  await phone.findButton('Get more minutes').click();

  await expect(phone.findButton(/^Watch an ad/)).toBeVisible();
  await expect(resortPicker).toBeHidden();
});

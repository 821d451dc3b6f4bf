import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { fontWeights } from '@/theme';

import { IsJapaneseContext } from './contexts';
import { Text } from './Text';

function renderInJapanese(element: ReactElement) {
  return render(<IsJapaneseContext value>{element}</IsJapaneseContext>);
}

it('shows Japanese with word joiners and labels it without them', async () => {
  await renderInJapanese(<Text>設定</Text>);

  expect(screen.getByLabelText('設定')).toHaveTextContent('設\u2060定');
});

it('keeps word joiners out of text that can be copied', async () => {
  await renderInJapanese(<Text selectable>設定</Text>);

  expect(screen.getByText('設定')).toBeOnTheScreen();
});

it('sets a Latin name in Mona Sans when the app is in Japanese', async () => {
  await renderInJapanese(<Text>Mika</Text>);

  expect(screen.getByText('Mika')).toHaveStyle({ fontFamily: fontWeights.regular.family });
});

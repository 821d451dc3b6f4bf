import { joinPhraseCharacters, splitPhrases } from './japanesePhrases';

describe('splitPhrases', () => {
  it.each([
    'ルームが|見つかりません',
    '滑りながら、|話そう',
    'QRコードを|読み取って|ください。',
    '場所で|もう一度|お試し|ください。',
    'アカウント|登録は|いりません。',
    '接続|できませんでした',
    '通話中に|「カメラ」を|タップ',
  ])('finds the phrases of %s', (expected) => {
    expect(splitPhrases(expected.replaceAll('|', '')).join('|')).toBe(expected);
  });
});

describe('joinPhraseCharacters', () => {
  it('joins the characters of a phrase and leaves a break between phrases', () => {
    expect(joinPhraseCharacters('QRで参加').replaceAll('\u2060', '+')).toBe('QR+で参+加');
  });

  it.each([
    ['Latin text', 'Grand Hirafu 09:00'],
    ['an emoji sequence', '👨‍👩‍👧⛷️'],
    ['a paragraph', '雪が降っています。'.repeat(6)],
  ])('leaves %s unchanged', (_description, text) => {
    expect(joinPhraseCharacters(text)).toBe(text);
  });
});

// Android and iOS break Japanese between any two characters, and React Native exposes neither platform's phrase-based
// wrapping. Both follow Unicode's line breaking algorithm, which never breaks at a word joiner.
const WORD_JOINER = '\u2060';

/** Longer text is a paragraph, which Japanese typesetting fills to the margin. */
const MAX_JOINED_LENGTH = 48;

const HIRAGANA = 'ぁ-ゖ';
const KATAKANA = 'ァ-ヺー';
const KANJI = '一-鿿々';
const JAPANESE = `${HIRAGANA}${KATAKANA}${KANJI}`;

const PHRASE_BOUNDARIES = [
  // After punctuation and before an opening bracket.
  '(?<=[、。！？：・／])',
  '(?=[「（])',
  // Where hiragana ends, except after a prefix or determiner (お試し, この端末) and inside a compound (読み取る).
  `(?<=[${HIRAGANA}])(?<![おご]|もう|あと|[こそ]の|[${KANJI}][きぎしちびみりえけげせめれ])(?=[${KATAKANA}${KANJI}A-Za-z0-9+])`,
  // Before an honorific prefix and around もう一度.
  `(?<=[${HIRAGANA}])(?=[おご][${KANJI}])`,
  '(?=もう一度)|(?<=もう一度)',
  // Between a particle and a word in hiragana (登録は|いりません).
  '(?<=を)',
  `(?<=[${KATAKANA}${KANJI}a-z](?:[はがもに]|[にで]は))(?![はもうりっらるれ])(?=[${HIRAGANA}]{3})`,
  // Before an auxiliary that would make the phrase longer than a line of large text.
  `(?<=[${HIRAGANA}])(?=ください|できま|なりま|ここ)`,
  `(?<=[${KATAKANA}${KANJI}]{2})(?=できま|かもしれ|しました|されま|されてい|していま)`,
  // Between the nouns of a long compound (アカウント|登録).
  `(?<=[${KATAKANA}]{4})(?=[${KANJI}]{2})`,
  `(?<=[${KANJI}]{2})(?=[${KATAKANA}]{4})`,
];
const PHRASE_BOUNDARY_PATTERN = new RegExp(PHRASE_BOUNDARIES.join('|'));

/** Matches a character that a line could break after. Emoji are left out, since a joiner would split their sequences. */
const BREAKABLE_PATTERN = new RegExp(`[${JAPANESE}](?=[${JAPANESE}A-Za-z0-9])|[A-Za-z0-9」）](?=[${JAPANESE}])`, 'g');

const JAPANESE_PATTERN = new RegExp(`[${JAPANESE}]`);

export function containsJapanese(text: string): boolean {
  return JAPANESE_PATTERN.test(text);
}

/** Splits `text` into approximate phrases (bunsetsu) by its changes of script. */
export function splitPhrases(text: string): string[] {
  return text.split(PHRASE_BOUNDARY_PATTERN);
}

/** Returns `text` with word joiners inside each Japanese phrase, so that lines break only between phrases. */
export function joinPhraseCharacters(text: string): string {
  if (text.length > MAX_JOINED_LENGTH) return text;
  return splitPhrases(text)
    .map((phrase) => phrase.replace(BREAKABLE_PATTERN, `$&${WORD_JOINER}`))
    .join('');
}

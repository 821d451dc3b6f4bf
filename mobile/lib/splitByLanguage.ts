import type { Language } from '@/services/system';

export interface TextSegment {
  text: string;
  language: Language;
}

/** Hiragana, katakana, half-width katakana and the common CJK ideographs. */
const JAPANESE_PATTERN = /[\u3040-\u30ff\uff66-\uff9f\u4e00-\u9fff]/;
const LATIN_PATTERN = /[a-z]/i;

/** Groups the lines of `text` by language, so that a bilingual text is read by two voices. */
export function splitByLanguage(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const line of text.split('\n').filter((candidate) => candidate.trim() !== '')) {
    const previous = segments.at(-1);
    const fallback = LATIN_PATTERN.test(line) ? 'en' : (previous?.language ?? 'en');
    const language = JAPANESE_PATTERN.test(line) ? 'ja' : fallback;
    if (previous?.language === language) previous.text += `\n${line}`;
    else segments.push({ text: line, language });
  }
  return segments;
}

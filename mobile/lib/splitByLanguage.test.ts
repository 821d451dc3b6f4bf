import { splitByLanguage } from './splitByLanguage';

it('gives each language of a bilingual text its own segment', () => {
  expect(splitByLanguage('HANAZONO第1リフトは待機中\n11:00\n\nLift 1 is on hold.\nNext update soon.')).toEqual([
    { text: 'HANAZONO第1リフトは待機中\n11:00', language: 'ja' },
    { text: 'Lift 1 is on hold.\nNext update soon.', language: 'en' },
  ]);
});

it('gives blank text no segment', () => {
  expect(splitByLanguage(' \n')).toEqual([]);
});

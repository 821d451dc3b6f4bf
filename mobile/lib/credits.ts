export const DATA_SOURCES = [
  { id: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'jma', url: 'https://www.jma.go.jp/jma/kishou/info/coment.html' },
  { id: 'gsi', url: 'https://www.gsi.go.jp/kikakuchousei/kikakuchousei40182.html' },
] as const;

interface SoftwareCredit {
  name: string;
  license: string;
  url: string;
}

export const SOFTWARE_CREDITS: SoftwareCredit[] = [
  { name: 'FFmpeg', license: 'LGPL-3.0', url: 'https://ffmpeg.org/legal.html' },
  { name: 'libopus', license: 'BSD-3-Clause', url: 'https://opus-codec.org/license/' },
  { name: 'Mona Sans', license: 'OFL-1.1', url: 'https://github.com/github/mona-sans' },
  { name: 'Ionicons', license: 'MIT', url: 'https://github.com/ionic-team/ionicons' },
  { name: 'React Native', license: 'MIT', url: 'https://github.com/facebook/react-native' },
  { name: 'Expo', license: 'MIT', url: 'https://github.com/expo/expo' },
];

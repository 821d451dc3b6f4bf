export const DATA_SOURCES = [
  { id: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'jma', url: 'https://www.jma.go.jp/jma/kishou/info/coment.html' },
  { id: 'gsi', url: 'https://www.gsi.go.jp/kikakuchousei/kikakuchousei40182.html' },
] as const;

/** Components that are not npm packages, or whose licence asks for a notice of its own. */
export const BUNDLED_COMPONENTS = [
  { id: 'ffmpeg', name: 'FFmpeg', url: 'https://ffmpeg.org/legal.html' },
  { id: 'libopus', name: 'libopus', url: 'https://opus-codec.org/license/' },
  { id: 'monaSans', name: 'Mona Sans', url: 'https://github.com/github/mona-sans' },
  { id: 'ionicons', name: 'Ionicons', url: 'https://github.com/ionic-team/ionicons' },
] as const;

/** The direct dependencies in package.json, by licence. */
export const LIBRARIES_BY_LICENSE = {
  MIT: [
    'React',
    'React Native',
    'Expo',
    'React Navigation',
    'Reanimated and Worklets',
    'Gesture Handler',
    'Screens',
    'Safe Area Context',
    'React Native SVG',
    'React Native Audio API',
    'React Native Maps',
    'Nitro Modules',
    'React Native Video Trim',
    'React Native QRCode SVG',
    'React Native Vector Icons',
    'Gorhom Bottom Sheet',
    'Async Storage',
    'NetInfo',
    'expo-key-event',
    'expo-nearby-connections',
    'TanStack Query',
    'Zustand',
    'i18next',
    'openapi-fetch',
    'date-fns',
    'noble and scure cryptography',
    'fft.js',
    'react-error-boundary',
    'unicode-segmenter',
  ],
  'Apache-2.0': ['React Native BLE Manager', 'React Native Notify Kit', 'Google Maps Polyline Codec'],
  ISC: ['D3', 'React Native InCall Manager', 'intl-pluralrules'],
  'BSD-2-Clause': ['Simplify.js'],
};

export function buildLicenseUrl(spdxId: string): string {
  return `https://spdx.org/licenses/${spdxId}.html`;
}

export const DATA_SOURCES = [
  { id: 'openStreetMap', icon: 'map-outline', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'jma', icon: 'snow-outline', url: 'https://www.jma.go.jp/jma/kishou/info/coment.html' },
  { id: 'gsi', icon: 'layers-outline', url: 'https://www.gsi.go.jp/kikakuchousei/kikakuchousei40182.html' },
] as const;

const GOOGLE_MAPS = {
  id: 'googleMaps',
  icon: 'location-outline',
  url: 'https://maps.google.com/help/terms_maps/',
} as const;
const GOOGLE_PLAY_SERVICES = {
  id: 'googlePlayServices',
  icon: 'apps-outline',
  url: 'https://policies.google.com/terms',
} as const;

/** The closed-source SDKs that each platform links. They have terms of service instead of a licence text. */
export const PROPRIETARY_SDKS = { ios: [GOOGLE_MAPS], android: [GOOGLE_MAPS, GOOGLE_PLAY_SERVICES] };

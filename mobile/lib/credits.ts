export const DATA_SOURCES = [
  { id: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'jma', url: 'https://www.jma.go.jp/jma/kishou/info/coment.html' },
  { id: 'gsi', url: 'https://www.gsi.go.jp/kikakuchousei/kikakuchousei40182.html' },
] as const;

/** Closed-source SDKs, which have terms of service instead of a licence text. */
export const PROPRIETARY_SDKS = [
  { id: 'googleMaps', url: 'https://maps.google.com/help/terms_maps/' },
  { id: 'googlePlayServices', url: 'https://policies.google.com/terms' },
] as const;

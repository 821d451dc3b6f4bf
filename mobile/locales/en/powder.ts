export const powder = {
  title: 'Powder Map',
  resorts: { 'niseko-united': 'Niseko', rusutsu: 'Rusutsu', kiroro: 'Kiroro' },
  resortPicker: 'Resort',
  trial: 'Trial',
  unit: 'cm',
  depth: '{{snowCm}} cm',
  windowPicker: 'Time period',
  window: '{{hours}} h',
  legend: 'Colours show 0 to 5, 5 to 15, 15 to 30, and 30 or more centimetres',
  disclaimer: 'An estimate of snow that has already fallen. Not a forecast or an avalanche rating.',
  disclaimerWithTime: '{{disclaimer}} Updated {{time}}.',
  loading: 'Loading snowfall…',
  missing: {
    title_one: '{{count}} hour of readings is missing',
    title_other: '{{count}} hours of readings are missing',
    message: 'There may be more snow',
  },
  credits: 'JMA · GSI',
  map: 'Snow at {{resort}} in the last {{hours}} hours',
  spot: { deepest: 'Deepest', tapped: 'Here', outside: 'No estimate here' },
  saved: { offline: 'No connection', failed: 'Couldn’t update', message: 'Showing the map from {{time}}' },
  stale: { title: 'Readings are late', message: 'Snow since {{time}} isn’t counted' },
  noEstimate: {
    title: 'No estimate',
    message: 'Nearby snow gauges sent too few readings in the last {{hours}} hours. They only run in winter.',
  },
  failedTitle: 'The map didn’t load',
  offlineMessage: 'Open this map once with signal and it stays on your phone.',
  card: {
    deepest: '{{resort}}, deepest in 24 h',
    deepestUntil: '{{resort}}, 24 h to {{time}}',
    noEstimate: 'Too few readings near {{resort}}',
    offline: 'Loads when you have signal',
    failed: 'Couldn’t load. Tap to try again',
    tagline: 'Where the snow fell',
  },
  about: {
    title: 'About this map',
    method: {
      title: 'How it’s made',
      message:
        'We take hourly snowfall from gauges in the valleys, add more for height, check it against the resort’s own report, and shift it to the slopes sheltered from the wind.',
    },
    tap: { title: 'Read any spot', message: 'Tap the map to see the estimate there.' },
    safety: {
      title: 'It can be wrong',
      message:
        'It hasn’t been checked against measurements on the mountain. Deep, wind-blown snow can slide. Follow the local avalanche bulletin, gates and ropes.',
    },
    trial: { title: 'Trial resorts', message: 'Rusutsu and Kiroro are trials. Take their maps as a rough guide.' },
    sources: {
      title: 'Sources',
      message:
        'Snow and wind: Japan Meteorological Agency website. Elevation: Geospatial Information Authority of Japan. Both are processed by Yamabiko; this map is not theirs. Lifts and runs: ©\u00a0OpenStreetMap contributors.',
    },
  },
};

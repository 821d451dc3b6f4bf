export const settings = {
  title: 'Settings',
  sections: { location: 'Location', calls: 'Calls', more: 'More' },
  profile: {
    addName: 'Add your name',
    subtitle: 'Your name in calls',
    appliesToNextCall: 'Friends see the new name from your next call.',
    discardTitle: 'Discard the new name?',
    discardMessage: 'You haven’t saved it yet.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  language: { title: 'Language', system: 'Same as phone', en: 'English', ja: '日本語' },
  privacy: {
    title: 'Privacy and data',
    headline: 'No account, and little to keep',
    introduction:
      'Our server knows this phone only by a random number. Choosing your nearest resort happens on the phone, and Powder Map needs no location.',
    seenBy: 'Seen by',
    deleted: 'Deleted',
    data: {
      voice: {
        title: 'Voice',
        note: 'Passes through our server, or straight between phones in Direct Mode. A friend’s video can include it; a sound plays when they record.',
        seenBy: 'People in your room, live',
        deleted: 'Never stored by us',
      },
      name: {
        title: 'Name',
        note: 'Sent to each room you join.',
        seenBy: 'People in your room',
        deleted: 'When you leave, or 12 hours after the room empties',
      },
      position: {
        title: 'Latest position',
        note: 'Shared during a call, if you allow location.',
        seenBy: 'People in your room',
        deleted: 'When you leave, or 12 hours after the room empties',
      },
      route: {
        title: 'Route',
        note: 'The line you leave on the map during a call.',
        seenBy: 'Only you',
        deleted: 'After 7 days, or with “Delete my data”',
      },
      waitPing: {
        title: 'Location for lift waits',
        note: 'Off until you turn it on, and sent only inside a resort. It carries a number that changes daily, not your identity, but one day’s points still form a track.',
        seenBy: 'Nobody; only wait times are shown',
        deleted: 'After 2 hours',
      },
      video: {
        title: 'Videos',
        note: 'Saved on your phone and never uploaded. A video has your microphone even while you’re muted.',
        seenBy: 'You, and whoever you share them with',
        deleted: 'When you delete them',
      },
      directKey: {
        title: 'Direct Mode key',
        note: 'A public key, the same in every room, by which paired phones recognise each other. It is sent even while Direct Mode is off.',
        seenBy: 'The phones of people in your room',
        deleted: 'With your name; a paired phone keeps it until it forgets you',
      },
      photo: {
        title: 'Face photo',
        note: 'Only in a guide’s room, after you agree for that company.',
        seenBy: 'That room’s guide',
        deleted: 'When you leave or withdraw it; 24 hours at most',
      },
      purchase: {
        title: 'Plan',
        note: 'The app store handles payment. We keep the purchase’s number and end date.',
        seenBy: 'People in a room you host see which plan it has',
        deleted: '30 days after the plan ends',
      },
    },
  },
  about: {
    title: 'About',
    meaning: 'Japanese for a mountain echo',
    version: 'Version {{version}}',
    dataSources: 'Data sources',
    disclaimer:
      'Yamabiko is not an official resort app. Resort information comes from public sources and may be late or wrong. Follow signs and ski patrol.',
    sources: {
      openStreetMap: { name: '© OpenStreetMap contributors', use: 'Runs and lifts, under the Open Database License' },
      jma: {
        name: 'Japan Meteorological Agency (JMA)',
        use: 'AMeDAS observations, processed by Yamabiko. Not a JMA forecast',
      },
      gsi: { name: 'Geospatial Information Authority of Japan (GSI)', use: 'Elevation tiles, processed by Yamabiko' },
    },
    software: 'Software',
    licenses: { name: 'Open-source licences', use: 'Includes FFmpeg, under the GNU LGPL' },
    sdks: {
      googleMaps: { name: 'Google Maps', use: 'The map in calls, under Google’s terms' },
      googlePlayServices: {
        name: 'Google Play services',
        use: 'Nearby Connections, location and QR scanning, under Google’s terms',
      },
    },
  },
  licenses: {
    title: 'Licences',
    introduction: 'Thank you to everyone who made this software.',
    groups: { components: 'Libraries and fonts', packages: 'Packages' },
    textTitle: 'Licence',
    source: 'Source code',
  },
};

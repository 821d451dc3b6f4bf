export const location = {
  map: { attribution: '© OpenStreetMap contributors', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  notification: {
    call: { title: 'Sharing your location', body: 'People in your call can see where you are.' },
    resort: { title: 'Location is on for lift waits', body: 'Sent only inside a resort, and not linked to you.' },
  },
};

export const map = {
  keys: 'Map view. The arrow keys move it.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  recentre: 'Recenter the map',
  you: 'Your location',
  origin: 'Start',
  destination: 'Destination',
  pickup: 'Pickup',
  dropoff: 'Drop-off',
  van: '{{colour}} van',
  plate: '{{van}}, plate {{plate}}',
  lastSeen: 'last seen {{ago}}',
};

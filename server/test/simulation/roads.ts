const EARTH_METRES = 6_371_008.8;
const radians = (degrees) => (degrees * Math.PI) / 180;

/** Worked out apart from the product's geometry, so that a fault there cannot hide itself. */
export function metresApart(a, b) {
  const north = radians(b.lat - a.lat);
  const east = radians(b.lon - a.lon) * Math.cos(radians((a.lat + b.lat) / 2));
  return EARTH_METRES * Math.hypot(north, east);
}

export function driveMs({ speedKmh, detourFactor }, a, b) {
  return (metresApart(a, b) * detourFactor * 3600) / speedKmh;
}

export function offset({ lat, lon }, north, east) {
  const degree = radians(EARTH_METRES);
  return { lat: lat + north / degree, lon: lon + east / (degree * Math.cos(radians(lat))) };
}

export function partWay(a, b, share) {
  return { lat: a.lat + (b.lat - a.lat) * share, lon: a.lon + (b.lon - a.lon) * share };
}

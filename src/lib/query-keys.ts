/** Here, and not beside their hooks, because the socket and the offline cache write to them too. */
export const zoneKey = ['service', 'zone'] as const;
export const stopsKey = ['service', 'stops'] as const;
export const riderKey = ['rider'] as const;
export const placesKey = ['places'] as const;
export const noticesKey = ['notices'] as const;

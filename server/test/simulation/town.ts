import { corner, testService, van } from '../support/test-service';
import { offset } from './roads';

/** A square town with stops scattered over it, of every kind of access. Half the vans have a ramp. */
export function generatedTown(random, { vans = 10, stops = 500, sideMetres = 6000 } = {}) {
  const at = (north, east) => offset(corner(0, 0), north * sideMetres, east * sideMetres);
  const ring = [at(0, 0), at(0, 1), at(1, 1), at(1, 0), at(0, 0)];
  return testService({
    zone: { polygon: { type: 'Polygon', coordinates: [ring.map(({ lat, lon }) => [lon, lat])] } },
    stops: Array.from({ length: stops }, (_, index) => {
      const access = random.pick(['yes', 'yes', 'yes', 'unknown', 'no']);
      return {
        id: `stop-${index}`,
        kind: 'virtual',
        name: `Stop ${index}`,
        ...at(random.between(0, 1), random.between(0, 1)),
        accessible: access === 'yes',
        access,
        aliases: [],
        twin: null,
      };
    }),
    vehicles: Array.from({ length: vans }, (_, index) => van(index + 1)),
  });
}

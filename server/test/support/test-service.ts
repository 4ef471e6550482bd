const SOUTH = 41.0;
const WEST = -90.0;
const LAT_STEP = 0.0036;
const LON_STEP = 0.0048;
const SIZE = 11;

/** A corner of the test town, a grid of stops 400 m apart. Rows and columns run from 0 to 10. */
export function corner(row, column) {
  return { lat: SOUTH + row * LAT_STEP, lon: WEST + column * LON_STEP };
}

export function van(number, overrides = {}) {
  return {
    id: `van-${number}`,
    plate: `TEST${number}`,
    colour: 'white',
    capacity: 6,
    wheelchairSpaces: number % 2,
    ...overrides,
  };
}

/** Open all day in Chicago's time, with a $1.00 fare and four vans. Odd vans have a ramp. */
export function testService({ zone = {}, ...overrides } = {}) {
  const edge = [corner(-1, -1), corner(-1, SIZE), corner(SIZE, SIZE), corner(SIZE, -1)];
  return {
    zone: {
      id: 'test-town',
      name: 'Test town',
      polygon: {
        type: 'Polygon',
        coordinates: [[...edge, edge[0]].map(({ lat, lon }) => [lon, lat])],
      },
      timezone: 'America/Chicago',
      serviceHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
        weekday,
        open: '00:00',
        close: '00:00',
      })),
      datedHours: [],
      closedDates: [],
      flatFareCents: 100,
      paratransitFareCents: null,
      currency: 'USD',
      maxAdvanceDays: 7,
      minAdvanceMinutes: 60,
      chargeLateCancellation: false,
      doorSidePickup: true,
      maxWalkMetres: 800,
      pickupWindowMinutes: 10,
      supportPhone: '+12025550100',
      isSample: true,
      ...zone,
    },
    stops: Array.from({ length: SIZE * SIZE }, (_, index) => {
      const [row, column] = [Math.floor(index / SIZE), index % SIZE];
      return {
        id: `stop-${row}-${column}`,
        kind: 'virtual',
        name: `Street ${row} & Avenue ${column}`,
        ...corner(row, column),
        accessible: true,
        access: 'yes',
        aliases: [],
        twin: null,
      };
    }),
    streets: { attribution: null, lines: [] },
    vehicles: [1, 2, 3, 4].map((number) => van(number)),
    travel: { speedKmh: 32, detourFactor: 1.3 },
    warnings: [],
    ...overrides,
  };
}

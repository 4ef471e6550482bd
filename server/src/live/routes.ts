import { hasRamp, vehicleShape } from '@rideshare/rules';
import { z } from 'zod';

import type { Routes } from '../http/types';
import { toVehiclePosition } from './positions';

export const vehicleRoutes: Routes = (app, { live, service }) => {
  app.get(
    '/vehicles',
    {
      schema: {
        summary: 'Every vehicle that has reported a position',
        response: { 200: z.array(vehicleShape) },
      },
    },
    async () =>
      service.vehicles.flatMap((vehicle) => {
        const position = live.positions.get(vehicle.id);
        if (!position) return [];
        return {
          ...vehicle,
          ...toVehiclePosition(vehicle.id, position),
          wheelchairAccessible: hasRamp(vehicle),
        };
      }),
  );
};

import { shiftTotalsSchema } from '@pumpside/domain/counter/report';
import { shiftTotals } from '@pumpside/domain/counter/shiftTotals';
import { uuidSchema } from '@pumpside/domain/fields';
import { z } from 'zod';
import { staffOf } from '../http/access';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { readShiftRecords } from './readShiftRecords';

export const shiftRoutes: Routes = async (app, { db }) => {
  app.get(
    '/shifts/:id/totals',
    {
      config: { access: 'supervisor' },
      schema: { summary: "The server's own sums for a shift", params: z.object({ id: uuidSchema }), response: { 200: shiftTotalsSchema } },
    },
    async request => {
      const records = await readShiftRecords(db, staffOf(request).stationId, request.params.id);
      if (!records) throw notFound();
      return shiftTotals(records);
    }
  );
};

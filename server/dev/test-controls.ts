import type { INestApplication } from '@nestjs/common';
import { json, Router } from 'express';
import { z } from 'zod';
import { Database } from '../src/database/database.js';
import { planIdSchema } from '../src/plans/subscription-plan.js';
import type { FakeMailer } from './fake-mailer.js';

const linkChangesSchema = z.object({
  viewCount: z.int().optional(),
  expiresAt: z.iso.datetime().optional(),
});
const userChangesSchema = z.object({ planId: planIdSchema });

/** Routes with which a test in another process arranges a temporary server's state. */
export function createTestControls(app: INestApplication, mailer: FakeMailer): Router {
  const database = app.get(Database);
  const router = Router().use(json());

  router.patch('/links/:id', async (request, response) => {
    const { viewCount, expiresAt } = linkChangesSchema.parse(request.body);
    await database.queryOne(
      `UPDATE links SET view_count = coalesce($2, view_count), expires_at = coalesce($3, expires_at)
       WHERE id = $1 RETURNING id`,
      [request.params.id, viewCount, expiresAt],
    );
    response.sendStatus(204);
  });

  router.patch('/users/:id', async (request, response) => {
    const { planId } = userChangesSchema.parse(request.body);
    await database.queryOne('UPDATE users SET plan_id = $2 WHERE id = $1 RETURNING id', [
      request.params.id,
      planId,
    ]);
    response.sendStatus(204);
  });

  router.get('/reset-codes/:email', (request, response) => {
    response.json({ code: mailer.findLatestResetCode(request.params.email) ?? null });
  });

  return router;
}

import { z } from 'zod';
import { SHARE_FILE_NAMES } from '../share-files/share-file-name.js';

const endReasonSchema = z.enum(['paused', 'expired', 'limit_reached', 'revoked']);

export const openLinkRequestSchema = z
  .object({
    visitorId: z.guid().describe('Random, one per app launch. It counts once per 30 minutes.'),
  })
  .meta({ id: 'OpenLinkRequest' });

export const openedLinkSchema = z
  .discriminatedUnion('state', [
    z
      .object({
        state: z.literal('ready'),
        name: z.string(),
        widthCm: z.number(),
        heightCm: z.number(),
        depthCm: z.number(),
        buyUrl: z.string().nullable(),
        glbUrl: z.string(),
        usdzUrl: z.string(),
        posterUrl: z.string(),
      })
      .describe('The sizes and files include the scale. File URLs last 30 minutes.'),
    z.object({ state: z.literal('preparing') }),
    z.object({ state: z.literal('failed') }),
    z.object({ state: z.literal('ended'), reason: endReasonSchema }),
  ])
  .meta({ id: 'OpenedLink' });

export const shareFileParametersSchema = z.object({
  slug: z.string(),
  token: z.string(),
  fileName: z.enum(SHARE_FILE_NAMES),
});

export type ShareFileParameters = z.infer<typeof shareFileParametersSchema>;
export type EndReason = z.infer<typeof endReasonSchema>;
export type OpenLinkRequest = z.infer<typeof openLinkRequestSchema>;
export type OpenedLink = z.infer<typeof openedLinkSchema>;

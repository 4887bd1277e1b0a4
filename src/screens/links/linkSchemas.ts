import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseBuyUrl, parseViewLimit } from '@/domain/link/linkInput';
import { MAX_VIEW_LIMIT } from '@/domain/link/linkRules';

/** The plan's own maximum is left to the server, whose refusal opens the upgrade sheet. */
export function createViewLimitSchema(t: TFunction, min: number) {
  const rangeMessage = t('links.viewLimit.outOfRange', { min, max: MAX_VIEW_LIMIT });
  return z
    .string()
    .transform(parseViewLimit)
    .pipe(
      z
        .number(t('links.viewLimit.unreadable'))
        .min(min, rangeMessage)
        .max(MAX_VIEW_LIMIT, rangeMessage),
    );
}

export function createBuyUrlSchema(t: TFunction) {
  return z.string().transform((text, context) => {
    const result = parseBuyUrl(text);
    if (result.isValid) return result.url;
    context.addIssue(t(`links.buyUrl.${result.reason}`));
    return null;
  });
}

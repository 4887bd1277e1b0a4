import { account } from './en/account';
import { ar } from './en/ar';
import { auth } from './en/auth';
import { common } from './en/common';
import { explore } from './en/explore';
import { fit } from './en/fit';
import { links } from './en/links';
import { models } from './en/models';
import { roomPlans } from './en/roomPlans';
import { scan } from './en/scan';
import { view } from './en/view';

/** The text for each `CodedError` code. The area that introduces a code words it. */
const errors = {
  ...common.errors,
  ...account.errors,
  ...ar.errors,
  ...auth.errors,
  ...explore.errors,
  ...fit.errors,
  ...links.errors,
  ...models.errors,
  ...roomPlans.errors,
  ...scan.errors,
  ...view.errors,
};

export const english = {
  account,
  ar,
  auth,
  common,
  errors,
  explore,
  fit,
  links,
  models,
  roomPlans,
  scan,
  view,
};

export function isTranslatedErrorCode(code: unknown): code is keyof typeof errors {
  return typeof code === 'string' && Object.hasOwn(errors, code);
}

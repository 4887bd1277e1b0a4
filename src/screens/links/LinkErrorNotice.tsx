import { ErrorNotice } from '@/components/ErrorNotice';
import { hasErrorCode } from '@/domain/errors';

/** Explains a failed link action, unless the upgrade sheet does or the user cancelled it. */
export function LinkErrorNotice({ error }: { error: unknown }) {
  if (hasErrorCode(error, 'plan_limit') || hasErrorCode(error, 'cancelled')) return null;
  return <ErrorNotice error={error} />;
}

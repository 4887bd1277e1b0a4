import { useErrorMessage } from '@/hooks/useErrorMessage';

import { Notice } from './Notice';

/** Explains a failed action beside its button. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  if (error === null) return null;
  return <Notice tone="danger" message={getErrorMessage(error)} />;
}

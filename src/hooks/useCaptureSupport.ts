import { useQuery } from '@tanstack/react-query';

import { useServices } from './useAppContext';

/** Returns whether this phone supports `capability`, or undefined until it has answered. */
export function useCaptureSupport(
  capability: 'ar' | 'objectCapture' | 'roomCapture',
): boolean | undefined {
  const service = useServices()[capability];
  const { data, isError } = useQuery({
    queryKey: ['captureSupport', capability],
    queryFn: () => service.isSupported(),
  });
  return isError ? false : data;
}

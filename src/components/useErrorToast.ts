import { getErrorMessage } from '@api/ApiError';

import { useToast } from './ui';

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();

  return error => showToast({ tone: 'error', message: getErrorMessage(error) });
}

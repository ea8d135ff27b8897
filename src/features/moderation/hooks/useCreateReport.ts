import { useMutation } from '@tanstack/react-query';

import { createReport } from '@api/endpoints/moderation';

export function useCreateReport() {
  return useMutation({ mutationFn: createReport });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDependencies } from '../../../platform/dependencies';
import type { ApiError } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';
import { createExportUrl } from '../service/reportService';

/** Hands the signed URL to the browser, which saves the file where the member can find it. */
export function useExport(): UseMutationResult<void, ApiError, Schemas['ExportFormat']> {
  const api = useApi();
  const { links } = useDependencies();
  return useMutation({
    mutationFn: async format => links.openUrl(await createExportUrl(api, format)),
  });
}

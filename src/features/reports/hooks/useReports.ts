import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';
import { invalidateRoots } from '../../../services/query/queryRoots';
import { createReport, fetchReports, revokeReport, type Report } from '../service/reportService';

const REPORTS_KEY = ['report', 'list'];

/** Persisted, so that a link can be shown in a clinic without reception. */
export function useReports(): UseQueryResult<Report[], ApiError> {
  const api = useApi();
  return useQuery({ queryKey: REPORTS_KEY, queryFn: ({ signal }) => fetchReports(api, signal) });
}

export function useCreateReport(): UseMutationResult<Report, ApiError, Schemas['MonthCount']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: months => createReport(api, months),
    onSuccess: report => {
      queryClient.setQueryData<Report[]>(REPORTS_KEY, (reports = []) => [
        report,
        ...reports.filter(({ id }) => id !== report.id),
      ]);
    },
    // A request that timed out may still have created a link, which the member must be able to see.
    onSettled: () => {
      invalidateRoots(queryClient, ['report']);
    },
  });
}

export function useRevokeReport(reportId: string): UseMutationResult<void, ApiError, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => revokeReport(api, reportId),
    onSuccess: () => {
      queryClient.setQueryData<Report[]>(REPORTS_KEY, reports =>
        reports?.filter(({ id }) => id !== reportId),
      );
      invalidateRoots(queryClient, ['report']);
    },
  });
}

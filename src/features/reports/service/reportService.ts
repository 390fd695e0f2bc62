import { ignoreNotFound } from '../../../services/api/ApiError';
import type { ApiClient } from '../../../services/api/client';
import type { Schemas } from '../../../services/api/types';

export type Report = Schemas['Report'];

export const EXPIRY_CHECK_INTERVAL_MS = 60_000;

export async function fetchReports(api: ApiClient, signal: AbortSignal): Promise<Report[]> {
  return (await api.get('/reports', { signal })).items;
}

export function createReport(api: ApiClient, months: Schemas['MonthCount']): Promise<Report> {
  return api.post('/reports', { body: { months } });
}

export function revokeReport(api: ApiClient, id: string): Promise<void> {
  return ignoreNotFound(api.delete('/reports/{id}', { path: { id } }));
}

export function hasExpired(report: Report, now: Date): boolean {
  return new Date(report.expiresAt) <= now;
}

export async function createExportUrl(
  api: ApiClient,
  format: Schemas['ExportFormat'],
): Promise<string> {
  return (await api.post('/exports', { body: { format } })).url;
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import { useDependencies } from '../../../platform/dependencies';
import { getErrorCode, type ApiError } from '../../../services/api/ApiError';
import { useApi } from '../../../services/api/useApi';
import { fetchSession } from '../service/resultsService';

/** Requests the session again before it opens a file, because a signed URL expires in minutes. */
export function useOpenFile(sessionId: string): UseMutationResult<void, ApiError, string> {
  const { t } = useTranslation('results');
  const api = useApi();
  const { links } = useDependencies();
  return useMutation({
    mutationFn: async fileId => {
      const { files } = await fetchSession(api, sessionId);
      const file = files.find(({ id }) => id === fileId);
      if (!file) {
        throw new Error(`measurement session ${sessionId} has no file ${fileId}`);
      }
      await links.openUrl(file.url);
    },
    onError: error =>
      showToast({ tone: 'danger', message: t('files.openFailed'), caption: getErrorCode(error) }),
  });
}

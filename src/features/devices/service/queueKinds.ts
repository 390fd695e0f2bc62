import { showToast } from '../../../components';
import { i18n } from '../../../i18n';
import type { Account } from '../../../services/account/account';
import { hasErrorCode } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { invalidateRoots } from '../../../services/query/queryRoots';
import { defineQueueKind } from '../../../services/queue/queueKind';

/** Below the server's limit, so that a batch uploads within the request timeout on a slow network. */
const BATCH_SAMPLE_COUNT = 1_000;

export const sampleBatchKind = defineQueueKind({
  name: 'sampleBatch',
  send: (api, body: Schemas['DeviceSampleBatch']) => api.post('/device-samples', { body }),
  onSent({ queryClient, payload, response }) {
    const isHeartRateOnly = payload.samples.every(sample => sample.type === 'heartRate');
    invalidateRoots(
      queryClient,
      isHeartRateOnly ? ['home', 'activity'] : ['home', 'activity', 'missions', 'score'],
    );
    if (response.rejected.length > 0) {
      showToast({
        message: i18n.t('devices:samplesRejected', { count: response.rejected.length }),
      });
    }
  },
});

export const scaleReadingKind = defineQueueKind({
  name: 'scaleReading',
  async send(api, body: Schemas['NewMeasurementSession']) {
    try {
      return await api.post('/measurement-sessions', { body });
    } catch (error) {
      const items = body.items.filter(item => item.type === 'weight');
      if (!hasErrorCode(error, 'value_out_of_range') || items.length === body.items.length) {
        throw error;
      }
      // Poor foot contact gives an impossible composition, while the weight is still right.
      return api.post('/measurement-sessions', { body: { ...body, items } });
    }
  },
  onSent({ queryClient }) {
    invalidateRoots(queryClient, ['measurementSessions', 'trends', 'home', 'score']);
  },
});

export interface Sample {
  type: Schemas['SampleType'];
  startMs: number;
  endMs: number;
  value: number;
}

export function enqueueSamples(
  { queue }: Account,
  samples: Sample[],
  source: Pick<Schemas['DeviceSample'], 'origin' | 'deviceId'>,
): void {
  for (let offset = 0; offset < samples.length; offset += BATCH_SAMPLE_COUNT) {
    queue.enqueue(sampleBatchKind, {
      samples: samples
        .slice(offset, offset + BATCH_SAMPLE_COUNT)
        .map(({ type, startMs, endMs, value }) => ({
          type,
          start: new Date(startMs).toISOString(),
          end: new Date(endMs).toISOString(),
          value,
          ...source,
        })),
    });
  }
}

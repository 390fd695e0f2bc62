import { showToast } from '../../../components';
import { i18n } from '../../../i18n';
import type { Schemas } from '../../../services/api/types';
import type { WeighIn } from '../drivers/WeighInAssembler';
import { createStoredValue, type StoredValue } from '../store/storedValue';
import { scaleReadingKind } from './queueKinds';
import type { SyncContext } from './syncContext';
import {
  deriveWeighInId,
  isUnexpectedWeight,
  resolveMeasuredAt,
  type ReceivedWeighIn,
} from './weighInRules';

const REMEMBERED_WEIGH_IN_COUNT = 100;

interface PendingWeighIn extends WeighIn {
  id: string;
  measuredAt: string;
}

function listItems({ weightKg, bodyFatPct, muscleKg }: WeighIn): Schemas['MeasurementInput'][] {
  const items = [
    { type: 'weight', value: weightKg, unit: 'kg' },
    { type: 'bodyFatPct', value: bodyFatPct, unit: '%' },
    { type: 'muscleKg', value: muscleKg, unit: 'kg' },
  ] as const;
  return items.flatMap(({ value, ...item }) => (value === null ? [] : [{ ...item, value }]));
}

/** Turns weigh-ins into measurement sessions, and holds back those that may be another person's. */
export class WeighInRecorder {
  private readonly received: StoredValue<ReceivedWeighIn[]>;
  private readonly pending: StoredValue<PendingWeighIn[]>;
  private readonly lastWeightKg: StoredValue<number | null>;
  private activeReview: Promise<void> | null = null;

  constructor(private readonly context: SyncContext) {
    const { store } = context.account;
    this.received = createStoredValue<ReceivedWeighIn[]>(store, 'receivedWeighIns', []);
    this.pending = createStoredValue<PendingWeighIn[]>(store, 'pendingWeighIns', []);
    this.lastWeightKg = createStoredValue<number | null>(store, 'lastWeightKg', null);
  }

  /** Persists the weigh-in before it returns: a scale sends a stored reading only once. */
  receive(weighIn: WeighIn, origin: 'live' | 'stored'): Promise<void> {
    const received = this.received.get();
    const id = deriveWeighInId(this.context.account.userId, weighIn, received);
    if (!received.some(other => other.id === id)) {
      const { weightKg, receivedAtMs } = weighIn;
      this.pending.set([
        ...this.pending.get(),
        { ...weighIn, id, measuredAt: resolveMeasuredAt(weighIn, origin) },
      ]);
      this.received.set(
        [...received, { id, weightKg, receivedAtMs }].slice(-REMEMBERED_WEIGH_IN_COUNT),
      );
    }
    return this.reviewPending();
  }

  /** Saves the pending weigh-ins near the member's last weight, and asks about the others. */
  async reviewPending(): Promise<void> {
    if (this.pending.get().length === 0) {
      return;
    }
    this.activeReview ??= this.refreshLastWeight().then(() => {
      this.activeReview = null;
      this.saveExpectedWeighIns();
    });
    await this.activeReview;
  }

  /** Keeps the stored weight when the server cannot be reached. */
  async refreshLastWeight(): Promise<void> {
    const { api, queue } = this.context.account;
    await queue.flush();
    const trend = await api
      .get('/trends/{type}', { path: { type: 'weight' }, query: { months: 12 } })
      .catch(() => null);
    if (trend) {
      this.lastWeightKg.set(trend.points[trend.points.length - 1]?.value ?? null);
    }
  }

  answerConfirmation(id: string, isMember: boolean): void {
    const weighIn = this.pending.get().find(candidate => candidate.id === id);
    if (weighIn && isMember) {
      this.saveWeighIn(weighIn);
    }
    this.removePending(id);
    this.saveExpectedWeighIns();
  }

  postponeConfirmation(): void {
    this.context.deviceStore.setState({ unconfirmedWeighIn: null });
  }

  private saveExpectedWeighIns(): void {
    for (const weighIn of this.pending.get()) {
      const lastWeightKg = this.lastWeightKg.get();
      if (lastWeightKg === null || !isUnexpectedWeight(weighIn.weightKg, lastWeightKg)) {
        this.saveWeighIn(weighIn);
        this.removePending(weighIn.id);
      }
    }
    const [next] = this.pending.get();
    const lastWeightKg = this.lastWeightKg.get();
    this.context.deviceStore.setState({
      unconfirmedWeighIn: next && lastWeightKg !== null ? { ...next, lastWeightKg } : null,
    });
  }

  private saveWeighIn(weighIn: PendingWeighIn): void {
    const { id, measuredAt, weightKg } = weighIn;
    this.context.account.queue.enqueue(scaleReadingKind, {
      id,
      source: 'scale',
      measuredAt,
      items: listItems(weighIn),
    });
    this.lastWeightKg.set(weightKg);
    showToast({
      tone: 'success',
      message: i18n.t('devices:weighIn.received', { weight: weightKg.toFixed(1) }),
    });
  }

  private removePending(id: string): void {
    this.pending.set(this.pending.get().filter(weighIn => weighIn.id !== id));
  }
}

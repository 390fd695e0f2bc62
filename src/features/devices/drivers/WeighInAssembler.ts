import type { CompositionFrame, ScaleValues, WeightFrame } from '../protocol/scaleFrames';

/** The frames of one weigh-in follow each other well within this interval. */
const FRAME_GAP_TIMEOUT_MS = 1_500;
/** The two characteristics may round the same weight differently. */
const WEIGHT_TOLERANCE_KG = 0.1;

export interface WeighIn {
  /** The scale's wall clock, or null when it sent no usable one. */
  scaleTime: string | null;
  receivedAtMs: number;
  weightKg: number;
  bodyFatPct: number | null;
  muscleKg: number | null;
}

interface PartialWeighIn {
  receivedAtMs: number;
  weightFrame: WeightFrame | null;
  compositionFrames: CompositionFrame[];
}

function listFrames({ weightFrame, compositionFrames }: PartialWeighIn): ScaleValues[] {
  return weightFrame ? [weightFrame, ...compositionFrames] : compositionFrames;
}

function findValue<Frame, Key extends keyof Frame>(frames: Frame[], key: Key): Frame[Key] | null {
  return frames.find(frame => frame[key] !== null)?.[key] ?? null;
}

function isConflicting(first: ScaleValues, second: ScaleValues): boolean {
  const hasOtherTime =
    first.scaleTime !== null && second.scaleTime !== null && first.scaleTime !== second.scaleTime;
  const hasOtherWeight =
    first.weightKg !== null &&
    second.weightKg !== null &&
    Math.abs(first.weightKg - second.weightKg) > WEIGHT_TOLERANCE_KG;
  return hasOtherTime || hasOtherWeight;
}

function hasRoomForComposition(
  { compositionFrames }: PartialWeighIn,
  frame: CompositionFrame,
): boolean {
  const isSecondHalf =
    compositionFrames.length === 1 &&
    frame.isSplit &&
    compositionFrames.every(({ isSplit }) => isSplit);
  return compositionFrames.length === 0 || isSecondHalf;
}

/** Merges the weight and composition frames of a standard scale, in either order, into weigh-ins. */
export class WeighInAssembler {
  private partial: PartialWeighIn | null = null;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  /** `onWeighIn` also receives the user index that any of the merged frames named. */
  constructor(private readonly onWeighIn: (weighIn: WeighIn, userIndex: number | null) => void) {}

  addWeightFrame(frame: WeightFrame): void {
    this.openPartial(frame, partial => partial.weightFrame === null).weightFrame = frame;
  }

  addCompositionFrame(frame: CompositionFrame): void {
    this.openPartial(frame, partial =>
      hasRoomForComposition(partial, frame),
    ).compositionFrames.push(frame);
  }

  /** Emits the frames received so far. Frames without any weight are discarded. */
  flush(): void {
    const { partial } = this;
    this.partial = null;
    clearTimeout(this.timeout);
    if (partial === null) {
      return;
    }
    const frames = listFrames(partial);
    const weightKg = findValue(frames, 'weightKg');
    if (weightKg === null) {
      return;
    }
    const musclePct = findValue(partial.compositionFrames, 'musclePct');
    const derivedMuscleKg = musclePct === null ? null : Math.round(weightKg * musclePct) / 100;
    this.onWeighIn(
      {
        scaleTime: findValue(frames, 'scaleTime'),
        receivedAtMs: partial.receivedAtMs,
        weightKg,
        bodyFatPct: findValue(partial.compositionFrames, 'bodyFatPct'),
        muscleKg: findValue(partial.compositionFrames, 'muscleKg') ?? derivedMuscleKg,
      },
      findValue(frames, 'userIndex'),
    );
  }

  private openPartial(
    frame: ScaleValues,
    hasRoom: (partial: PartialWeighIn) => boolean,
  ): PartialWeighIn {
    const isOtherUser = ({ userIndex }: ScaleValues) =>
      userIndex !== null && frame.userIndex !== null && userIndex !== frame.userIndex;
    if (this.partial) {
      const isOtherWeighIn = listFrames(this.partial).some(
        other => isConflicting(other, frame) || isOtherUser(other),
      );
      if (isOtherWeighIn || !hasRoom(this.partial)) {
        this.flush();
      }
    }
    clearTimeout(this.timeout);
    this.timeout = setTimeout(() => this.flush(), FRAME_GAP_TIMEOUT_MS);
    this.partial ??= { receivedAtMs: Date.now(), weightFrame: null, compositionFrames: [] };
    return this.partial;
  }
}

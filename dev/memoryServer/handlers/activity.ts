import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '../../../src/services/api/types';
import { formatDate } from '../dates';
import { createSleepFixture, HEART_RATE, STEP_GOAL } from '../fixtures';
import { createPage, findById, type Handlers } from '../handler';
import type { Member } from '../state';

/** Sums the samples that start in [from, to). Overlapping samples are not merged. */
export function countSteps(member: Member, from: Date, to: Date): number {
  return [...member.stepSamples.values()]
    .filter(({ start }) => new Date(start) >= from && new Date(start) < to)
    .reduce((total, { value }) => total + value, 0);
}

export function getActivityDay(member: Member, date: string): Schemas['ActivityDay'] {
  const midnight = parseISO(date);
  const stepCount = countSteps(member, midnight, addHours(midnight, 24));
  if (stepCount === 0) {
    return { date, stepCount: null, sleepMinutes: null };
  }
  const hours = Array.from({ length: 24 }, (_, hour) => {
    const start = addHours(midnight, hour);
    return {
      start: start.toISOString(),
      stepCount: countSteps(member, start, addHours(start, 1)),
      heartRate: HEART_RATE,
    };
  });
  return {
    date,
    stepCount,
    sleepMinutes: null,
    heartRate: HEART_RATE,
    hours,
    ...createSleepFixture(date),
  };
}

export const activityHandlers: Handlers = {
  listDevices: ({ member }) => createPage(member.devices),

  pairDevice({ member }, { body }) {
    const pairedAt = new Date().toISOString();
    const device = { ...body, id: randomUUID(), battery: null, lastSyncAt: null, pairedAt };
    member.devices = [device, ...member.devices.filter(({ kind }) => kind !== body.kind)];
    return device;
  },

  updateDevice: ({ member }, { path, body }) =>
    Object.assign(findById(member.devices, path.id), body),

  unpairDevice({ member }, { path }) {
    member.devices = member.devices.filter(({ id }) => id !== path.id);
  },

  uploadDeviceSamples({ member }, { body: { samples } }) {
    for (const sample of samples.filter(({ type }) => type === 'steps')) {
      member.stepSamples.set(sample.start, sample);
    }
    member.lastSyncAt = new Date().toISOString();
    return { acceptedCount: samples.length, rejected: [] };
  },

  getActivity({ member }, { query }) {
    const days = eachDayOfInterval({ start: parseISO(query.from), end: parseISO(query.to) });
    return { days: days.map(day => getActivityDay(member, formatDate(day))), stepGoal: STEP_GOAL };
  },
};

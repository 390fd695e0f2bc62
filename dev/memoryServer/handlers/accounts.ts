import { randomUUID } from 'node:crypto';
import { createDigits, createError, createPage, type Handlers } from '../handler';
import type { Member, State } from '../state';

function createMember(state: State, email: string): Member {
  const member: Member = {
    user: {
      id: randomUUID(),
      email,
      role: email === state.operatorEmail ? 'operator' : 'member',
      memberNo: createDigits(8),
      birthDate: null,
      sex: null,
      heightCm: null,
      language: 'en',
      timeZone: 'Asia/Seoul',
      disclaimerAcceptedAt: null,
      healthDataConsentAt: null,
      pointsBalance: 0,
      createdAt: new Date().toISOString(),
    },
    sessions: [],
    devices: [],
    stepSamples: new Map(),
    lastSyncAt: null,
    taps: new Map(),
    claims: new Set(),
    pointEntries: [],
    redemptions: [],
    reports: [],
  };
  state.membersByEmail.set(email, member);
  return member;
}

export const accountHandlers: Handlers = {
  requestEmailCode({ state }, { body: { email } }) {
    const code = createDigits(6);
    state.emailCodes.set(email, code);
    state.inbox.addMessage({ recipient: email, code, html: `<h1>${code}</h1>` });
  },

  verifyEmailCode({ state }, { body: { email, code } }) {
    if (state.emailCodes.get(email) !== code) {
      throw createError(401, 'email_code_invalid', 'code is not the latest one for email');
    }
    state.emailCodes.delete(email);
    const member = state.membersByEmail.get(email) ?? createMember(state, email);
    const token = randomUUID();
    state.membersByToken.set(token, member);
    return { token, user: member.user };
  },

  deleteAuthSession({ state, token }) {
    state.membersByToken.delete(token);
  },

  getCurrentUser: ({ member }) => member.user,

  deleteCurrentUser({ state, member }) {
    state.membersByEmail.delete(member.user.email);
    for (const [token, owner] of state.membersByToken) {
      if (owner === member) {
        state.membersByToken.delete(token);
      }
    }
  },

  createConsents({ member }) {
    const now = new Date().toISOString();
    return Object.assign(member.user, { disclaimerAcceptedAt: now, healthDataConsentAt: now });
  },

  updateProfile: ({ member }, { body }) => Object.assign(member.user, body),

  listPasskeys: () => createPage([]),
};

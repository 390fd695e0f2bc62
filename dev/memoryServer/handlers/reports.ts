import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { createPage, findById, type Handlers } from '../handler';

// The report page and the export files are the real server's work. These URLs name their
// operations, which answer here that they need it.
export const reportHandlers: Handlers = {
  listReports: ({ member }) => createPage(member.reports),

  createReport({ member, origin }, { body }) {
    const now = new Date();
    const report = {
      id: randomUUID(),
      url: `${origin}/shared-reports/${randomUUID()}`,
      months: body.months,
      createdAt: now.toISOString(),
      expiresAt: addDays(now, 7).toISOString(),
    };
    member.reports.unshift(report);
    return report;
  },

  revokeReport({ member }, { path }) {
    const revoked = findById(member.reports, path.id);
    member.reports = member.reports.filter(report => report !== revoked);
  },

  createExport: ({ member, origin }, { body }) => ({
    url: `${origin}/exports/${member.user.id}/${body.format}?expires=0&signature=unsigned`,
    expiresAt: addMinutes(new Date(), 5).toISOString(),
  }),
};

import { eventRow, linkRow, noteRow } from './rows';

const minutes = (id, lines) => noteRow(id, { title: 'Team sync', body: lines.join('\n') });

/** A meeting that moved from Mondays to Tuesdays, with three dates of minutes, and a stranger's note. */
export const TEAM_SYNC = {
  events: [
    eventRow('mondays', '2026-12-07T09:00', {
      title: 'Team sync',
      recurrence: 'weekly',
      recurrenceUntil: '2026-12-28',
      meetingId: 'sync',
    }),
    eventRow('tuesdays', '2027-01-05T09:00', {
      title: 'Team sync',
      recurrence: 'weekly',
      meetingId: 'sync',
    }),
    eventRow('Interview', '2026-12-15T14:00'),
  ],
  notes: [
    minutes('first', [
      '# Status',
      'Hiring is slow',
      '# Decisions',
      '- Ship in **March**',
      '  - Beta first',
      '# Actions',
      '- [ ] Call Bob due:2027-01-04',
      '- [x] Book the room',
    ]),
    minutes('second', ['# Status', 'The decision on pay waits', '- [ ] Draft the plan']),
    minutes('third', [
      '# Status',
      'On track',
      '# Decisions',
      '1. Hire a tester',
      '# Actions',
      '- [ ] Post the job due:2027-01-15',
    ]),
    noteRow('Scorecard', { body: '# Decision\nNo offer\n- [ ] Tell Sam' }),
  ],
  noteEventLinks: [
    linkRow('first', 'mondays', '2026-12-14T09:00:00+01:00'),
    linkRow('second', 'mondays', '2026-12-21T09:00:00+01:00'),
    linkRow('third', 'tuesdays', '2027-01-05T09:00:00+01:00'),
    linkRow('Scorecard', 'Interview'),
  ],
};

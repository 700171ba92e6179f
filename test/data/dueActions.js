import { eventRow, linkRow, noteRow } from './rows';

const TITLES = ['Stand-up', 'Design review', 'Hiring sync', 'Lunch with Ana', 'Budget', 'Roadmap'];

/** Wednesday 6 January 2027 with 13 events, five actions due or overdue, and more to come. */
export const dueActionTables = () => ({
  categories: [{ id: 'work', name: 'Work', color: '#039BE5', scope: 'note' }],
  events: [
    eventRow('Team sync', '2026-12-28T10:00', { recurrence: 'weekly' }),
    eventRow('Interview', '2027-01-05T14:00'),
    ...Array.from({ length: 13 }, (_, index) =>
      eventRow(`today${index}`, `2027-01-06T${String(8 + index).padStart(2, '0')}:00`, {
        title: TITLES[index % TITLES.length],
        minutes: 45,
      }),
    ),
  ],
  notes: [
    noteRow('sync', {
      title: 'Team sync',
      categoryId: 'work',
      updatedAt: '2027-01-04T10:00:00.000Z',
      body: [
        '## Actions',
        '- [ ] Priya: send the **deck** due:2027-01-05',
        '- [x] Tom: book the room due:2027-01-06',
        '- [ ] Tom: fix the build due:2027-01-06',
        '- [ ] Ask legal whether the new supplier terms cover the Lisbon office too due:2027-01-06',
        '- [ ] Renew the domain due:2026-12-30',
        '- [ ] Priya: draft the plan due:2027-01-15',
        '- [ ] Priya: find a venue by Friday',
      ].join('\n'),
    }),
    noteRow('interview', {
      title: 'Interview',
      updatedAt: '2027-01-06T08:00:00.000Z',
      body: 'Strong on design.\n- [ ] Send the scorecard due:2027-01-06\n- [ ] Call referees due:2027-01-07',
    }),
    noteRow('Shopping', { body: '- [ ] Milk\n- [ ] Eggs\n- [x] Tea\n- [ ] Bread' }),
  ],
  noteEventLinks: [
    linkRow('sync', 'Team sync', '2027-01-04T10:00:00+01:00'),
    linkRow('interview', 'Interview'),
  ],
});

import { screen } from '@testing-library/react-native';
import { noteRow } from '../../test/data/rows';
import { holdStatements } from '../../test/fakes/sqlite';
import {
  eventually,
  find,
  findField,
  findText,
  launch,
  listedNotes,
  type,
} from '../../test/launch';
import { storeRows } from '../../test/store';

const editedAt = (id, updatedAt, fields) =>
  noteRow(id, { updatedAt: new Date(`${updatedAt}+01:00`).toISOString(), ...fields });

test("notes are grouped by the phone's own days, in the order of their last change", async () => {
  await storeRows({
    notes: [
      editedAt('Old pin', '2025-03-01T10:00', {
        pinned: true,
        pinnedAt: '2026-01-01T00:00:00.000Z',
      }),
      editedAt('After midnight', '2027-01-06T00:10'),
      editedAt('Monday', '2027-01-04T00:10'),
      editedAt('Sunday', '2027-01-03T23:50'),
      editedAt('New year', '2027-01-01T00:10'),
      editedAt('Eve', '2026-12-31T23:50'),
    ],
  });
  launch('/notes');
  await find('Eve');
  const rows = screen.getAllByRole(/^(heading|button)$/).map(({ props }) => {
    return props.role === 'heading' ? `# ${props.children}` : props.accessibilityLabel;
  });
  expect(rows.slice(rows.indexOf('# Pinned'), rows.indexOf('Eve') + 1)).toEqual([
    ...['# Pinned', 'Old pin, Pinned', '# Today', 'After midnight', '# This week', 'Monday'],
    ...['# January 2027', 'Sunday', 'New year', '# December 2026', 'Eve'],
  ]);
});

test('a new install says what notes are for, and shows no lone "All" chip', async () => {
  launch('/notes');
  await findText('No notes yet');
  await findText(/^Notes stay with their meeting/);
  expect(screen.queryByText('All')).toBeNull();
});

test('a slow search holds up no key, and ends on the last one', async () => {
  await storeRows({ notes: [noteRow('Plan'), noteRow('Plot')] });
  launch('/notes');
  await find('Plan');
  const release = holdStatements(/instr\(folded_text/);
  for (const text of ['p', 'pl', 'plo']) await type('Search notes', text);
  expect((await findField('Search notes')).props.value).toBe('plo');
  expect(listedNotes()).toHaveLength(2);
  release();
  await eventually(() => expect(listedNotes()).toEqual(['Plot']));
});

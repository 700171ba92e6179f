import { filesUnder } from '../../../test/fakes/fileSystem';
import { outboxFile, startOutgoingFile } from './outbox';

test('an export takes the place of the last of its kind, whatever that was named', () => {
  outboxFile('Plan [v2].pdf').create();
  for (const name of ['[Team] Sync ^ 50% #1.ics', 'Review.ics']) startOutgoingFile(name).finish();
  expect(filesUnder('/cache')).toEqual(['/cache/outbox/Plan [v2].pdf', '/cache/outbox/Review.ics']);
});

import { QueryObserver } from '@tanstack/react-query';
import { TOPICS, queryClient, refresh } from './client';

test('a first read that began before a write does not have the last word', async () => {
  let finishOldRead;
  const queryFn = jest
    .fn(async () => 'after the write')
    .mockReturnValueOnce(new Promise((resolve) => (finishOldRead = resolve)));
  const observer = new QueryObserver(queryClient, { queryKey: [TOPICS.settings, 'slow'], queryFn });
  const stop = observer.subscribe(() => {});

  const refreshing = refresh([TOPICS.settings]);
  setTimeout(() => finishOldRead('before the write'));
  await refreshing;
  const { data } = observer.getCurrentResult();
  stop();
  expect(data).toBe('after the write');
});

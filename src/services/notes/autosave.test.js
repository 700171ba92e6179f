import { createAutosave } from './autosave';

let stored;
let save;
let autosave;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'] });
  stored = '';
  save = jest.fn(async ({ body }) => {
    await new Promise((resolve) => setTimeout(resolve, 200));
    stored = body;
  });
  autosave = createAutosave({ body: '' }, save);
});
afterEach(() => jest.useRealTimers());

test('it saves one second after the last edit', async () => {
  autosave.change({ body: 'a' });
  await jest.advanceTimersByTimeAsync(999);
  expect(save).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(201);
  expect([stored, autosave.status.getState().isDirty]).toEqual(['a', false]);
});

test('a kill at any moment of 30 seconds of nonstop typing loses at most the last 3', async () => {
  for (let letters = 1; letters <= 300; letters += 1) {
    autosave.change({ body: 'x'.repeat(letters) });
    await jest.advanceTimersByTimeAsync(100);
    expect(letters - stored.length).toBeLessThanOrEqual(30);
  }
});

test('a flush also stores what is typed while it runs', async () => {
  autosave.change({ body: 'a' });
  const flushed = autosave.flush();
  await jest.advanceTimersByTimeAsync(100);
  autosave.change({ body: 'ab' });
  await jest.advanceTimersByTimeAsync(1500);
  expect([await flushed, stored]).toEqual([true, 'ab']);
});

test('a failed save is reported and tried again', async () => {
  save.mockRejectedValueOnce(new Error('Disk full'));
  autosave.change({ body: 'a' });
  await jest.advanceTimersByTimeAsync(1000);
  expect(autosave.status.getState()).toMatchObject({
    isDirty: true,
    error: { message: 'Disk full' },
  });
  await jest.advanceTimersByTimeAsync(5200);
  expect([stored, autosave.status.getState().error]).toEqual(['a', null]);
});

test('discarding cancels a pending save', async () => {
  autosave.change({ body: 'a' });
  await autosave.discard();
  await autosave.flush();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(save).not.toHaveBeenCalled();
});

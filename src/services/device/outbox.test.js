import { faults } from '../../../test/fakes/faults';
import { filesUnder, folderPicker, putFile } from '../../../test/fakes/fileSystem';
import { outboxFile, pickFolder, saveFileToFolder, writeOutgoingFile } from './outbox';

test('an export takes the place of the last of its kind, whatever that was named', async () => {
  outboxFile('Plan [v2].pdf').create();
  for (const name of ['[Team] Sync ^ 50% #1.ics', 'Review.ics'])
    await writeOutgoingFile(name, () => {});
  expect(filesUnder('/cache')).toEqual(['/cache/outbox/Plan [v2].pdf', '/cache/outbox/Review.ics']);
});

test('a failed save takes away its half of a file and nothing else, where addresses hold no names', async () => {
  folderPicker.hidesNames = true;
  putFile('/picked/earlier', 'PK an earlier backup');
  const file = await writeOutgoingFile('backup.zip', (write) =>
    write(Buffer.from('PK this backup')),
  );
  faults.failWhen((name, step) => {
    if (step === 1) putFile('/picked/download', 'A file that came meanwhile');
    return step === 2;
  });
  await expect(saveFileToFolder(file, await pickFolder())).rejects.toThrow('Injected');
  expect(filesUnder('/picked')).toEqual(['/picked/download', '/picked/earlier']);
});

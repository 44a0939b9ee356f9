import {createFakeFileSystem} from './files';

it('reads appended text in order', async () => {
  const files = createFakeFileSystem();
  await files.appendText('/documents/log', 'Zür');
  await files.appendText('/documents/log', 'ich');

  expect(await files.readText('/documents/log')).toBe('Zürich');
});

it('lists each direct child of a directory once', async () => {
  const files = createFakeFileSystem();
  await files.writeText('/documents/rides/a/points', '');
  await files.writeText('/documents/rides/a/header', '');
  await files.writeText('/documents/rides-old/b', '');

  expect(await files.listDirectory('/documents/rides')).toEqual(['a']);
});

it('rejects a write while storage is full and keeps the file', async () => {
  const files = createFakeFileSystem();
  await files.writeText('/documents/log', 'first');
  files.setStorageFull(true);

  await expect(files.appendText('/documents/log', 'second')).rejects.toThrow(
    'ENOSPC',
  );
  expect(await files.readText('/documents/log')).toBe('first');
});

import type { Folder } from '../../src/domain/ports/files';

/** What the services rely on in any `Folder`: the phone's, the browser's and the tests' own. */
export async function exerciseFolder(folder: Folder) {
  const fails = (step) =>
    step.then(
      () => false,
      () => true,
    );
  const missing = [
    await folder.locate('a/none'),
    await folder.size('a/none'),
    await folder.folderSize('a'),
    [...(await folder.list('a'))],
  ];
  await folder.remove('a/none');
  const missingReadsFail = [
    await fails(readText(folder, 'a/none')),
    await fails(folder.readBase64('a/none')),
    await fails(folder.openReader('a/none')),
  ];

  await folder.writeBase64('a/b/photo', btoa('a longer first version'));
  const text = await readText(folder, 'a/b/photo');
  await folder.writeBase64('a/b/photo', '/9j/+w==');
  const overwritten = [await folder.size('a/b/photo'), await folder.readBase64('a/b/photo')];

  const writer = await folder.openWriter('c/text');
  await writer.write('\uFEFF방');
  await writer.write('!');
  await writer.close();
  await folder.moveIn(await folder.locate('c/text'), 'a/d/text');
  const listed = [...(await folder.list('a')), ...(await folder.list('a/d/text'))].sort();
  await folder.moveIn(await folder.locate('a/d/text'), 'a/b/photo');

  const address = await folder.copyIn(await folder.locate('a/b/photo'), 'a/e/옥상 (2).jpg');
  const copied = [
    address === (await folder.locate('a/e/옥상 (2).jpg')),
    await folder.size('a/e/옥상 (2).jpg'),
    ...(await folder.list('a/e')),
    await folder.folderSize('a'),
  ];

  const reader = await folder.openReader('a/b/photo');
  const chunks = [
    [...(await reader.read(4))],
    [...(await reader.read(4))],
    [...(await reader.read(4))],
  ];
  await reader.close();

  await folder.remove('a/b/photo');
  const removed = [await folder.locate('a/b/photo')];
  await folder.remove('a');
  return {
    missing,
    missingReadsFail,
    text,
    overwritten,
    listed,
    copied,
    chunks,
    removed: [...removed, ...(await folder.list('a'))],
  };
}

export const FOLDER_CONTRACT = {
  missing: [null, 0, 0, []],
  missingReadsFail: [true, true, true],
  text: 'a longer first version',
  overwritten: [4, '/9j/+w=='],
  listed: ['b', 'd'],
  copied: [true, 7, '옥상 (2).jpg', 14],
  chunks: [[0xef, 0xbb, 0xbf, 0xeb], [0xb0, 0xa9, 0x21], []],
  removed: [null],
};

async function readText(folder, path) {
  const reader = await folder.openReader(path);
  return new TextDecoder().decode(await reader.read(256).finally(() => reader.close()));
}

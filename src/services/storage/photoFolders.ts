import type { Folder } from '../../domain/ports/files';
import { DAMAGED_FOLDER, PHOTOS_FOLDER } from '../../domain/storageLayout';
import type { Context } from '../context';

/** The paths that lie that many levels below a folder. */
export async function pathsBelow(folder: Folder, path: string, levels = 1): Promise<string[]> {
  const paths: string[] = [];
  for (const name of await folder.list(path)) {
    if (levels === 1) paths.push(`${path}/${name}`);
    else paths.push(...(await pathsBelow(folder, `${path}/${name}`, levels - 1)));
  }
  return paths;
}

/** The small folders that hold the photo files themselves, as `photoFile` lays them out. */
export const photoShards = (kept: Folder): Promise<string[]> => pathsBelow(kept, PHOTOS_FOLDER, 2);

/** The same for the logs that were set aside: `<time>/photos/<set>/<shard>`. */
export const setAsideShards = (kept: Folder): Promise<string[]> =>
  pathsBelow(kept, DAMAGED_FOLDER, 4);

/** Deleting blocks the screen, so tens of thousands of photos go a small folder at a time. */
export async function removePhotoFolders(
  { files: { kept }, scheduler }: Context,
  folders: string[],
  onProgress: (done: number) => void = () => undefined,
): Promise<void> {
  for (const [index, folder] of folders.entries()) {
    await kept.remove(folder);
    onProgress((index + 1) / folders.length);
    await scheduler.yieldToScreen();
  }
}

import type { Folder } from '../../domain/ports/files';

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
export const shardsIn = (folder: Folder, photosFolder: string): Promise<string[]> =>
  pathsBelow(folder, photosFolder, 2);

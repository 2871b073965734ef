import type { Context } from './context';
import { bestEffort } from '../domain/errors';
import type { TextWriter } from '../domain/ports/files';
import { EXPORTS_FOLDER, UNFINISHED_FOLDER } from '../domain/storageLayout';

/** Writes a file to share. It gets its name only once it is whole. Keep the sweeper away meanwhile. */
export async function writeExport<Result>(
  { files: { cache }, random, clock }: Context,
  name: string,
  fill: (writer: TextWriter) => Promise<Result>,
): Promise<{ uri: string; path: string; result: Result }> {
  const unfinished = `${UNFINISHED_FOLDER}/${random.uuid()}`;
  const finished = `${EXPORTS_FOLDER}/${clock.now()}/${name}`;
  const addressOf = async (path: string): Promise<string> => {
    const uri = await cache.locate(path);
    if (uri === null) throw new Error('The system cleared the cache during the export');
    return uri;
  };

  try {
    const writer = await cache.openWriter(unfinished);
    const result = await fill(writer).finally(() => writer.close());
    await cache.moveIn(await addressOf(unfinished), finished);
    return { uri: await addressOf(finished), path: finished, result };
  } finally {
    await bestEffort(cache.remove(unfinished));
  }
}

import { bestEffort } from '../../domain/errors';
import type { Folder, TextWriter } from '../../domain/ports/files';
import type { Photo } from '../../domain/records';
import { UNFINISHED_FOLDER } from '../../domain/storageLayout';
import type { Context } from '../context';

export type ListedImage = Pick<Photo, 'id' | 'file'>;

// Ids and paths are short and ASCII. One width lets each entry be read alone.
const ENTRY_BYTES = 256;

/** The images that a backup's records name. It lives in the cache, so that memory stays level. */
export class ImageList {
  length = 0;
  private writer: TextWriter | undefined;
  private readonly cache: Folder;
  private readonly path: string;

  constructor({ files, random }: Context) {
    this.cache = files.cache;
    this.path = `${UNFINISHED_FOLDER}/${random.uuid()}`;
  }

  async addPage(images: ListedImage[]): Promise<void> {
    this.writer ??= await this.cache.openWriter(this.path);
    const entries = images.map((image) => JSON.stringify(image).padEnd(ENTRY_BYTES));
    await this.writer.write(entries.join(''));
    this.length += images.length;
  }

  async each(take: (image: ListedImage, index: number) => Promise<void>): Promise<void> {
    await this.closeWriter();
    if (this.length === 0) return;
    const reader = await this.cache.openReader(this.path);
    const decoder = new TextDecoder();
    try {
      for (let index = 0; index < this.length; index++) {
        const entry = decoder.decode(await reader.read(ENTRY_BYTES));
        await take(JSON.parse(entry) as ListedImage, index);
      }
    } finally {
      await reader.close();
    }
  }

  async discard(): Promise<void> {
    await bestEffort(this.closeWriter());
    await this.cache.remove(this.path);
  }

  private async closeWriter(): Promise<void> {
    const { writer } = this;
    this.writer = undefined;
    await writer?.close();
  }
}

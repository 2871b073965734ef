import type { Folder } from '../../domain/ports/files';
import type { Photo } from '../../domain/records';
import { UNFINISHED_FOLDER } from '../../domain/storageLayout';
import type { Context } from '../context';

export type ListedImage = Pick<Photo, 'id' | 'file'>;

/** The images that a backup's records name. It lives in the cache, so that memory stays level. */
export class ImageList {
  length = 0;
  private pages = 0;
  private readonly cache: Folder;
  private readonly folder: string;

  constructor({ files, random }: Context) {
    this.cache = files.cache;
    this.folder = `${UNFINISHED_FOLDER}/${random.uuid()}`;
  }

  async addPage(images: ListedImage[]): Promise<void> {
    const writer = await this.cache.openWriter(`${this.folder}/${this.pages}`);
    await writer.write(JSON.stringify(images)).finally(() => writer.close());
    this.pages++;
    this.length += images.length;
  }

  async each(take: (image: ListedImage, index: number) => Promise<void>): Promise<void> {
    let index = 0;
    for (let page = 0; page < this.pages; page++) {
      const text = await this.cache.readText(`${this.folder}/${page}`);
      for (const image of JSON.parse(text) as ListedImage[]) await take(image, index++);
    }
  }

  discard(): Promise<void> {
    return this.cache.remove(this.folder);
  }
}

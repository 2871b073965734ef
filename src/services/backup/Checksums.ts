import { DATA_PARTS, type DataPart } from '../../domain/backupFormat';
import type { Device } from '../../domain/ports/device';

// Part of the format: the phone's digest cannot stream, so a list is chained in groups.
const RECORDS_PER_GROUP = 20;

/** The same for every way to write the record in a file. */
function lineOf(record: object): string {
  const keys = Object.entries(record).flatMap(([key, value]) => (value === null ? [] : [key]));
  return `${JSON.stringify(record, keys.sort())}\n`;
}

/** Sums up a backup's records, for the writer and the reader alike. */
export class Checksums {
  private readonly open = new Map<DataPart, { text: string; records: number }>();

  constructor(private readonly sha256: Device['sha256']) {}

  /** Takes records as the format's rules give them back, so with no unknown keys. */
  async add(part: DataPart, records: object[]): Promise<void> {
    const group = this.open.get(part) ?? { text: '', records: 0 };
    this.open.set(part, group);
    for (const record of records) {
      group.text += lineOf(record);
      if (++group.records % RECORDS_PER_GROUP === 0) group.text = await this.sha256(group.text);
    }
  }

  async finish(): Promise<Record<DataPart, string>> {
    const sums = {} as Record<DataPart, string>;
    for (const part of DATA_PARTS) sums[part] = await this.sha256(this.open.get(part)?.text ?? '');
    return sums;
  }
}

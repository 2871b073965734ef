import { LIST_NAMES } from '../../src/domain/backupFormat';
import { localDate, toInstant } from '../../src/domain/dates';
import { phoneDigits } from '../../src/domain/fieldRules';
import { hashPassword, SALT_BYTES } from '../../src/domain/passwordHash';
import type { Device } from '../../src/domain/ports/device';
import { openDatabase } from '../../src/infrastructure/sqlite/openDatabase';
import { TEST_LOGIN } from '../testLogin';
import { sampleRecords, type SampleShape } from './sampleRecords';

interface SampleLog extends SampleShape {
  /** Gives a photo's bytes as base64. */
  jpegOf: (index: number) => string;
  /** Fewer than the app's own, for tests that unlock thousands of times. */
  hashRounds?: number;
}

/** Fills a device that has no owner yet with the test login and sample records. */
export async function installSampleLog(device: Device, sample: SampleLog): Promise<void> {
  const database = await openDatabase(await device.databaseFile.open(), { hasPhotoFiles: false });
  await database.write(async ({ profile, staging }) => {
    if (await profile.get()) return;
    const now = device.clock.now();
    const records = sampleRecords(sample, localDate(now));
    for (const [index, { file }] of records.photos.entries()) {
      await device.files.kept.writeBase64(file, sample.jpegOf(index));
    }
    await staging.begin();
    if (sample.jobs > 0) for (const list of LIST_NAMES) await staging.add(list, records[list]);
    await staging.publish();
    await staging.discard();

    const salt = device.random.hex(SALT_BYTES);
    await profile.put({
      name: TEST_LOGIN.name,
      phone: phoneDigits(TEST_LOGIN.phone),
      passwordHash: hashPassword(TEST_LOGIN.password, salt, sample.hashRounds),
      salt,
      createdAt: toInstant(now),
    });
  });
  await database.close();
}

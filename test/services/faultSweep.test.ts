import { TEST_LOGIN } from '../../dev/testLogin';
import { drawPhoto } from '../support/drawPhoto';
import { version1Backup } from '../support/fixtures';
import {
  backUp,
  launch,
  leftoversOn,
  ownedPhone,
  recordsOn,
  restart,
  restore,
  TODAY,
} from '../support/runningApp';

const DRAFT = { id: '00000000-0000-4000-8000-000000000001', workDate: TODAY };
const TYPED = { name: '욕실', details: 'Second coat', income: '500,000' };

let template, job, photoId, jpeg;

async function addPhotos(app, slot, count) {
  app.phone.willPick(...Array(count).fill(jpeg));
  await app.picker.pick(slot, 'camera');
  await app.importer.idle();
  if (app.importer.imports.get().length > 0) throw new Error('An import failed');
}

beforeAll(async () => {
  jpeg = await drawPhoto().toBuffer();
  template = await ownedPhone({ jobs: 3, photos: 4 });
  await addPhotos(await launch(template), DRAFT, 1);
  [{ photoId, ...job }] = template.sql(
    'SELECT photos.id AS photoId, jobs.id, work_date AS workDate FROM photos JOIN jobs ON jobs.id = job_id',
  );
});

const ACTIONS = {
  'add photos to a job': (app) => addPhotos(app, job, 2),
  'add photos to a draft': (app) => addPhotos(app, DRAFT, 2),
  'keep a draft': (app) => app.jobs.keepDraft(DRAFT, TYPED),
  'save a draft': (app) => app.jobs.save(DRAFT, TYPED),
  'discard a draft': (app) => app.jobs.discardDraft(DRAFT.id),
  'delete a photo': (app) => app.photos.remove(photoId),
  'delete a job': (app) => app.jobs.remove(job.id),
  move: (app) => app.jobs.move(job.id, '2027-02-01'),
  copy: (app) => app.copies.copy(job.id, ['2027-02-01', '2027-02-02'], true),
  wipe: (app) => app.wipe.eraseEverything({ phone: TEST_LOGIN.phone }),
  'back up': backUp,
  restore: async (app) => {
    if ((await restore(app, version1Backup())).kind !== 'restored') throw new Error('Not restored');
  },
};

// A photo that failed is added after the ones that did not.
function unordered(phone) {
  const records = recordsOn(phone);
  return { ...records, photos: records.photos.sort((a, b) => a.id.localeCompare(b.id)) };
}

/** Restarts the phone, and gives its records once it has shown that the disk is in order. */
async function recordsAfterRestart(phone) {
  await (await restart(phone)).close();
  expect(leftoversOn(phone)).toEqual([]);
  expect(phone.sql('PRAGMA foreign_key_check')).toHaveLength(0);
  for (const file of phone.files().filter((name) => name.startsWith('cache/exports'))) {
    expect(JSON.parse(phone.read(file)).photos).toHaveLength(4);
  }
  // This reads every photo's file, so a row without one throws.
  return unordered(phone);
}

describe.each(Object.entries(ACTIONS))('%s', (name, act) => {
  const killed = [];
  let before, after;

  beforeAll(async () => {
    const app = await launch(template.snapshot());
    before = unordered(app.phone);
    app.phone.beforeStep = () => killed.push(app.phone.snapshot());
    await act(app);
    after = unordered(app.phone);
    expect(JSON.stringify(after) === JSON.stringify(before)).toBe(name === 'back up');
    expect(killed.length).toBeGreaterThan(3);
  });

  test('killed at any step, it is wholly done or wholly not', async () => {
    for (const phone of killed)
      expect([before, after]).toContainEqual(await recordsAfterRestart(phone));
  });

  test('failing at any step, it is wholly done or wholly not, and success is never a lie', async () => {
    for (let failing = 0; failing < killed.length; failing++) {
      const app = await launch(template.snapshot());
      let step = 0;
      app.phone.beforeStep = () => step++ === failing && Promise.reject(new Error('disk is full'));
      const succeeded = await act(app).then(
        () => true,
        () => false,
      );
      app.phone.beforeStep = () => undefined;
      await app.close();
      // Only a failed photo is taken up again at the next launch.
      const ifFailed = name.startsWith('add photos') ? [before, after] : [before];
      expect(succeeded ? [after] : ifFailed).toContainEqual(await recordsAfterRestart(app.phone));
    }
  });
});

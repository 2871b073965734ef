import { expect } from '@playwright/test';

import { asFile, test } from './preview';
import { drawPhoto } from '../support/drawPhoto';

const CREW = ['Min', '박서준', '이하늘', 'Nguyễn Văn An', '최지우'];

test('a crew of five takes 5 taps, a swap 3, a half day 3, and the return to a site 1', async ({
  veteran: user,
}) => {
  await user.tap('Job Info');
  await user.saveJob('한빛아파트 옥상 방수', '');
  await user.tap('Workers on this job');

  for (const [index, name] of CREW.entries()) {
    await user.tap(`Add ${name}`);
    await user.sees(`On this job · ${index + 1}`);
  }
  await user.seesFigures({ 'Total labour': '₩800,000' });

  await user.tap('최지우', 'Delete', 'Add 정태호');
  await user.seesFigures({ 'Total labour': '₩770,000' });

  await user.tap('박서준', '½ day', 'Add (Modify)');
  await user.seesFigures({ 'Total labour': '₩685,000' });

  await user.tap('Back', 'Next day');
  await user.sees('No jobs on this date');
  await user.saveJob('Rain day', '');
  await user.tap('Back', /January 21,/);
  await user.sees('Thu, Jan 21 · no jobs');
  await user.tap('Repeat 한빛아파트 옥상 방수');
  await user.seesInView(
    'Thu, Jan 21, 2027',
    'Min, 박서준 (½ day), 이하늘, Nguyễn Văn An, 정태호 · ₩685,000',
  );
});

test('what each worker earned is 2 taps away for this month, and 3 for the last', async ({
  veteran: user,
}) => {
  await user.tap('Figures of January', 'By worker');
  await user.seesInView('9 days', '₩2,010,000');
  await user.tap('이하늘');
  await user.seesFigures({ Total: '₩2,010,000' });
  expect(String((await user.download('Share')).buffer)).toContain('Total for 9 days: ₩2,010,000');
  await user.tap('Back', 'Back');

  await user.tap('Previous month', 'Figures of December', 'By worker');
  await user.seesInView('Dec 31, 2026', /^\d+ days$/);
});

test('a five-day site is found three ways with its true profit, and its 15 photos go in 5 taps', async ({
  user,
}) => {
  const photos = Array(3).fill(asFile(await drawPhoto().toBuffer()));
  await user.tap('Workers');
  await user.addWorker('Nguyễn Văn Đức');
  await user.tap('Back', /January 11,/, 'Job Info');
  await user.saveJob('한빛아파트 옥상 방수', '');
  await user.tap('Workers on this job');
  await user.pay('Nguyễn Văn Đức', '18만');
  await user.tap('Back');
  for (let day = 1; day <= 5; day++) {
    if (day > 1) await user.tap('Next day', /^Repeat /);
    await user.sees('Edit job');
    await user.tap('Add photo');
    await user.pickFiles('Album', photos);
    await user.button('Photo 3').waitFor();
  }
  await user.fill({ Income: '2,000,000' });
  await user.tap('Add (Modify)', 'More', 'All days of this job');
  for (const next of ['방수 한빛', 'duc 옥사', '']) {
    await user.sees('5 jobs · Jan 11 to Jan 15, 2027');
    await user.seesFigures({ Income: '₩2,000,000', Labour: '₩900,000', Profit: '₩1,100,000' });
    await user.tap('Clear');
    await user.sees('Find any job');
    await user.fill({ Search: next });
  }
  await user.tap('Back', 'Back');

  const shared = [];
  user.page.on('download', (file) => shared.push(file.suggestedFilename()));
  await user.tap('Search jobs');
  await user.fill({ Search: '한빛' });
  await user.tap('Photos', 'Select', 'Select all', 'Share 15 photos');
  await expect
    .poll(() => shared.sort())
    .toEqual(
      [11, 12, 13, 14, 15].flatMap((day) =>
        [1, 2, 3].map((number) => `한빛아파트 옥상 방수_202701${day}_0${number}.jpg`),
      ),
    );

  await user.tap('Cancel', /^Photo 3 of Jan 15/, 'Next photo');
  await user.sees('4 / 15', /^Added Jan 19/);
  await user.tap(/Thu, Jan 14, 2027/);
  await user.sees('Edit job', 'Thu, Jan 14, 2027');
});

import { screen } from '@testing-library/react-native';

import { fill, openUnlocked, sees, settle, tap } from '../support/onScreen';
import { ownedPhone } from '../support/runningApp';

test('totals wait for the list and for a pause, and never stand over another query', async () => {
  const phone = await openUnlocked(await ownedPhone({ jobs: 3 }));
  let totalsRead = 0;
  phone.beforeStep = (_step, sql) => (totalsRead += /AS first/.test(sql));
  await tap('Search jobs');
  for (const typed of ['ㅇ', '요', '욕', '욗', '욕시', '욕실']) {
    await fill({ Search: typed });
    await settle(100);
    sees('욕실방수공사', 'Adding up…');
  }
  await settle(250);
  sees('1 job · Jan 13, 2027');
  expect(totalsRead).toBe(1);
  await fill({ Search: '호' });
  sees('Adding up…');
});

test('Select all stops at what one share holds, and another query ends the selection', async () => {
  const phone = await openUnlocked(await ownedPhone({ jobs: 40, photos: 120 }));
  await tap('Search jobs');
  await fill({ Search: '호' });
  await tap('Photos', 'Select', 'Select all');
  sees('One share holds up to 100 photos');
  await tap(/^Photo 1 of/, 'Share 99 photos');
  expect(phone.sharedTogether.map((uris) => uris.length)).toEqual([99]);
  await fill({ Search: '방수' });
  expect(screen.queryByText(/^Share/)).toBeNull();
});

test('a failed report is not held against another period', async () => {
  const phone = await openUnlocked(await ownedPhone({ jobs: 3 }));
  await tap('Figures of January');
  phone.beforeStep = (step) => step === 'openWriter' && Promise.reject(new Error('No file'));
  await tap('Print');
  sees('The report could not be made');
  await tap('To', /January 30,/);
  expect(screen.queryByText('The report could not be made')).toBeNull();
});

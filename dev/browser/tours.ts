import { lockTours } from './lockTours';
import type { PreviewUser, Stop } from './PreviewUser';

/** A Tuesday morning in Seoul, in a month of six weeks. */
export const TOUR_TIME = new Date('2027-01-19T00:30:00Z');

const NOT_A_FILE = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Just text') };

async function emptyLog(user: PreviewUser, stop: Stop): Promise<void> {
  await user.page.goto('/?camera=blocked');
  await user.sees('Set up your log');
  await stop('setup');
  await user.fill({ Password: 'abcd', 'Confirm password': 'abx', 'Mobile number': '+84 91' });
  await stop('setup-mistakes');
  await user.tap('Backup / Restore');
  await user.pickFiles('Restore', NOT_A_FILE);
  await user.sees('Not a valid backup');
  await stop('restore-refused');
  await user.tap('Done', 'Back');
  await user.setUp();
  await stop('calendar-empty');
  for (const screen of ['Workers', 'Documents', 'Search jobs']) {
    await user.tap(screen);
    await stop(`${screen.toLowerCase().replace(' ', '-')}-empty`);
    await user.tap('Back');
  }
  await user.tap('Statistics', 'Query');
  await stop('statistics-empty');
  await user.tap('From', 'Next month');
  await stop('date-picker');
  await user.tap(/February 3,/);
  await stop('statistics-reversed');
  await user.tap('Back', 'Job Info');
  await stop('day-empty');
  await user.tap('Add photo', 'Camera');
  await stop('camera-denied');
  await user.pickFiles('Album', NOT_A_FILE);
  await user.fill({ Income: '18만5천' });
  await user.tap('Add (Modify)');
  await user.button('Leave it out').scrollIntoViewIfNeeded();
  await stop('day-mistakes');
  await user.saveJob('Roof repair', '300000');
  await user.tap('Workers on this job');
  await stop('participants-empty');
}

async function fullLog(user: PreviewUser, stop: Stop): Promise<void> {
  await user.page.goto('/?sample=400&photos=30');
  await user.unlock();
  await user.tap(/January 18,/);
  await stop('calendar');
  await user.tap('Choose month');
  await stop('choose-month');
  await user.tap('Choose month', /Profit/);
  await stop('day-jobs');
  await user.tap('Photo 2');
  await stop('photo-viewer');
  await user.tap('Delete photo');
  await stop('delete-photo');
  await user.tap('Cancel', 'Close', 'More');
  await stop('job-actions');
  await user.tap('Copy to dates', /January 20,/, /January 21,/);
  await stop('copy');
  await user.tap('Cancel', 'More', 'Move to date', /January 20,/);
  await stop('move');
  await user.tap('Cancel', 'Delete');
  await stop('delete-job');
  await user.tap('Cancel', 'Workers on this job');
  await stop('participants');
  await user.tap('Worker');
  await stop('worker-dropdown');
  await user.button('이하늘').last().click();
  await stop('participant-again');
  await user.tap('½ day');
  await stop('half-day');
  await user.tap('Add (Modify)', '최지우', 'Delete');
  await stop('participant-removed');
  await user.tap('Back', 'Back', 'Today');
  await stop('calendar-repeat');
  await user.tap(/^Repeat /);
  await stop('repeated');
  await user.fill({ 'Job name': 'Roof repair' });
  await user.tap('Add (Modify)');
  await stop('renamed');
  await user.tap('Cancel', 'More', 'Copy to dates');
  await stop('save-before-copy');
  await user.tap('Discard');
  await user.sees('Copy to dates');
  await user.tap('Cancel', 'New job');
  await stop('second-job');
  await user.tap('Next day');
  await user.sees('No jobs on this date');
  await stop('repeat');
  await user.fill({ 'Job name': 'Bath' });
  await stop('suggestions');
  await user.tap('Discard');
  await stop('discard');
  await user.tap('Cancel', 'Back');
  await stop('calendar-draft');
}

async function overviews(user: PreviewUser, stop: Stop): Promise<void> {
  await user.page.goto('/?sample=400&photos=30&share=one');
  await user.unlock();
  await user.tap('Search jobs');
  await user.fill({ Search: '방수 호' });
  await user.sees(/^\d+ jobs · /);
  await stop('search');
  await user.tap('Photos');
  await stop('search-photos');
  await user.tap(/^Photo 2 of/);
  await stop('search-viewer');
  await user.tap('Close', 'Select');
  await user.byId('photo-cell').first().click();
  await user.byId('photo-cell').nth(2).click();
  await stop('search-selecting');
  await user.tap('Share 2 photos');
  await user.sees('Share the next photo');
  await stop('share-next');
  await user.tap('Cancel');
  await user.tap('Back', 'Workers');
  await stop('workers');
  await user.tap('Min');
  await stop('worker');
  await user.tap('Delete');
  await stop('delete-worker');
  await user.tap('Cancel');
  await user.fill({ Contact: '' });
  await user.tap('Back');
  await stop('leave-unsaved');
  await user.tap('Discard', 'Back', 'Statistics', 'Query');
  await stop('statistics');
  await user.tap('By worker');
  await stop('by-worker');
  await user.tap('이하늘');
  await stop('worker-pay');
  await user.tap('Back');
  await user.tap('Back', 'Documents');
  await stop('documents');
  await user.tap('자재 거래처');
  await stop('document');
  await user.tap('Back');
  await user.button('New document').waitFor();
  await user.tap('Back', 'Settings');
  await stop('settings');
  await user.tap('Name and mobile number');
  await stop('owner-details');
}

async function crews(user: PreviewUser, stop: Stop): Promise<void> {
  await user.page.goto('/?sample=400&workers=30');
  await user.unlock();
  await user.tap('Job Info');
  await user.saveJob('한빛아파트 옥상 방수', '7400000');
  await stop('job-saved');
  await user.tap('Workers on this job');
  await stop('crew-0');
  for (let size = 1; size <= 8; size++) {
    await user.tap(/^Add [^(]/);
    await user.sees(`On this job · ${size}`);
    if (size === 1 || size === 8) await stop(`crew-${size}`);
  }
  await user.tap('Add Helper 7', 'Add (Modify)');
  await stop('crew-unpaid');
  await user.tap('Worker');
  await stop('crew-dropdown');
}

/** The longest names and the largest sums. */
async function extremes(user: PreviewUser, stop: Stop): Promise<void> {
  const person = '남궁제갈선우독고황보'.repeat(3);
  await user.page.goto('/');
  await user.setUp(person);
  await user.tap('Workers');
  await user.addWorker(person, '0'.repeat(50));
  await user.addWorker('W'.repeat(30));
  await stop('long-workers');
  await user.tap('Back', 'Job Info');
  await user.saveJob('W'.repeat(50), '999999999');
  await user.tap('New job');
  await user.sees('New job');
  await user.saveJob('지하주차장에폭시도장'.repeat(5), '999999999', '방수'.repeat(500));
  await user.byId('job-list').scrollIntoViewIfNeeded();
  await stop('long-day');
  await user.tap('Workers on this job');
  await user.pay(person, '99999999');
  await user.pay('W'.repeat(30), '99999999');
  await user.chooseWorker(person);
  await stop('long-participants');
  await user.tap('Back', 'Back');
  await user
    .button(/Profit/)
    .last()
    .scrollIntoViewIfNeeded();
  await stop('long-calendar');
  await user.tap('Statistics', 'Query');
  await stop('long-statistics');
  await user.tap('By worker');
  await user.button(person).scrollIntoViewIfNeeded();
  await stop('long-by-worker');
  await user.tap(person);
  await stop('long-worker-pay');
  await user.tap('Back', 'Back', 'Search jobs');
  await user.fill({ Search: 'w' });
  await user.sees(/^2 jobs · /);
  await stop('long-search');
  await user.tap('Photos');
  await stop('no-photos');
  await user.tap('Back', 'Job Info', 'Next day');
  await stop('long-repeat');
  await user.tap(/^Repeat W/, 'Workers on this job');
  await stop('long-offers');
}

/** Between them, these visit every screen and sheet. Each starts in a new browser profile. */
export const tours = { emptyLog, ...lockTours, fullLog, overviews, crews, extremes };

// Every check, or with --quick those that need no bundle, screen or browser. None stops the others.
import { PREVIEW_FOLDER } from './previewServer';
import { printTotal, stage } from './stage';

const JEST = 'jest --ci --json --outputFile={report}';
const TIME_ZONES = ['Asia/Seoul', 'America/Los_Angeles', 'Pacific/Kiritimati'];

async function readSource(): Promise<void> {
  await stage('Format', 'prettier --check .');
  await stage('Types', 'tsc && tsc -p dev');
  await stage('Lint', 'eslint . --max-warnings 0');
  await stage('Unused code', 'knip');
}

async function inJest(): Promise<void> {
  await stage(
    'Rules, services, screens and adapters',
    `${JEST} --testPathIgnorePatterns dates.test release/`,
  );
  for (const TZ of TIME_ZONES) await stage(`Dates in ${TZ}`, `${JEST} test/dates`, { TZ });
}

async function inBrowser(): Promise<void> {
  await stage('Preview', `expo export -p web --output-dir ${PREVIEW_FOLDER}`);
  await stage('Browser', 'playwright test --reporter=list,json');
}

async function forPhones(): Promise<void> {
  await stage(
    'Android and iOS bundles',
    'expo export -p android -p ios --source-maps --output-dir .build/phones',
  );
  await stage('The release', `${JEST} test/release`);
}

const quickTests = (): Promise<void> =>
  stage(
    'Rules and services',
    `${JEST} --selectProjects node --testPathIgnorePatterns release/ Model.test Sweep.test`,
  );

void Promise.all(
  process.argv.includes('--quick')
    ? [readSource(), quickTests()]
    : [readSource().then(forPhones), inJest(), inBrowser()],
).then(printTotal);

// Every check, in one run. Each stage runs even if an earlier one failed.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import { EXPO_ENVIRONMENT } from './expo';
import { PREVIEW_FOLDER } from './previewServer';

const REPORT = '.build/report.json';
const JEST = `jest --ci --json --outputFile=${REPORT}`;
const TIME_ZONES = ['Asia/Seoul', 'America/Los_Angeles', 'Pacific/Kiritimati'];

const total = { passed: 0, failed: 0 };

/** A stage with no report of its own counts as one test. A skipped test counts as failed. */
function countsOf(succeeded: boolean): typeof total {
  if (!existsSync(REPORT)) return { passed: Number(succeeded), failed: 0 };
  const { stats, numPassedTests, numTotalTests } = JSON.parse(readFileSync(REPORT, 'utf8'));
  return stats
    ? { passed: stats.expected, failed: stats.unexpected + stats.skipped }
    : { passed: numPassedTests, failed: numTotalTests - numPassedTests };
}

function stage(title: string, command: string, env: Record<string, string> = {}): void {
  console.log(`\n== ${title}`);
  rmSync(REPORT, { force: true });
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...env },
  });
  const { passed, failed } = countsOf(status === 0);
  total.passed += passed;
  total.failed += status === 0 ? failed : Math.max(failed, 1);
}

mkdirSync('.build', { recursive: true });
stage('Format', 'prettier --check .');
stage('Lint', 'eslint . --max-warnings 0');
stage('Types', 'tsc');
stage('Unused code', 'knip');
stage(
  'Android and iOS bundles',
  'expo export -p android -p ios --source-maps --output-dir .build/phones',
);
stage('Preview', `expo export -p web --output-dir ${PREVIEW_FOLDER}`);
stage('Rules, services, screens and adapters', JEST);
for (const TZ of TIME_ZONES) stage(`Dates in ${TZ}`, `${JEST} test/dates`, { TZ });
stage('Browser', 'playwright test --reporter=list,json', { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT });

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed === 0 ? 0 : 1;

import { exec } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import { EXPO_ENVIRONMENT } from './expo';

// Drawing screens in Jest spends a sixth of its time collecting garbage at the default size.
const NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`;

const total = { passed: 0, failed: 0 };

interface Report {
  /** Playwright's counts. The other two are Jest's. */
  stats?: Record<'expected' | 'unexpected' | 'skipped', number>;
  numPassedTests: number;
  numTotalTests: number;
}

/** A stage with no report of its own counts as one test. A skipped test counts as failed. */
function countsOf(report: string, succeeded: boolean): typeof total {
  if (!existsSync(report)) return { passed: Number(succeeded), failed: 0 };
  const { stats, numPassedTests, numTotalTests } = JSON.parse(
    readFileSync(report, 'utf8'),
  ) as Report;
  return stats
    ? { passed: stats.expected, failed: stats.unexpected + stats.skipped }
    : { passed: numPassedTests, failed: numTotalTests - numPassedTests };
}

/** Prints its output when it ends, since stages run side by side. `{report}` is its report's path. */
export function stage(
  title: string,
  command: string,
  env: Record<string, string> = {},
): Promise<void> {
  const report = `.build/reports/${title.replace(/\W+/g, '-')}.json`;
  mkdirSync('.build/reports', { recursive: true });
  rmSync(report, { force: true });
  const options = {
    maxBuffer: Infinity,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      NODE_OPTIONS,
      PLAYWRIGHT_JSON_OUTPUT_FILE: report,
      ...env,
    },
  };
  const start = Date.now();
  return new Promise((resolve) => {
    exec(command.replace('{report}', report), options, (error, output, errors) => {
      const seconds = Math.round((Date.now() - start) / 1000);
      console.log(`\n== ${title}: ${error ? 'FAILED' : 'ok'} in ${seconds} s\n${output}${errors}`);
      const { passed, failed } = countsOf(report, error === null);
      total.passed += passed;
      total.failed += error ? Math.max(failed, 1) : failed;
      resolve();
    });
  });
}

export function printTotal(): void {
  console.log(`\n${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed === 0 ? 0 : 1;
}

import { execFileSync, type StdioOptions } from 'node:child_process';

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs Expo's command line with no network and no account. Gives its output when piped. */
export function expo(
  args: string[],
  stdio: StdioOptions = 'inherit',
  env: Record<string, string> = {},
): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio,
    encoding: 'utf8',
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...env },
  });
}

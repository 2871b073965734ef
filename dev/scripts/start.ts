import { expo } from './expo';

// Expo Go on an iPhone opens a project only if both are signed in, which offline mode rules out.
const SIGNED_IN = '--signed-in';

const flags = process.argv.slice(2);
expo(
  ['start', '--go', ...flags.filter((flag) => flag !== SIGNED_IN)],
  'inherit',
  flags.includes(SIGNED_IN) ? { EXPO_OFFLINE: '0' } : {},
);

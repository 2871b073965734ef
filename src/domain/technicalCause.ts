// A message can quote a record, so only these fixed phrases of SQLite, the engine and React pass.
const KNOWN_PHRASES = new RegExp(
  [
    'database disk image is malformed',
    'malformed database schema',
    'file is not a database',
    'database or disk is full',
    'database is locked',
    'disk I/O error',
    'unable to open database file',
    'attempt to write a readonly database',
    'no such (table|column|function)',
    '(CHECK|UNIQUE|NOT NULL|FOREIGN KEY) constraint failed',
    'syntax error',
    'out of memory',
    'no space left on device',
    'permission denied',
    'cannot find native module',
    'cannot read propert(y|ies)',
    'is not (a function|iterable)',
    'maximum (call stack size|update depth) exceeded',
  ].join('|'),
  'gi',
);
const FRAMES_SHOWN = 4;

/** An error as it can be shown while locked: its kind, code, known phrases and innermost calls. */
export function technicalCause(error: unknown): string {
  const { name, code, message, stack } = Object(error) as Partial<Error & { code: unknown }>;
  const calls = (stack ?? '')
    .replace(message ?? '', '')
    .matchAll(/^\s+at (?:async )?([\w.$]+) \(/gm);
  return [
    name ?? 'Unknown error',
    ...(typeof code === 'string' && /^[A-Z_]+$/.test(code) ? [code] : []),
    ...(message?.match(KNOWN_PHRASES) ?? []),
    ...[...calls].slice(0, FRAMES_SHOWN).map(([, call]) => `at ${call}`),
  ].join('\n');
}

// Reads what `npm test` has just exported for the two phones.
import { readFileSync, statSync } from 'node:fs';

import { TEST_LOGIN } from '../../dev/testLogin';

const exported = (file) => `.build/phones/${file}`;
const json = (file) => JSON.parse(readFileSync(file, 'utf8'));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const bundle = () => exported(json(exported('metadata.json')).fileMetadata[platform].bundle);

  test('holds the app and nothing from dev/, test/ or bench/', () => {
    const { sources } = json(`${bundle()}.map`);
    const topLevel = new Set(
      sources.filter((source) => source.startsWith('/')).map((source) => source.split('/')[1]),
    );
    expect([...topLevel].sort()).toEqual(['App.tsx', 'index.ts', 'node_modules', 'src']);
    expect(sources).toContain('/src/infrastructure/expo/createPhoneDevice.ts');
    const bytecode = readFileSync(bundle());
    expect([bytecode.includes('Welcome back'), bytecode.includes(TEST_LOGIN.password)]).toEqual([
      true,
      false,
    ]);
  });

  test('is at most 6 MB of Hermes bytecode', () => {
    expect(bundle()).toMatch(/\.hbc$/);
    expect(statSync(bundle()).size).toBeLessThanOrEqual(6_000_000);
  });
});

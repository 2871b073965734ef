import type { TestPhone } from './TestPhone';

/** Pauses the app just before its next step of that name, so a test can act in the middle. */
export function holdAt(phone: TestPhone, step: string) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const reached = new Promise<void>((resolve) => {
    phone.beforeStep = (name) => {
      if (name !== step) return undefined;
      phone.beforeStep = () => undefined;
      resolve();
      return released;
    };
  });
  return { reached, release };
}

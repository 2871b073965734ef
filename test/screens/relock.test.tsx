import { fireEvent, screen } from '@testing-library/react-native';

import { privateScreens } from '../../src/routes/screens';
import { everythingMounted, leaveApp, openApp, settle, unlock } from '../support/onScreen';
import { MINUTE, ownedPhone } from '../support/runningApp';

const TYPED = '0101112222';
// Every calendar has these, and they open nothing.
const MONTH_CONTROL = /^(Today|(Choose|Previous|Next) (month|years?))$/;
const ROUTE_OF = new Map(Object.entries(privateScreens).map(([name, type]) => [type, name]));

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const labelOf = (button) => button.props.accessibilityLabel ?? textOf(button);
const buttons = () => screen.queryAllByRole('button', { disabled: false });
const mountedRoutes = () =>
  screen.UNSAFE_root.findAll(({ type }) => ROUTE_OF.has(type), { deep: false }).map(({ type }) =>
    ROUTE_OF.get(type),
  );

/** Buttons that differ only in a date or a number do the same. */
const familyOf = (label) => label.replace(/^\w+day, .*|(?<=Figures of ).*|\w+ \d{4}$|[\d,]+/g, '#');

const place = () => ({
  routes: mountedRoutes(),
  sheet: screen.queryByTestId('sheet')?.props['aria-label'] ?? '',
  typed: screen
    .queryAllByDisplayValue(/.*/, { includeHiddenElements: true })
    .map((input) => input.props.value),
});

async function typeEverywhere() {
  const inputs = screen
    .queryAllByDisplayValue(/.*/)
    .filter((input) => !input.props.secureTextEntry);
  for (const input of inputs) fireEvent.changeText(input, TYPED);
  await settle(2000);
}

/** Presses those buttons in turn, and types into each screen that opens. */
async function follow(path) {
  for (const label of path) {
    const depth = mountedRoutes().length;
    fireEvent.press(buttons().find((button) => labelOf(button) === label));
    await settle();
    if (mountedRoutes().length > depth) await typeEverywhere();
  }
}

// The crawl finds screens and sheets by pressing every button, so a new one joins by itself.
test('a relock leaves nothing of any private screen or sheet, and unlocking brings each back', async () => {
  const template = await ownedPhone({ jobs: 1, photos: 2 });
  template.sql(`UPDATE jobs SET work_date = '2027-01-14', folded_details = '${TYPED}'`);
  template.sql("DELETE FROM workers WHERE name <> '이하늘'");
  template.sql('DELETE FROM participants WHERE worker_id IS NULL');
  template.sql('DELETE FROM documents WHERE position > 1');
  const paths = [[]];
  const [pressed, checked, places] = [new Set(), new Set(), new Set()];

  for (const path of paths) {
    const phone = template.snapshot();
    const device = phone.device();
    device.exchange.shareMany = undefined;
    await openApp(phone, device);
    const loginAlone = everythingMounted();
    await unlock();
    await follow(path);

    const before = place();
    const look = JSON.stringify([before, everythingMounted()]);
    if (before.routes.length > 0 && !checked.has(look)) {
      const name = `${before.routes.at(-1)} ${before.sheet}`.trim();
      checked.add(look);
      places.add(name);
      for (const label of buttons().map(labelOf)) {
        const button = MONTH_CONTROL.test(label) ? label : name + familyOf(label);
        if (!/^(Back|Cancel)$/.test(label) && !pressed.has(button)) paths.push([...path, label]);
        pressed.add(button);
      }

      await leaveApp(phone, () => phone.pass(5 * MINUTE));
      expect([path, everythingMounted()]).toEqual([path, loginAlone]);
      await unlock();
      // A step that was held for that question is not taken after a relock. The text stays.
      const sheet = before.sheet.replace('Leave without saving?', '');
      expect([path, place()]).toEqual([path, { ...before, sheet }]);
    }
    screen.unmount();
  }

  expect([...places]).toEqual(
    expect.arrayContaining([
      ...Object.keys(privateScreens),
      'DayJobs Is this another job?',
      'DayJobs Save your changes first?',
      'DayJobs Copy to dates',
      'PhotoViewer Delete this photo?',
      'Search Share the next photo',
      'Backup Backup file ready',
    ]),
  );
}, 1_200_000);

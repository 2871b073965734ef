import { fireEvent, screen } from '@testing-library/react-native';

import { privateScreens } from '../../src/routes/screens';
import { everythingMounted, leaveApp, openApp, settle, unlock } from '../support/onScreen';
import { MINUTE, ownedPhone } from '../support/runningApp';

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const labels = () =>
  screen
    .queryAllByRole('button')
    .map((button) => button.props.accessibilityLabel ?? textOf(button));
const mountedRoutes = () =>
  Object.keys(privateScreens).filter((name) => screen.UNSAFE_queryByType(privateScreens[name]));
const sheetTitle = () => screen.queryByTestId('sheet')?.props['aria-label'] ?? '';

/** One of each family of buttons: a month's days, say, all do the same. */
const oneOfEach = (names) => [
  ...new Map(names.map((name) => [name.replace(/^\w+day, .*/, 'a date'), name])).values(),
];

async function press(label) {
  fireEvent.press(screen.getAllByRole('button')[labels().indexOf(label)]);
  await settle();
}

async function typeEverywhere() {
  const inputs = screen
    .queryAllByDisplayValue(/.*/)
    .filter((input) => !input.props.secureTextEntry);
  for (const input of inputs) fireEvent.changeText(input, '0101112222');
  await settle(2000);
}

// The crawl finds screens and sheets by pressing every button, so a new one joins by itself.
test('a relock leaves nothing of any private screen or sheet, and unlocking brings each back', async () => {
  const template = await ownedPhone({ jobs: 1, photos: 2 });
  template.sql("UPDATE jobs SET work_date = '2027-01-14'");
  template.sql("DELETE FROM workers WHERE name <> '이하늘'");
  template.sql('DELETE FROM documents WHERE position > 1');
  const paths = [[]];
  const routes = new Set();
  const places = new Set();

  for (const path of paths) {
    const phone = await openApp(template.snapshot());
    const loginAlone = everythingMounted();
    await unlock();
    let route = 'Calendar';
    for (const label of path) {
      const before = mountedRoutes();
      await press(label);
      const opened = mountedRoutes().find((name) => !before.includes(name));
      if (opened) await typeEverywhere();
      route = opened ?? route;
    }

    const place = () => ({
      routes: mountedRoutes(),
      sheet: sheetTitle(),
      typed: screen
        .queryAllByDisplayValue(/.*/, { includeHiddenElements: true })
        .map((input) => input.props.value),
    });
    const before = place();
    if (before.routes.includes(route)) {
      await leaveApp(phone, () => phone.pass(5 * MINUTE));
      expect([path, everythingMounted()]).toEqual([path, loginAlone]);
      await unlock();
      expect([path, place()]).toEqual([path, before]);

      if (!places.has(route + before.sheet)) {
        paths.push(
          ...oneOfEach(labels())
            .filter((label) => !/^(Back|Cancel)$/.test(label))
            .map((label) => [...path, label]),
        );
      }
      routes.add(route);
      places.add(route + before.sheet);
    }
    screen.unmount();
  }

  expect([...routes].sort()).toEqual(Object.keys(privateScreens).sort());
  expect([...places]).toEqual(
    expect.arrayContaining([
      'DayJobsCopy to dates',
      'PhotoViewerDelete this photo?',
      'BackupBackup file ready',
    ]),
  );
}, 1_200_000);

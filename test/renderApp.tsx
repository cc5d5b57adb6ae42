import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { createFakeServices, type FakeServices } from '../dev/createFakeServices';
import type { DevScenario } from '../dev/scenario';
import { App } from '../src/App';
import { openDatabase } from '../src/db/database';
import { flushUpdates } from './actions';
import { createTestExecutor } from './database';
import { createMemoryStorage } from './memoryStorage';
import { getTimeZone } from './timeZone';

const WINDOW_SIZES = {
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
};

type WindowOrientation = keyof typeof WINDOW_SIZES;

type RenderOptions = DevScenario & {
  /** The path of the deep link that launches the app, such as `day/2026-06-12`. */
  link?: string;
  /** An ISO date-time; local time unless it has an offset. The default is a Wednesday. */
  now?: string;
  orientation?: WindowOrientation;
  /** Adjusts or spies on the fakes before the first render. */
  beforeRender?: (services: FakeServices) => unknown;
};

function setWindowSize(orientation: WindowOrientation) {
  const size = { ...WINDOW_SIZES[orientation], scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

function TestDateTimePicker({ accessibilityLabel, children }) {
  return (
    <View accessible role="button" aria-label={accessibilityLabel}>
      {children}
    </View>
  );
}

/** Renders the whole app, with its real navigator and SQLite, on the fakes of the dev entry point. */
export async function renderApp(options: RenderOptions = {}) {
  const {
    link,
    now = '2026-06-10T10:40',
    orientation = 'portrait',
    beforeRender,
    ...scenario
  } = options;
  let currentTime = new Date(now).getTime();
  let idCount = 0;
  const executeSql = jest.fn(await createTestExecutor());
  const services = await createFakeServices(scenario, {
    clock: { getNow: () => currentTime, getTimeZone },
    generateId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    executeSql,
    launchUrl: link ? `sennight://${link}` : null,
    storage: createMemoryStorage(),
    DateTimePicker: TestDateTimePicker,
  });
  const database = await openDatabase(executeSql);

  async function launchApp() {
    render(
      <>
        <App services={services} />
        <services.dialogs.DialogHost />
      </>,
    );
    await flushUpdates();
  }

  setWindowSize(orientation);
  await beforeRender?.(services);
  await launchApp();

  return {
    services,
    /** The fakes read this object on each call, so a test can change a failure mode in it. */
    scenario,
    database,
    executeSql,
    setNow: (dateTime: string) => {
      currentTime = new Date(dateTime).getTime();
    },
    rotateTo: (newOrientation: WindowOrientation) =>
      flushUpdates(() => setWindowSize(newOrientation)),
    openLink: (path: string) => flushUpdates(() => services.links.receiveUrl(`sennight://${path}`)),
    enterBackground: () => flushUpdates(() => services.lifecycle.setForeground(false)),
    enterForeground: () => flushUpdates(() => services.lifecycle.setForeground(true)),
    /** Unmounts the app and launches it again on the same storage, database and fakes. */
    restartApp: async () => {
      await act(async () => screen.unmount());
      await launchApp();
    },
  };
}

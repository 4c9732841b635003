import { fork } from 'node:child_process';
import { once } from 'node:events';
import { parseCents } from '@pumpside/domain/decimal';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '@/App';
import { ScriptedController } from '../doubles/ScriptedController';
import { manualClock } from '../doubles/manualClock';
import { nodeTill, type NodeTill } from '../rig/nodeTill';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export const tap = async (name: string | RegExp, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
export const fill = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const see = (text: string | RegExp) => screen.findByText(text);

export async function keyIn(digits: string) {
  for (const digit of digits) await tap(digit === '.' ? 'Decimal point' : digit);
}

/** The whole app on a phone, with real services and SQLite, scripted pumps, and one real server with the sample station for the file. */
export function usePhone() {
  let child;
  let till: NodeTill;

  const phone = {
    serverUrl: '',
    /** Runs SQL on the server's database. */
    async query(sql: string) {
      child.send(sql);
      return (await once(child, 'message'))[0];
    },
    /** A fresh install, at Sign-in. */
    async install() {
      const starting = Promise.resolve(till);
      render(<App starting={starting} />);
      await act(() => starting);
      return till;
    },
    /** Bound, unlocked and with a shift open, unless `float` is null. The pumps are `till.controller`. */
    async open({ as = 'cashier', float = '100' } = {}) {
      await till.signInAs('admin', phone.serverUrl);
      await till.session.bind({ deviceName: 'Till 1' });
      till.controller.till = till.session.requireDevice();
      await till.sync.syncNow();
      await till.actAs(as);
      if (float !== null) await till.shifts.open(parseCents(float));
      await till.sync.syncNow();
      return phone.install();
    },
  };

  beforeAll(async () => {
    child = fork(require.resolve('./serverProcess'), { execArgv: ['--import', 'tsx'] });
    [phone.serverUrl] = await once(child, 'message');
  });
  beforeEach(async () => {
    // The till's services change their stores on their own time, as on a phone, and not inside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    const clock = manualClock(new Date().toISOString());
    Dimensions.set({ window: WINDOW, screen: WINDOW });
    till = await nodeTill({ clock, platform: { controller: new ScriptedController(clock), suggestedServerUrl: phone.serverUrl } });
  });
  afterEach(async () => {
    cleanup();
    await till.kill();
    till.disk.db.close();
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return phone;
}

import Papa from 'papaparse';

import { toHex, toUtf8Bytes } from '@/lib/protocols/bytes';
import { createGattLog, logToCsv } from '@/lib/services/inspector/log';

import { SECOND, startRig } from '../support/rig';

async function inspecting() {
  const rig = await startRig();
  const { inspector } = rig.app;
  const { devBoard } = rig.household;
  rig.only(devBoard);
  inspector.connect(devBoard.address);
  await rig.pass(SECOND);
  const state = () => inspector.store.getState();
  return {
    rig,
    inspector,
    devBoard,
    state,
    log: inspector.logOf(devBoard.address),
    board: state().services[0].characteristics,
  };
}

test('reads the header, and keeps two characteristics with one UUID apart', async () => {
  const { rig, inspector, state, board } = await inspecting();
  expect(state().facts.map(({ value }) => value)).toEqual(['87%', 'Simulated Devices', 'Board 1', '1.4.2']);
  const twins = board.slice(3, 5);
  twins.forEach(inspector.read);
  await rig.pass(SECOND);
  expect(twins[0].uuid).toBe(twins[1].uuid);
  expect(twins.map(({ key }) => toHex(state().values[key]))).toEqual(['0000AC41', '000050C0']);
});

test('device errors come in words, and are not logged as values', async () => {
  const { rig, inspector, state, board, log } = await inspecting();
  inspector.write(board[5], Uint8Array.of(1), 'write');
  inspector.read(board[6]);
  await rig.pass(SECOND);
  expect(state().problems[board[5].key]).toMatch(/^Write not permitted/);
  expect(state().problems[board[6].key]).toMatch(/^Insufficient authentication/);
  expect(log.size()).toBe(0);
});

test('the log keeps 500 entries, has no limit while unlocked, and loses none of those afterwards', async () => {
  const { rig, inspector, devBoard, board, log } = await inspecting();
  devBoard.services[0].characteristics[2].stream.everyMs = 10;
  inspector.setSubscription(board[2], 'indicate');
  await rig.pass(8 * SECOND);
  expect([log.size(), log.page(0, 1)[0].kind, log.page(499, 5).map(({ id }) => id)]).toEqual([
    500,
    'indicate',
    [301],
  ]);

  await rig.app.settings.change({ toolsUnlockedUntil: rig.app.clock.wall() + 10 * SECOND });
  await rig.pass(10 * SECOND);
  expect(log.size()).toBe(1500);
  await rig.pass(20 * SECOND);
  expect([log.size(), log.page(1999, 1)[0].id]).toEqual([2000, 301]);
  inspector.clearLog(devBoard.address);
  expect(log.size()).toBe(0);
});

test('a flood of notifications reaches the screen four times a second', async () => {
  const { rig, inspector, devBoard, board } = await inspecting();
  devBoard.services[0].characteristics[2].stream.everyMs = 5;
  inspector.setSubscription(board[2], 'notify');
  const onChange = jest.fn();
  inspector.store.subscribe(onChange);
  await rig.pass(5 * SECOND);
  expect(onChange).toHaveBeenCalledTimes(19);
});

test('a lost connection keeps the log, and leaving while a search shares the link keeps the search', async () => {
  const { rig, inspector, devBoard, state, board, log } = await inspecting();
  inspector.setSubscription(board[2], 'notify');
  await rig.pass(2 * SECOND);
  devBoard.on = false;
  await rig.pass(SECOND);
  expect([state().link, log.size(), rig.held()]).toEqual(['disconnected', 4, []]);

  devBoard.on = true;
  await rig.search(devBoard);
  inspector.connect(devBoard.address);
  await rig.pass(15 * SECOND);
  inspector.disconnect();
  await rig.pass(15 * SECOND);
  expect(rig.signal().state).toBe('live');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n2', '\n=1'])(
  '%j cannot become a formula',
  (text) => {
    const log = createGattLog();
    log.add({ at: 0, deviceId: 'AA', charUuid: 'u', kind: 'read', bytes: toHex(toUtf8Bytes(text)) }, false);
    expect(Papa.parse(logToCsv(log), { header: true }).data).toMatchObject([
      { time: '1970-01-01T00:00:00.000Z', text: `'${text}` },
    ]);
  },
);

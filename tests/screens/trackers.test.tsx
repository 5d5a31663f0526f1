import { act, screen } from 'expo-router/testing-library';

import { HOUR, MINUTE, SECOND } from '../support/rig';
import { openApp } from './harness';

const moveDate = (rig, ms) => rig.set({ clockShiftMs: rig.state().clockShiftMs + ms });
const names = (role) =>
  screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.role === role);
const tagsInOrder = () => names('group').map(({ props }) => props['aria-label'].split(' ')[0]);

async function scan(rig) {
  rig.app.trackers.startScan();
  await rig.pass(62 * SECOND);
}

/** The AirTag is heard in all three scans, and the Tile only in the last. */
async function beFollowed(rig) {
  rig.only(rig.household.airTag);
  await scan(rig);
  await scan(rig);
  moveDate(rig, HOUR);
  rig.household.tile.on = true;
  await scan(rig);
}

test('a travelling tag leads the headline and the list, and neither says "near" for ever', async () => {
  const { pass } = await openApp({ url: '/trackers', arrange: beFollowed });
  expect(screen.getByRole('heading', { name: 'A tag is travelling with you' })).toBeTruthy();
  expect(tagsInOrder()).toEqual(['AirTag', 'Tile']);
  const texts = screen.getAllByText(/^(Travelling with you|If a tag is not yours)$/);
  expect(texts.map(({ props }) => props.children)).toEqual(['Travelling with you', 'If a tag is not yours']);
  expect(screen.getAllByText(/Still near|nearby/)).toHaveLength(3);

  await pass(2 * MINUTE + 5 * SECOND);
  expect(screen.getByRole('heading', { name: 'A tag was travelling with you' })).toBeTruthy();
  expect(screen.queryAllByText(/Still near|nearby/)).toEqual([]);
});

test('old tags are folded away, and one can be removed after a question', async () => {
  const arrange = async (rig) => (await scan(rig), moveDate(rig, 48 * HOUR));
  const { rig, press } = await openApp({ url: '/trackers', arrange });
  expect(tagsInOrder()).toEqual([]);
  await press('Show 2 older tags');
  await press(/^Remove Tile tag/);
  expect(rig.rows('SELECT label FROM tracker_sightings')).toHaveLength(2);
  await press('Remove');
  expect([tagsInOrder(), rig.rows('SELECT label FROM tracker_sightings')]).toEqual([
    ['AirTag'],
    [{ label: 'AirTag' }],
  ]);
});

test('the advice opens once the search for a tag is over', async () => {
  const arrange = async (rig) => (rig.only(rig.household.airTag), await scan(rig));
  const { rig, pass, press } = await openApp({ url: '/trackers', arrange });
  await press('Find it');
  await pass(5 * SECOND);
  expect(rig.app.search.store.getState().active.purpose).toBe('tracker');
  await press('Back');
  expect(screen.queryByRole('button', { name: 'Back to the list' })).toBeNull();
  await act(() => rig.app.search.stop());
  await press('Back to the list');
  expect(screen.queryByRole('button', { name: 'Back to the list' })).toBeNull();
});

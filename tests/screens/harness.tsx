import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { bootStore } from '@/lib/runtime/boot';

import { startRig } from '../support/rig';
import { strayStrings } from './strayStrings';

const checkStrings = () => expect(strayStrings(screen.toJSON())).toEqual([]);

/** The real routes, over the simulator and real SQL. `arrange` runs before the first screen is drawn. */
export async function openApp({ url = '/', arrange = async (_rig) => {}, ...options } = {}) {
  jest.useRealTimers();
  const rig = await startRig(options);
  await arrange(rig);
  bootStore.setState({ app: rig.app, problem: null });
  renderRouter('./app', { initialUrl: url });
  async function pass(ms) {
    await act(() => rig.pass(ms, 250));
    checkStrings();
  }
  await pass(0);
  return {
    rig,
    pass,
    async press(name, role = 'button') {
      fireEvent.press(screen.getByRole(role, { name }));
      await pass(0);
    },
    type(label, text) {
      fireEvent.changeText(screen.getByLabelText(label), text);
      checkStrings();
    },
  };
}

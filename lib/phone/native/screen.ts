import { AppState } from 'react-native';

import type { ScreenState } from '@/types/phone';
import { createListeners } from '@/utils/listeners';

/** iOS's "inactive", as under Control Centre or a system prompt, still scans as the foreground does. */
export function createScreenState(): ScreenState {
  const listeners = createListeners<boolean>();
  let visible = AppState.currentState !== 'background';

  AppState.addEventListener('change', (state) => {
    if ((state !== 'background') === visible) return;
    visible = !visible;
    listeners.emit(visible);
  });

  return { isVisible: () => visible, onChange: listeners.add };
}

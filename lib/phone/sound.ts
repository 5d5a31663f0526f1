import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import type { Cue, Sound } from '@/types/phone';
import { createQueue } from '@/utils/queue';
import { failingAs } from './native/failingAs';

/** Lowest pitch first. */
const BEEP_CLIPS: number[] = [
  require('../../assets/sounds/beep1.wav'),
  require('../../assets/sounds/beep2.wav'),
  require('../../assets/sounds/beep3.wav'),
  require('../../assets/sounds/beep4.wav'),
  require('../../assets/sounds/beep5.wav'),
  require('../../assets/sounds/beep6.wav'),
  require('../../assets/sounds/beep7.wav'),
  require('../../assets/sounds/beep8.wav'),
];
const COLDER_CLIP: number = require('../../assets/sounds/colder.wav');
const FULL_BAR = 100;
const BROWSER_REFUSALS = ['NotAllowedError', 'AbortError'];

function clipFor(cue: Cue): number {
  if (cue.kind === 'colder') return COLDER_CLIP;
  const step = Math.floor((cue.bar / FULL_BAR) * BEEP_CLIPS.length);
  return BEEP_CLIPS[Math.max(0, Math.min(step, BEEP_CLIPS.length - 1))] ?? COLDER_CLIP;
}

/**
 * In a browser, expo-audio drops the promise of `play()`. It rejects when autoplay is blocked or a cue is cut
 * short, and this is the only place left to catch it.
 */
function ignoreBrowserRefusals(): void {
  window.addEventListener('unhandledrejection', (event) => {
    const { reason } = event;
    if (reason instanceof DOMException && BROWSER_REFUSALS.includes(reason.name)) event.preventDefault();
  });
}

/** One player per clip, loaded ahead. None loops, so a stalled app falls silent instead of beeping on. */
export function createSound(): Sound {
  const players = new Map<number, AudioPlayer>();
  let wanted = false;
  /** Session changes run in turn, so that a slow one cannot undo a later one. */
  const inTurn = createQueue();

  if (Platform.OS === 'web') ignoreBrowserRefusals();

  async function takeSession(): Promise<void> {
    if (!wanted || players.size > 0) return;
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
    await setIsAudioActiveAsync(true);
    if (!wanted) return;
    for (const clip of [...BEEP_CLIPS, COLDER_CLIP]) {
      // Without this option, iOS gives the session up after every beep.
      players.set(clip, createAudioPlayer(clip, { keepAudioSessionActive: true }));
    }
  }

  async function playFromStart(clip: number, volume: number): Promise<void> {
    const player = players.get(clip);
    if (!player) return;
    player.volume = volume;
    await player.seekTo(0, 0, 0);
    if (players.get(clip) === player) player.play();
  }

  return {
    open() {
      wanted = true;
      return failingAs('The phone would not let the app play sound.', () => inTurn(takeSession));
    },
    play(cue, volume) {
      // A cue that cannot play, as during a call, is skipped: the next one takes the session back.
      playFromStart(clipFor(cue), volume).catch(() => undefined);
    },
    close() {
      if (!wanted) return;
      wanted = false;
      for (const player of players.values()) {
        player.pause();
        player.remove();
        player.release();
      }
      players.clear();
      inTurn(async () => {
        if (!wanted) await setIsAudioActiveAsync(false);
      }).catch(() => undefined);
    },
  };
}

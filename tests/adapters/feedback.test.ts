import { createFakePhone, lastArgs, pass } from './fakePhone';

jest.useFakeTimers();

const played = ({ players }) =>
  players.filter(({ play }) => play.mock.calls.length > 0).map(({ clip }) => clip);
const released = ({ players }) =>
  players.filter(({ release }) => release.mock.calls.length > 0).map(({ clip }) => clip);

describe('sound', () => {
  it('takes a session that outlasts each beep, the silent switch and the screen', async () => {
    const { phone, audio } = createFakePhone();
    await Promise.all([phone.sound.open(), phone.sound.open()]);
    expect(audio.setAudioModeAsync.mock.calls).toEqual([
      [{ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'mixWithOthers' }],
    ]);
    expect(audio.players.map(({ options }) => options.keepAudioSessionActive)).toEqual(Array(9).fill(true));
  });

  it.each([
    [{ kind: 'beep', bar: 0 }, 'beep1'],
    [{ kind: 'beep', bar: 50 }, 'beep5'],
    [{ kind: 'beep', bar: 100 }, 'beep8'],
    [{ kind: 'colder' }, 'colder'],
  ])('plays %j as %s, from its start', async (cue, clip) => {
    const { phone, audio } = createFakePhone();
    await phone.sound.open();
    phone.sound.play(cue, 0.4);
    await pass();
    const player = audio.players.find((candidate) => candidate.clip === clip);
    expect(played(audio)).toEqual([clip]);
    expect([player.volume, lastArgs(player.seekTo)[0]]).toEqual([0.4, 0]);
  });

  it.each([
    [{ kind: 'beep', bar: 100, fine: 0.1 }, 'beep8'],
    [{ kind: 'beep', bar: 100, fine: 0.3 }, 'fine1'],
    [{ kind: 'beep', bar: 100, fine: 1 }, 'fine4'],
    [{ kind: 'chirp', side: 'left' }, 'chirp-left'],
    ...['tick', 'contact', 'lost', 'best', 'question'].map((kind) => [{ kind }, kind]),
  ])('plays %j as %s, loading no other clip for it', async (cue, clip) => {
    const { phone, audio } = createFakePhone();
    await phone.sound.open();
    phone.sound.play(cue, 1);
    await pass();
    expect([played(audio), audio.players.length]).toEqual([[clip], clip === 'beep8' ? 9 : 10]);
  });

  it('keeps few players, letting go of those played longest ago', async () => {
    const { phone, audio } = createFakePhone();
    await phone.sound.open();
    for (const kind of ['tick', 'contact', 'lost', 'best', 'question', 'tick']) phone.sound.play({ kind }, 1);
    phone.sound.play({ kind: 'chirp', side: 'both' }, 1);
    expect(released(audio)).toEqual(['contact']);
  });

  it('stops a chirp at once, and leaves the session to the beeps', async () => {
    const { phone, audio } = createFakePhone();
    await Promise.all([phone.sound.open(), phone.sound.open()]);
    phone.sound.play({ kind: 'chirp', side: 'both' }, 1);
    phone.sound.close();
    phone.sound.play({ kind: 'beep', bar: 0 }, 1);
    await pass();
    expect([released(audio), played(audio)]).toEqual([['chirp-both'], ['beep1', 'chirp-both']]);
    expect(lastArgs(audio.setIsAudioActiveAsync)).toEqual([true]);
  });

  it('is silent from the moment it closes, and gives everything back', async () => {
    const { phone, audio } = createFakePhone();
    await phone.sound.open();
    phone.sound.play({ kind: 'colder' }, 1);
    phone.sound.close();
    phone.sound.play({ kind: 'colder' }, 1);
    await pass();
    expect(played(audio)).toEqual([]);
    expect(audio.players.map(({ release }) => release.mock.calls.length)).toEqual(Array(9).fill(1));
    expect(lastArgs(audio.setIsAudioActiveAsync)).toEqual([false]);
  });

  it.each([false, true])('obeys a close during a slow open (then reopened: %s)', async (reopened) => {
    const { phone, audio } = createFakePhone();
    audio.setAudioModeAsync.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
    void phone.sound.open();
    await pass(50);
    phone.sound.close();
    if (reopened) void phone.sound.open();
    await pass(500);
    expect(audio.players).toHaveLength(reopened ? 9 : 0);
    expect(lastArgs(audio.setIsAudioActiveAsync)).toEqual([reopened]);
  });

  it('says when the session is refused, and can be opened again', async () => {
    const { phone, audio } = createFakePhone();
    audio.setIsAudioActiveAsync.mockRejectedValueOnce(new Error('OSStatus 561017449'));
    await expect(phone.sound.open()).rejects.toThrow('would not let the app play sound');
    await phone.sound.open();
    expect(audio.players).toHaveLength(9);
  });
});

describe('vibration', () => {
  it('uses haptics on screen and the alarm motor in an Android pocket', () => {
    const { phone, haptics, pocket, setAppState, Vibration } = createFakePhone();
    phone.vibrator.buzz('pulse');
    phone.vibrator.buzz('colder');
    setAppState('background');
    phone.vibrator.buzz('pulse');
    phone.vibrator.stop();
    expect(haptics.impactAsync).toHaveBeenCalledTimes(1);
    expect(haptics.notificationAsync).toHaveBeenCalledTimes(1);
    expect(pocket.vibrate.mock.calls).toEqual([[[0, 70]]]);
    expect(Vibration.cancel).toHaveBeenCalledTimes(1);
  });

  it('has a pattern of its own for each buzz in an Android pocket', () => {
    const { phone, pocket, setAppState } = createFakePhone();
    setAppState('background');
    ['pulse', 'colder', 'alert', 'tick', 'contact', 'lost', 'best', 'question'].forEach(phone.vibrator.buzz);
    expect(new Set(pocket.vibrate.mock.calls.map(String)).size).toBe(8);
  });

  it('gives an alert the motor even on screen, and without the local module', () => {
    const { phone, Vibration } = createFakePhone({ hasPocket: false });
    phone.vibrator.buzz('alert');
    expect(Vibration.vibrate.mock.calls).toEqual([[[0, 500, 200, 500, 200, 500]]]);
  });

  it('spaces out a locked iPhone’s pulses, but never drops an alert', async () => {
    const { phone, Vibration, setAppState } = createFakePhone({ os: 'ios' });
    setAppState('background');
    phone.vibrator.buzz('colder');
    for (let pulse = 0; pulse < 10; pulse++) {
      phone.vibrator.buzz('pulse');
      await pass(150);
    }
    expect(Vibration.vibrate).toHaveBeenCalledTimes(3);
    phone.vibrator.buzz('alert');
    expect(Vibration.vibrate).toHaveBeenCalledTimes(4);
  });
});

import { CallSession } from './callSession';
import { createFakeCallServices } from '../../../../test/fakes/call';
import { createReplyEvents, READY_EVENT } from '../../../../test/voiceEvents';

function createCall(syncRecords: () => Promise<void> = async () => undefined) {
  const services = createFakeCallServices();
  const onClosed = jest.fn();
  const session = new CallSession({
    services,
    apiUrl: 'https://api.example.com',
    token: 'token',
    syncRecords,
    onClosed,
  });
  return { session, services, fakeCall: services.fakeCall, onClosed };
}

/** Starts a call in which the first of two clips is playing. */
async function startSpeakingCall() {
  const call = createCall();
  await call.session.start();
  call.fakeCall.receiveEvents(
    READY_EVENT,
    ...createReplyEvents('turn', ['One two three.', 'Four five.']),
  );
  const [firstClip, secondClip] = call.fakeCall.clips;
  if (!firstClip || !secondClip) throw new Error('Expected two clips');
  return { ...call, firstClip, secondClip };
}

beforeEach(() => jest.useFakeTimers());

describe('connecting', () => {
  it('syncs before it opens the socket', async () => {
    let finishSync = () => {};
    const { session, fakeCall } = createCall(
      () => new Promise((resolve) => (finishSync = resolve)),
    );
    void session.start();
    await jest.advanceTimersByTimeAsync(1000);
    expect(fakeCall.socket).toBeNull();

    finishSync();
    await jest.advanceTimersByTimeAsync(0);

    expect(fakeCall.sentEvents).toEqual([{ type: 'start', token: 'token' }]);
  });

  it('connects when the sync hangs', async () => {
    const { session, fakeCall } = createCall(() => new Promise(() => {}));

    void session.start();
    await jest.advanceTimersByTimeAsync(3000);

    expect(fakeCall.socket).not.toBeNull();
  });

  it('leaves the microphone off when the member hangs up while connecting', async () => {
    const { session, fakeCall } = createCall();

    const startup = session.start();
    session.end('hung_up');
    await startup;

    expect(fakeCall).toMatchObject({ microphone: null, socket: null });
  });

  it('survives the permission dialog, which Android reports as the background', async () => {
    const { session } = createCall();

    const startup = session.start();
    session.handleBackground();
    await startup;

    expect(session.getState().ending).toBeNull();
  });

  it('continues without a microphone that fails to start', async () => {
    const { session, services } = createCall();
    services.callAudio.startMicrophone = () => Promise.reject(new Error('In use'));

    await session.start();

    expect(session.getState()).toMatchObject({ microphoneStatus: 'unavailable', ending: null });
  });
});

describe('playback', () => {
  it('reports the position within the whole reply', async () => {
    const { session, firstClip, secondClip } = await startSpeakingCall();

    firstClip.finish();
    secondClip.positionMs = 100;

    expect(secondClip.isPlaying).toBe(true);
    expect(session.getPlaybackPositionMs()).toBe(1000);
  });

  it('tells the server when the last clip has played', async () => {
    const { session, fakeCall, firstClip, secondClip } = await startSpeakingCall();

    firstClip.finish();
    secondClip.finish();

    expect(fakeCall.sentEvents.at(-1)).toEqual({ type: 'playback_done', turnId: 'turn' });
    expect(session.getState().phase).toBe('listening');
  });

  it('pauses on speech and resumes when it is discarded', async () => {
    const { fakeCall, firstClip } = await startSpeakingCall();

    fakeCall.receiveEvents({ type: 'speech_started' });
    expect(firstClip.isPlaying).toBe(false);
    fakeCall.receiveEvents({ type: 'speech_discarded' });

    expect(firstClip.isPlaying).toBe(true);
  });

  it('cuts the reply at the played position when words confirm an interruption', async () => {
    const { session, fakeCall, firstClip } = await startSpeakingCall();
    firstClip.positionMs = 450;

    fakeCall.receiveEvents(
      { type: 'speech_started' },
      { type: 'user_transcript', utteranceId: 'a', text: 'Wait', isFinal: false },
    );

    expect(fakeCall.sentEvents.at(-1)).toEqual({
      type: 'interrupt',
      turnId: 'turn',
      playedMs: 450,
    });
    expect(session.getState().exchanges[0]?.reply).toMatchObject({
      words: [{ text: 'One' }, { text: 'two' }],
      isInterrupted: true,
    });
  });

  it('drops the late audio of an interrupted turn', async () => {
    const { session, fakeCall } = await startSpeakingCall();
    session.interrupt();

    fakeCall.receiveEvents(...createReplyEvents('turn', ['Late.']).slice(1));

    expect(fakeCall.clips).toMatchObject([{ isReleased: true }, { isReleased: true }]);
  });

  it('replaces a question and its reply when the member continues it', async () => {
    const { session, fakeCall } = await startSpeakingCall();
    fakeCall.receiveEvents(
      { type: 'user_transcript', utteranceId: 'a', text: 'What to cook', isFinal: true },
      ...createReplyEvents('early', ['Fish.']),
    );

    fakeCall.receiveEvents({
      type: 'user_transcript',
      utteranceId: 'a',
      text: 'What to cook tonight',
      isFinal: true,
    });

    expect(session.getState().exchanges.slice(1)).toEqual([
      { id: 'a', questionText: 'What to cook tonight', reply: null },
    ]);
  });
});

describe('the microphone', () => {
  it('sends little-endian samples as base64', async () => {
    const { fakeCall } = await startSpeakingCall();

    fakeCall.microphone?.onSamples(Int16Array.of(1, -2));

    expect(fakeCall.sentEvents.at(-1)).toEqual({ type: 'audio_in', pcm: 'AQD+/w==' });
  });

  it('sends nothing while muted', async () => {
    const { session, fakeCall } = await startSpeakingCall();

    session.setMuted(true);
    fakeCall.microphone?.onSamples(Int16Array.of(1));

    expect(fakeCall.sentEvents.map((event) => event.type)).toEqual(['start']);
  });
});

describe('endings', () => {
  it('stops the microphone and playback in the background', async () => {
    const { session, fakeCall, firstClip } = await startSpeakingCall();

    session.handleBackground();

    expect([session.getState().ending, fakeCall.microphone, firstClip.isPlaying]).toEqual([
      'backgrounded',
      null,
      false,
    ]);
  });

  it('ends when a phone call takes the microphone', async () => {
    const { session, fakeCall } = await startSpeakingCall();

    fakeCall.microphone?.onInterrupted();

    expect(session.getState().ending).toBe('audio_interrupted');
  });

  it('treats missing heartbeats as a lost connection', async () => {
    const { session } = await startSpeakingCall();

    await jest.advanceTimersByTimeAsync(8000);

    expect(session.getState().ending).toBe('connection_lost');
  });

  it('fetches the transcript only after the server has confirmed the end', async () => {
    const { session, fakeCall, onClosed } = await startSpeakingCall();

    session.end('hung_up');
    expect(onClosed).not.toHaveBeenCalled();
    fakeCall.receiveEvents({ type: 'end', reason: 'hung_up' });

    expect(onClosed).toHaveBeenCalledTimes(1);
  });
});

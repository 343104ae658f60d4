import type { VoiceServerEvent } from '@evenweek/domain';
import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { createReplyEvents, READY_EVENT } from '../../../test/voiceEvents';

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function openCall(
  events: VoiceServerEvent[] = [READY_EVENT],
  services = createFakeServices(),
) {
  const { user } = await renderApp({ url: '/call', services });
  await advanceTime(100);
  act(() => services.fakeCall.receiveEvents(...events));
  return { user, services, fakeCall: services.fakeCall };
}

it('highlights the word at the playback position, however much time has passed', async () => {
  const { fakeCall } = await openCall([
    READY_EVENT,
    ...createReplyEvents('turn', ['Chicken larb would do.']),
  ]);

  Object.assign(fakeCall.clips[0] ?? {}, { positionMs: 350 });
  await advanceTime(1000);

  expect(screen.getByTestId('current-word')).toHaveTextContent('larb');
});

it('interrupts on a tap', async () => {
  const { user, fakeCall } = await openCall([
    READY_EVENT,
    ...createReplyEvents('turn', ['Hello there.']),
  ]);

  await user.press(screen.getByRole('button', { name: 'Interrupt Nora' }));

  expect(fakeCall.sentEvents.at(-1)).toMatchObject({ type: 'interrupt', turnId: 'turn' });
});

it('asks a suggested question', async () => {
  const { user, fakeCall } = await openCall([
    READY_EVENT,
    ...createReplyEvents('turn', [], { suggestedQuestions: ['Why protein?'] }),
  ]);

  await user.press(screen.getByRole('button', { name: 'Why protein?' }));

  expect(fakeCall.sentEvents.at(-1)).toEqual({ type: 'text_in', text: 'Why protein?' });
});

it('explains a denied microphone and still takes a typed question', async () => {
  const services = createFakeServices();
  services.fakeCall.isPermissionGranted = false;
  const { user, fakeCall } = await openCall([READY_EVENT], services);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Type a question' }));
  await user.type(screen.getByLabelText('Your question'), 'Why protein?', { submitEditing: true });

  expect(fakeCall.sentEvents.at(-1)).toEqual({ type: 'text_in', text: 'Why protein?' });
});

it('says that questions must be typed when the server has no speech model', async () => {
  await openCall([{ type: 'ready', canRecognize: false }]);

  expect(screen.getByText('Tap or type your questions')).toBeOnTheScreen();
});

it('dials for help from an urgent reply', async () => {
  const services = createFakeServices();
  const openUrl = jest.spyOn(services, 'openUrl');
  const helpLines = [{ label: 'Call Samaritans', phoneNumber: '116 123' }];
  const { user } = await openCall(
    [
      READY_EVENT,
      ...createReplyEvents('turn', ['Please get help.'], { replyType: 'urgent', helpLines }),
    ],
    services,
  );

  await user.press(screen.getByRole('button', { name: 'Call Samaritans' }));

  expect(openUrl).toHaveBeenCalledWith('tel:116123');
});

it('keeps the transcript on screen when the connection drops', async () => {
  const { fakeCall } = await openCall([
    READY_EVENT,
    { type: 'user_transcript', utteranceId: 'a', text: 'Why protein', isFinal: true },
  ]);

  act(() => fakeCall.socket?.onClose());

  expect(screen.getByText('The call dropped')).toBeOnTheScreen();
  expect(screen.getByText(/Why protein/)).toBeOnTheScreen();
});

it('calls again after a busy server', async () => {
  const { user, fakeCall } = await openCall([{ type: 'end', reason: 'at_capacity' }]);

  await user.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(100);

  expect(fakeCall.sentEvents.filter((event) => event.type === 'start')).toHaveLength(2);
});

it('keeps the screen awake only during the call', async () => {
  const { fakeCall } = await openCall();
  expect(fakeCall.isScreenAwake).toBe(true);

  act(() => fakeCall.receiveEvents({ type: 'end', reason: 'silence_timeout' }));

  expect(fakeCall.isScreenAwake).toBe(false);
});

it('does not dial when offline', async () => {
  const services = createFakeServices();
  services.setIsOnline(false);

  const { fakeCall } = await openCall([], services);

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(fakeCall.sentEvents).toEqual([]);
});

it('offers Premium to a free member, without opening the microphone', async () => {
  const { services } = await renderApp({ url: '/call', isPremium: false });

  expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  expect(services.fakeCall.microphone).toBeNull();
});

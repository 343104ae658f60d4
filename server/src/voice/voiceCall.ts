import { randomUUID } from 'node:crypto';

import {
  isPremiumActive,
  type VoiceClientEvent,
  type VoiceEndReason,
  type VoiceServerEvent,
} from '@evenweek/domain';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyBaseLogger } from 'fastify';

import { acquireCallLease, isCallLeaseHeld, releaseCallLease, type CallLease } from './callLeases';
import type { CallRegistry } from './callRegistry';
import { createCallCoach } from './createCallCoach';
import type { SpeechEngines } from './engines/types';
import { decodePcm } from './engines/wav';
import { createEventReader } from './eventReader';
import { Conversation } from './turns/conversation';
import { authenticateToken } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { ApiError, redactError } from '../http/errors';

const NORMAL_CLOSE_CODE = 1000;
/** About three minutes of audio that the phone has not read. */
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
/** How long a peer has to complete the closing handshake. */
const CLOSE_TIMEOUT_MS = 2000;

export interface VoiceCallContext {
  dependencies: ServerDependencies;
  registry: CallRegistry;
  getEngines: () => Promise<SpeechEngines>;
  log: FastifyBaseLogger;
}

/** One socket on /coach/voice, from authentication to cleanup. */
export class VoiceCall {
  private readonly readEvent = createEventReader();
  private readonly timers: NodeJS.Timeout[] = [];
  private startup: Promise<void> | null = null;
  private ending: Promise<void> | null = null;
  private conversation: Conversation | null = null;
  private lease: CallLease | null = null;

  constructor(
    private readonly socket: WebSocket,
    readonly address: string,
    private readonly context: VoiceCallContext,
  ) {}

  open(): void {
    const { registry, dependencies } = this.context;
    const { startTimeoutMs, maxCallMs } = dependencies.callLimits;
    this.socket.on('message', (data: Buffer, isBinary) => this.handleFrame(data, isBinary));
    this.socket.on('close', () => void this.end('hung_up'));
    this.timers.push(
      setTimeout(() => this.startup ?? this.end('unauthenticated'), startTimeoutMs),
      setTimeout(() => this.end('call_too_long'), maxCallMs),
    );
    if (!registry.addSocket(this)) void this.end('rate_limited');
  }

  /** Never rejects. Only the first reason is sent. */
  end(reason: VoiceEndReason): Promise<void> {
    this.ending ??= this.closeCall(reason);
    return this.ending;
  }

  private handleFrame(data: Buffer, isBinary: boolean): void {
    if (this.ending) return;
    const result = this.readEvent(data, isBinary);
    if ('endReason' in result) void this.end(result.endReason);
    else if (this.startup) this.handleEvent(result.event);
    else if (result.event.type === 'start')
      this.startup = this.startCall(result.event.token).catch((error) => this.handleError(error));
    else void this.end('unauthenticated');
  }

  /** Events between `start` and `ready` are dropped. */
  private handleEvent(event: VoiceClientEvent): void {
    switch (event.type) {
      case 'audio_in':
        return this.conversation?.acceptAudio(decodePcm(Buffer.from(event.pcm, 'base64')));
      case 'text_in':
        return this.conversation?.acceptText(event.text);
      case 'typing':
        return this.conversation?.reportTyping();
      case 'interrupt':
        return this.conversation?.reportPlaybackEnd(event.turnId, event.playedMs);
      case 'playback_done':
        return this.conversation?.reportPlaybackEnd(event.turnId, Infinity);
      case 'end':
        return void this.end('hung_up');
      case 'start':
        return void this.end('malformed_message');
    }
  }

  private async startCall(token: string): Promise<void> {
    const { dependencies, registry, getEngines, log } = this.context;
    const member = await authenticateToken(dependencies, token);
    if (this.ending) return;
    if (!isPremiumActive(member.premiumExpiresAtMs, dependencies.getNowMs()))
      return void this.end('premium_required');
    if (!registry.admitMember(this, member.id)) return void this.end('at_capacity');
    const lease = { userId: member.id, callId: randomUUID() };
    await acquireCallLease(dependencies.database, lease);
    this.lease = lease;

    const engines = await getEngines();
    const recognizer = (await engines.acquireRecognizer?.()) ?? null;
    if (this.ending) return recognizer?.release();
    this.conversation = new Conversation({
      coach: createCallCoach(dependencies, member, log),
      detectSpeech: engines.createSpeechDetector(),
      recognizer,
      synthesizeSpeech: engines.synthesizeSpeech,
      limits: dependencies.callLimits,
      sendEvent: (event) => this.sendEvent(event),
      endCall: (reason) => void this.end(reason),
      onError: (error) => void this.handleConversationError(error, token),
    });
    this.timers.push(
      setInterval(() => {
        this.sendEvent({ type: 'heartbeat' });
        this.verifyCall(token, lease).catch((error) => this.handleError(error));
      }, dependencies.callLimits.heartbeatIntervalMs),
    );
    this.sendEvent({ type: 'ready', canRecognize: recognizer !== null });
    this.conversation.start();
  }

  /** A sign-out, an account deletion or a newer call may have happened on any replica. */
  private async verifyCall(token: string, lease: CallLease): Promise<void> {
    const { dependencies } = this.context;
    const isHeld = await isCallLeaseHeld(dependencies.database, lease);
    await authenticateToken(dependencies, token);
    if (!isHeld) void this.end('replaced');
  }

  /** A query fails when the account was deleted mid-turn, which the session check reports as such. */
  private async handleConversationError(error: unknown, token: string): Promise<void> {
    const cause = await authenticateToken(this.context.dependencies, token).then(
      () => error,
      (sessionError: unknown) => sessionError,
    );
    this.handleError(cause);
  }

  private handleError(error: unknown): void {
    if (error instanceof ApiError && error.statusCode === 401)
      return void this.end(error.code === 'account_deleted' ? error.code : 'unauthenticated');
    this.context.log.error(redactError(error), 'Voice call failed');
    void this.end('server_error');
  }

  private sendEvent(event: VoiceServerEvent): void {
    if (this.ending) return;
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) void this.end('rate_limited');
    else this.socket.send(JSON.stringify(event));
  }

  /** Sends `end` after the transcript is stored, so that the phone's next sync finds it. */
  private async closeCall(reason: VoiceEndReason): Promise<void> {
    const { dependencies, registry, log } = this.context;
    for (const timer of this.timers) clearTimeout(timer);
    try {
      await Promise.all([this.startup, this.conversation?.close()]);
      if (this.lease) await releaseCallLease(dependencies.database, this.lease);
    } catch (error) {
      log.error(redactError(error), 'Closing a voice call failed');
    }
    registry.removeSocket(this);
    this.socket.send(JSON.stringify({ type: 'end', reason } satisfies VoiceServerEvent));
    this.socket.close(NORMAL_CLOSE_CODE, reason);
    setTimeout(() => this.socket.terminate(), CLOSE_TIMEOUT_MS).unref();
  }
}

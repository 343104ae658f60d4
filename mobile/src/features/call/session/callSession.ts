import { getPcmLevel, type TimedWord } from '@evenweek/domain';

import { CallConnection } from './callConnection';
import {
  addReply,
  appendWords,
  INITIAL_CALL_STATE,
  setQuestion,
  truncateReply,
  type CallEnding,
  type CallState,
} from './callState';
import type { ServerEvent, ServerEventOf } from './events';
import { TurnPlayer } from './turnPlayer';
import { createEmitter } from '../../../createEmitter';
import type { CallServices } from '../../../services/call/types';

const SYNC_TIMEOUT_MS = 3000;
const TYPING_REPORT_INTERVAL_MS = 5000;

export interface CallSessionOptions {
  services: Pick<CallServices, 'callAudio' | 'openSocket'>;
  apiUrl: string;
  token: string;
  /** Pushes recent logs, so that Nora's figures are current. */
  syncRecords: () => Promise<unknown>;
  /** Called once the server has stored the transcript, or the connection is gone. */
  onClosed: () => void;
}

/** The state machine of one call. It has no dependency on React or on a platform. */
export class CallSession {
  private state = INITIAL_CALL_STATE;
  private readonly emitter = createEmitter();
  private connection: CallConnection | null = null;
  private player: TurnPlayer | null = null;
  /** Words whose audio has not arrived yet. */
  private pendingWords: TimedWord[] = [];
  private stopMicrophone: (() => void) | null = null;
  private microphoneLevel = 0;
  private isMemberSpeaking = false;
  private isStarted = false;
  private isRequestingPermission = false;
  private typingReportedAtMs = 0;

  constructor(private readonly options: CallSessionOptions) {}

  readonly getState = (): CallState => this.state;

  readonly subscribe = this.emitter.subscribe;

  /** Never rejects: a failure ends the call or sets `microphoneStatus`. */
  async start(): Promise<void> {
    if (this.isStarted || this.state.ending) return;
    this.isStarted = true;
    const { services, apiUrl, token } = this.options;
    await Promise.all([
      this.syncRecords(),
      this.startAudio().catch(() => this.end('audio_failed')),
    ]);
    if (this.state.ending) return;
    this.connection = new CallConnection({
      openSocket: services.openSocket,
      apiUrl,
      token,
      onEvent: (event) => this.handleEvent(event),
      onClose: () => {
        this.end(this.state.connectedAtMs === null ? 'unreachable' : 'connection_lost');
        this.options.onClosed();
      },
    });
  }

  /** Only the first ending counts. The socket stays open until the server confirms it. */
  end(ending: CallEnding): void {
    if (this.state.ending) return;
    this.interrupt();
    this.update({ ending });
    this.stopMicrophone?.();
    if (this.state.connectedAtMs === null) this.connection?.close();
    else this.connection?.sendEvent({ type: 'end', reason: ending });
  }

  /** A connected call rides out a short outage; its heartbeat timeout ends it otherwise. */
  handleNetwork(isOnline: boolean): void {
    if (isOnline) void this.start();
    else if (this.state.connectedAtMs === null) this.end('offline');
  }

  /** Android reports its permission dialog as the app going to the background. */
  handleBackground(): void {
    if (!this.isRequestingPermission) this.end('backgrounded');
  }

  /** Stops the active reply for good. */
  interrupt(): void {
    const { player } = this;
    if (!player) return;
    const playedMs = Math.round(player.getPositionMs());
    this.connection?.sendEvent({ type: 'interrupt', turnId: player.turnId, playedMs });
    this.update({ exchanges: truncateReply(this.state.exchanges, player.turnId, playedMs) });
    this.releasePlayer();
  }

  /** The microphone keeps running, because stopping it deactivates the iOS audio session. */
  setMuted(isMuted: boolean): void {
    this.update({ isMuted });
  }

  sendQuestion(text: string): void {
    this.interrupt();
    this.connection?.sendEvent({ type: 'text_in', text });
    this.update({ phase: 'thinking' });
  }

  reportTyping(): void {
    if (Date.now() - this.typingReportedAtMs < TYPING_REPORT_INTERVAL_MS) return;
    this.typingReportedAtMs = Date.now();
    this.connection?.sendEvent({ type: 'typing' });
  }

  getPlaybackPositionMs(): number {
    return this.player?.getPositionMs() ?? 0;
  }

  /** Returns the level of whoever holds the turn, from 0 to 1. */
  getVoiceLevel(): number {
    if (this.state.phase === 'speaking') return this.player?.getLevel() ?? 0;
    return this.isMemberSpeaking && !this.state.isMuted ? this.microphoneLevel : 0;
  }

  /** A slow or failed sync does not prevent the call; the sync engine retries it. */
  private syncRecords(): Promise<void> {
    return new Promise((resolve) => {
      const timeout = setTimeout(resolve, SYNC_TIMEOUT_MS);
      const finish = (): void => {
        clearTimeout(timeout);
        resolve();
      };
      this.options.syncRecords().then(finish, finish);
    });
  }

  private async startAudio(): Promise<void> {
    const { callAudio } = this.options.services;
    this.isRequestingPermission = true;
    const isGranted = await callAudio.requestMicrophonePermission();
    this.isRequestingPermission = false;
    if (this.state.ending) return;
    await callAudio.prepareSession();
    if (!isGranted) return this.update({ microphoneStatus: 'denied' });
    try {
      this.stopMicrophone = await callAudio.startMicrophone({
        onSamples: (samples) => this.handleSamples(samples),
        onInterrupted: () => this.end('audio_interrupted'),
      });
    } catch {
      return this.update({ microphoneStatus: 'unavailable' });
    }
    if (this.state.ending) this.stopMicrophone();
  }

  private handleSamples(samples: Int16Array): void {
    const { connectedAtMs, isMuted, ending } = this.state;
    if (connectedAtMs === null || isMuted || ending) return;
    this.microphoneLevel = getPcmLevel(samples);
    this.connection?.sendAudio(samples);
  }

  private handleEvent(event: ServerEvent): void {
    if (this.state.ending) return;
    // Events of an interrupted turn may still be on their way.
    if ('turnId' in event && event.type !== 'turn_start' && event.turnId !== this.player?.turnId)
      return;
    switch (event.type) {
      case 'ready':
        return this.update({
          phase: 'thinking',
          connectedAtMs: Date.now(),
          canRecognize: event.canRecognize,
        });
      case 'speech_started':
        return this.setMemberSpeaking(true);
      case 'speech_discarded':
        return this.setMemberSpeaking(false);
      case 'user_transcript':
        return this.handleTranscript(event);
      case 'turn_start':
        return this.startTurn(event);
      case 'transcript_word':
        return void this.pendingWords.push({ text: event.text, startMs: event.startMs });
      case 'audio_out':
        return this.handleAudio(event);
      case 'turn_end':
        return this.player?.markComplete();
      case 'end':
        return this.end(event.reason);
      case 'heartbeat':
        return;
    }
  }

  private setMemberSpeaking(isMemberSpeaking: boolean): void {
    this.isMemberSpeaking = isMemberSpeaking;
    this.player?.setPaused(isMemberSpeaking);
    this.update({ phase: this.player && !isMemberSpeaking ? 'speaking' : 'listening' });
  }

  private handleTranscript({ utteranceId, text, isFinal }: ServerEventOf<'user_transcript'>): void {
    this.interrupt();
    this.isMemberSpeaking = !isFinal;
    this.update({
      phase: isFinal ? 'thinking' : 'listening',
      exchanges: setQuestion(this.state.exchanges, utteranceId, text),
    });
  }

  private startTurn({ turnId, helpLines, suggestedQuestions }: ServerEventOf<'turn_start'>): void {
    this.interrupt();
    this.pendingWords = [];
    this.player = new TurnPlayer(
      turnId,
      this.options.services.callAudio,
      this.isMemberSpeaking,
      () => {
        this.connection?.sendEvent({ type: 'playback_done', turnId });
        this.releasePlayer();
      },
    );
    this.update({
      activeTurnId: turnId,
      exchanges: addReply(this.state.exchanges, turnId),
      ...(helpLines.length > 0 && { helpLines }),
      ...(suggestedQuestions.length > 0 && { suggestedQuestions }),
    });
  }

  private handleAudio(event: ServerEventOf<'audio_out'>): void {
    try {
      this.player?.addClip(event);
    } catch {
      return this.end('audio_failed');
    }
    this.update({
      phase: this.isMemberSpeaking ? 'listening' : 'speaking',
      exchanges: appendWords(this.state.exchanges, event.turnId, this.pendingWords.splice(0)),
    });
  }

  private releasePlayer(): void {
    this.player?.release();
    this.player = null;
    this.update({ phase: 'listening', activeTurnId: null });
  }

  private update(changes: Partial<CallState>): void {
    this.state = { ...this.state, ...changes };
    this.emitter.emit();
  }
}

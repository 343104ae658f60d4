import { VOICE_PATH } from '@evenweek/domain';

import type { ClientEvent, ServerEvent } from './events';
import type { CallServices, CallSocket } from '../../../services/call/types';

const CONNECT_TIMEOUT_MS = 20_000;
/** The server sends a heartbeat every 2 s. A dead mobile connection often raises no close event. */
const HEARTBEAT_TIMEOUT_MS = 8000;

export interface ConnectionOptions {
  openSocket: CallServices['openSocket'];
  apiUrl: string;
  token: string;
  onEvent: (event: ServerEvent) => void;
  /** Called once, after the server's `end` event or when the connection is lost. */
  onClose: () => void;
}

function encodeSamples({ buffer, byteOffset, byteLength }: Int16Array): string {
  return btoa(String.fromCharCode(...new Uint8Array(buffer, byteOffset, byteLength)));
}

/** The authenticated socket of one call. */
export class CallConnection {
  private readonly socket: CallSocket;
  private timeout: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(private readonly options: ConnectionOptions) {
    this.timeout = setTimeout(() => this.close(), CONNECT_TIMEOUT_MS);
    this.socket = options.openSocket(options.apiUrl.replace(/^http/, 'ws') + VOICE_PATH, {
      onOpen: () => this.sendEvent({ type: 'start', token: options.token }),
      onMessage: (data) => this.handleEvent(JSON.parse(data)),
      onClose: () => this.close(),
    });
  }

  sendEvent(event: ClientEvent): void {
    if (!this.isClosed) this.socket.send(JSON.stringify(event));
  }

  sendAudio(samples: Int16Array): void {
    this.sendEvent({ type: 'audio_in', pcm: encodeSamples(samples) });
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.timeout);
    this.socket.close();
    this.options.onClose();
  }

  private handleEvent(event: ServerEvent): void {
    if (this.isClosed) return;
    clearTimeout(this.timeout);
    this.timeout = setTimeout(() => this.close(), HEARTBEAT_TIMEOUT_MS);
    this.options.onEvent(event);
    if (event.type === 'end') this.close();
  }
}

import type { CallSocket, SocketHandlers } from './types';

/** A failure is reported through `onClose`, which follows every error event. */
export function openWebSocket(url: string, handlers: SocketHandlers): CallSocket {
  const socket = new WebSocket(url);
  socket.onopen = handlers.onOpen;
  socket.onmessage = (event) => handlers.onMessage(event.data);
  socket.onclose = handlers.onClose;
  return {
    send(data) {
      if (socket.readyState === WebSocket.OPEN) socket.send(data);
    },
    close: () => socket.close(),
  };
}

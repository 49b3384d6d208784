export interface SocketListener {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the socket fails to open. */
  onClose: () => void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** Must not call `listener` before it returns. */
export type SocketFactory = (url: string, listener: SocketListener) => Socket;

export const openWebSocket: SocketFactory = (url, listener) => {
  const socket = new WebSocket(url);
  socket.onopen = listener.onOpen;
  socket.onmessage = event => listener.onMessage(event.data);
  socket.onclose = listener.onClose;
  return socket;
};

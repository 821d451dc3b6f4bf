import type { Socket, SocketListener } from '@/services/network';

const OPEN_READY_STATE = 1;

/** Returns the WebSocket URL of `path` on the server at `apiUrl`. */
export function buildSocketUrl(apiUrl: string, path: string): string {
  return apiUrl.replace(/^http/, 'ws') + path;
}

/** Adapts a connecting standard WebSocket to `Socket`. */
export function adaptWebSocket(webSocket: WebSocket, listener: SocketListener): Socket {
  let isClosed = false;
  webSocket.binaryType = 'arraybuffer';
  webSocket.onopen = () => {
    // Android ignores close() on a connecting socket, so an abandoned attempt can still open.
    if (isClosed) webSocket.close();
    else listener.onOpen();
  };
  webSocket.onmessage = ({ data }: { data: string | ArrayBuffer }) => {
    if (!isClosed) listener.onMessage(typeof data === 'string' ? data : new Uint8Array(data));
  };
  // A close event follows every error event and reports the failure.
  webSocket.onerror = () => undefined;
  webSocket.onclose = ({ code }) => {
    if (isClosed) return;
    isClosed = true;
    listener.onClose(code);
  };
  return {
    send(data) {
      if (webSocket.readyState === OPEN_READY_STATE) webSocket.send(data);
    },
    close() {
      isClosed = true;
      webSocket.close();
    },
  };
}

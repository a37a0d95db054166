import { getServices } from '@/services/registry';
import { useSessionStore } from '@/stores/session';
import { createBackoffTimer } from './backoff';

export interface LiveConnection {
  /** Replaces the socket, which can be dead without a close event after a suspension or a change of network. */
  reconnect: () => void;
  close: () => void;
}

/**
 * Keeps a WebSocket open and calls onChange for each message, all of which mean "sync now". It also calls onChange when
 * the socket closes: that sync detects an ended session, and is a slow poll on networks that block WebSockets.
 */
export function openLiveConnection(onChange: () => void): LiveConnection {
  let socket: WebSocket | undefined;
  const reconnectTimer = createBackoffTimer(openSocket);

  function openSocket(): void {
    const newSocket = new WebSocket(`${getServices().apiBaseUrl.replace(/^http/, 'ws')}/live`);
    newSocket.onopen = () => newSocket.send(JSON.stringify({ token: useSessionStore.getState().session?.token }));
    newSocket.onmessage = () => {
      reconnectTimer.reset();
      onChange();
    };
    newSocket.onclose = () => {
      reconnectTimer.schedule();
      onChange();
    };
    socket = newSocket;
  }

  function closeSocket(): void {
    reconnectTimer.reset();
    const oldSocket = socket;
    if (!oldSocket) return;
    // Android ignores close() while a socket is still connecting.
    oldSocket.onopen = () => oldSocket.close();
    oldSocket.onmessage = null;
    oldSocket.onclose = null;
    oldSocket.close();
  }

  openSocket();
  return {
    reconnect() {
      closeSocket();
      openSocket();
    },
    close: closeSocket,
  };
}

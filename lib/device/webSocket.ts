import type { Device } from './Device';

export const openWebSocket: Device['openSocket'] = (url, { onOpen, onFrame, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onFrame(String(data));
  socket.onclose = ({ code }) => onClose(code);
  return socket;
};

/**
 * A socket with no server, to hand in as the device's `openSocket`. `answer` decides what each send gets:
 * `echo`, `delay(ms)`, `refuse(reason, final)` or `ignore`.
 */
export function standInSocket() {
  let current;

  const standIn = {
    answer: echo,
    isReachable: true,
    answersPings: true,
    dials: 0,
    sends: [],
    cut: () => current.onClose(1006),

    open(_url, handlers) {
      current = handlers;
      standIn.dials++;
      const reply = (event) => handlers.onFrame(JSON.stringify(event));
      setTimeout(() => (standIn.isReachable ? handlers.onOpen() : handlers.onClose(1006)));
      return {
        close() {},
        send(text) {
          const frame = JSON.parse(text);
          if (frame.type === 'ping' && standIn.answersPings) reply({ type: 'pong' });
          if (frame.type !== 'message.send') return;
          standIn.sends.push(frame);
          standIn.answer(frame, reply);
        },
      };
    },
  };
  return standIn;
}

export const echo = ({ clientId }, reply) => reply({ type: 'message.ack', clientId, id: `stored-${clientId}` });
export const delay = (milliseconds) => (frame, reply) => setTimeout(echo, milliseconds, frame, reply);
export const ignore = () => {};
export const refuse =
  (reason, final) =>
  ({ clientId }, reply) =>
    reply({ type: 'message.refused', clientId, reason, final });

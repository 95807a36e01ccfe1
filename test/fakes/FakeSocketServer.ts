/** Creates sockets that open immediately and record the messages sent on them. */
export class FakeSocketServer {
  readonly sockets = [];

  get latestSocket() {
    return this.sockets.at(-1);
  }

  createSocket = () => {
    const socket = {
      sentMessages: [],
      isClosed: false,
      send: (json) => socket.sentMessages.push(JSON.parse(json)),
      close: () => (socket.isClosed = true),
    };
    this.sockets.push(socket);
    void Promise.resolve().then(() => socket.onopen?.());
    return socket;
  };

  sendState(type, topicId, state) {
    this.latestSocket.onmessage({ data: JSON.stringify({ ...state, type, topicId }) });
  }

  sendChange(resource) {
    this.latestSocket.onmessage({ data: JSON.stringify({ type: 'change', resource }) });
  }

  closeConnection(code = 1006) {
    this.latestSocket.onclose({ code });
  }
}

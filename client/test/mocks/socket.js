import { EventEmitter } from 'node:events';

// A socket that connects at once and acknowledges a message with its echo. A test plays the server with `receive`.
class EchoSocket extends EventEmitter {
  connected = false;
  sent = [];

  receive = (event, ...payload) => EventEmitter.prototype.emit.call(this, event, ...payload);
  emit = (event, payload) => void this.sent.push([event, payload]);
  emitWithAck = async (event, payload) => (this.emit(event, payload), payload);
  timeout = () => this;
  volatile = this;

  connect() {
    this.connected = true;
    this.receive('connect');
  }

  disconnect() {
    this.connected = false;
  }
}

export const io = () => new EchoSocket();

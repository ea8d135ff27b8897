import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createSocket } from './createSocket';

jest.mock('socket.io-client');

let transport;
let socket;

beforeEach(() => {
  jest.useFakeTimers();
  transport = Object.assign(new EventEmitter(), {
    active: false,
    connected: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  io.mockReturnValue(transport);
  socket = createSocket('https://api.example.test', 'session-token');
});

afterEach(() => jest.useRealTimers());

test('uses only WebSocket and sends the token in the handshake', () => {
  expect(io.mock.calls[0][1]).toMatchObject({
    transports: ['websocket'],
    extraHeaders: { Authorization: 'Bearer session-token' },
  });
});

test.each([
  ['connect_error', new Error('refused')],
  ['disconnect', 'io server disconnect'],
])('reports a refusal and reconnects after %s', (event, argument) => {
  const handleRefusal = jest.fn();
  socket.subscribe('refused', handleRefusal);

  transport.emit(event, argument);
  jest.runAllTimers();

  expect(handleRefusal).toHaveBeenCalledTimes(1);
  expect(transport.connect).toHaveBeenCalledTimes(1);
});

test("leaves a transport failure to the library's own reconnection", () => {
  transport.active = true;

  transport.emit('connect_error', new Error('websocket error'));
  jest.runAllTimers();

  expect(transport.connect).not.toHaveBeenCalled();
});

test('stops retrying once closed', () => {
  transport.emit('connect_error', new Error('refused'));

  socket.close();
  jest.runAllTimers();

  expect(transport.connect).not.toHaveBeenCalled();
});

test('distinguishes a reconnection from the first connection', () => {
  const handleConnect = jest.fn();
  socket.subscribe('connect', handleConnect);

  transport.emit('connect');
  transport.emit('disconnect', 'transport close');
  transport.emit('connect');

  expect(handleConnect.mock.calls).toEqual([
    [{ isReconnection: false }],
    [{ isReconnection: true }],
  ]);
});

test('rejects an event while disconnected instead of buffering it', async () => {
  await expect(socket.emitWithAck('chat:join', { orderId: 'order' })).rejects.toThrow(
    'disconnected',
  );
});

test('opens a new connection when an acknowledgement times out', async () => {
  transport.connected = true;
  transport.disconnect.mockReturnValue(transport);
  transport.timeout = () => ({ emitWithAck: () => Promise.reject(new Error('timed out')) });

  await expect(socket.emitWithAck('chat:join', { orderId: 'order' })).rejects.toThrow('timed out');

  expect(transport.connect).toHaveBeenCalledTimes(1);
});

import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from '../../dev/addresses.js';
import { startChildProcess } from '../../dev/stack/childProcess.js';
import {
  assertPortsFree,
  assertPrerequisites,
} from '../../dev/stack/prerequisites.js';

let server;
let port;

beforeEach(async () => {
  server = createServer().listen(0, HOST);
  await once(server, 'listening');
  ({ port } = server.address());
});

afterEach(() => {
  server.close();
  jest.restoreAllMocks();
});

test('a missing program is named', () => {
  jest.spyOn(which, 'sync').mockReturnValueOnce(null);
  expect(assertPrerequisites).toThrow('"java" is not on PATH');
});

test('a taken port is named', () =>
  expect(assertPortsFree([port])).rejects.toThrow(
    `in use on ${HOST}: ${port}.`,
  ));

test('stopping a server during start-up also ends its detached child', async () => {
  const childScript = `require('net').connect(${port}, '${HOST}').resume()`;
  const { ready, stop } = startChildProcess({
    name: 'sample',
    command: process.execPath,
    args: [
      '-e',
      `require('child_process').spawn(process.execPath, ['-e', "${childScript}"], { detached: true })`,
    ],
    readyText: 'Ready',
  });
  const [socket] = await once(server, 'connection');
  const [startup] = await Promise.allSettled([
    ready,
    stop(),
    once(socket.resume(), 'close'),
  ]);
  expect(startup.status).toBe('rejected');
  expect(socket.destroyed).toBe(true);
});

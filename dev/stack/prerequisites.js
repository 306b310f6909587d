import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from '../addresses.js';

const PROGRAMS = {
  java: 'Java 17 or later, which runs the Firestore emulator',
  firebase: 'The Firebase CLI (npm install --global firebase-tools@14)',
};

export const assertPrerequisites = () => {
  const problems = Object.entries(PROGRAMS)
    .filter(([program]) => !which.sync(program, { nothrow: true }))
    .map(
      ([program, description]) =>
        `${description} is required, but "${program}" is not on PATH.`,
    );
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
};

const isPortTaken = async port => {
  const server = createServer().listen(port, HOST);
  try {
    await once(server, 'listening');
  } catch {
    return true;
  }
  await once(server.close(), 'close');
  return false;
};

export const assertPortsFree = async ports => {
  const results = await Promise.all(ports.map(isPortTaken));
  const takenPorts = ports.filter((port, index) => results[index]);
  if (takenPorts.length > 0) {
    throw new Error(
      `Ports already in use on ${HOST}: ${takenPorts.join(', ')}. Stop the program that uses them, or set CURBCARD_PORT_OFFSET to a number to add to every port.`,
    );
  }
};

export const PROJECT_ID = 'demo-curbcard';
export const HOST = '127.0.0.1';

/** Added to every port, so that tests and benchmarks can run beside `npm run dev`. */
export const PORT_OFFSET = Number(process.env.CURBCARD_PORT_OFFSET ?? 0);

const BASE_PORTS = {
  hub: 4400,
  logging: 4401,
  eventarc: 4402,
  tasks: 4403,
  functions: 5001,
  firestore: 8080,
  app: 8090,
  site: 8091,
  inbox: 8092,
  smtp: 8093,
  sms: 8094,
  payments: 8095,
  auth: 9099,
  firestoreWebsocket: 9150,
};

export const getPort = name => BASE_PORTS[name] + PORT_OFFSET;

export const listPorts = () => Object.keys(BASE_PORTS).map(getPort);

export const getUrl = name => `http://${HOST}:${getPort(name)}`;

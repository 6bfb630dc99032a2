import { networkInterfaces } from 'node:os';
import { CLIENT, installClient, main, run } from './steps.js';

// A phone cannot reach "localhost", so it is given this computer's address on the network.
const networkAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';

await main(() => {
  installClient();
  const { EXPO_PUBLIC_API_URL, PUBLIC_URL, PORT } = process.env;
  const server = EXPO_PUBLIC_API_URL || PUBLIC_URL || `http://${networkAddress()}:${PORT || 4000}`;
  const title = `Starting Expo for the server at ${server}. Keep \`npm start\` running beside it.`;
  run(title, 'npm start', { cwd: CLIENT, env: { EXPO_PUBLIC_API_URL: server } });
});

import { fileURLToPath } from 'node:url';

import concurrently from 'concurrently';

const isFake = process.argv.includes('--fake');
const apiPort = process.env.PORT ?? '3000';

// Raw output with inherited input keeps Expo's QR code and keyboard shortcuts.
const { result } = concurrently(
  [
    { name: 'server', command: `tsx ${isFake ? 'fakeServer' : 'server'}/main.mts` },
    { name: 'app', command: 'expo start --go', env: { EXPO_PUBLIC_API_PORT: apiPort } },
  ],
  {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    raw: true,
    killOthersOn: ['failure', 'success'],
  },
);
// Each command has already printed its own error.
process.exitCode = await result.then(
  () => 0,
  () => 1,
);

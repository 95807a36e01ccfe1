// Starts the dev entries of the server and the app. Arguments are passed to the server.
import concurrently from 'concurrently';
import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile();
const apiPort = process.env.PORT || 8000;
const appPort = process.env.APP_PORT || 8081;

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `poetry -C server run python -m dev ${process.argv.slice(2).join(' ')}`,
    },
    {
      name: 'app',
      command: `expo start dev --web --localhost --port ${appPort}`,
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_API_URL: `http://127.0.0.1:${apiPort}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'cyan'] },
);

result.catch(() => {
  process.exitCode = 1;
});

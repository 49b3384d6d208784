/** `npm run dev`: prepares the database, then runs every development process until one exits or Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

import { buildPreviewCommand, buildServerCommand } from './commands';

const {
  DEV_HOST = '127.0.0.1',
  API_PORT = '8000',
  PREVIEW_PORT = '8100',
  SMTP_PORT = '2525',
  RCT_METRO_PORT = '8081',
} = process.env;

if (!existsSync('server/.venv') && !process.env.VIRTUAL_ENV) {
  console.error('server/.venv does not exist. Run: poetry -C server install');
  process.exit(1);
}
console.log('Migrating the database and adding sample data...');
if (spawnSync(buildServerCommand('prepare'), { shell: true, stdio: 'inherit' }).status !== 0) {
  process.exit(1);
}

console.log(`
  Preview  http://127.0.0.1:${PREVIEW_PORT}
  Stories  http://127.0.0.1:${PREVIEW_PORT}/stories
  API      http://${DEV_HOST}:${API_PORT}
  Fakes    http://${DEV_HOST}:${API_PORT}/dev
  SMTP     127.0.0.1:${SMTP_PORT}
  Metro    http://${DEV_HOST}:${RCT_METRO_PORT}
`);

const { result } = concurrently(
  [
    { name: 'api', command: buildServerCommand('api') },
    { name: 'worker', command: buildServerCommand('worker') },
    { name: 'smtp', command: buildServerCommand('smtp') },
    {
      name: 'metro',
      command: `npx react-native start --no-interactive --host ${DEV_HOST} --port ${RCT_METRO_PORT}`,
    },
    { name: 'preview', command: buildPreviewCommand(PREVIEW_PORT) },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.catch(() => process.exit(1));

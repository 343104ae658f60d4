import { TEST_LOGIN_HELP } from '../testLogins';
import { buildFakeServer } from './buildFakeServer';
import { SWITCHES_HELP } from './switches';

const port = Number(process.env.PORT ?? 3000);
const app = await buildFakeServer();
await app.listen({ host: process.env.HOST ?? '0.0.0.0', port });
console.log(`Fake API: http://localhost:${port}\n${SWITCHES_HELP}\n${TEST_LOGIN_HELP}`);

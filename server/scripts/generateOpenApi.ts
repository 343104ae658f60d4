import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';

import { buildServer } from '../src/buildServer';
import { createDependencies } from '../src/dependencies';
import { createSmtpMailer } from '../src/mail/mailer';
import { SERVER_DIRECTORY } from '../src/paths';

// The document depends only on the route schemas, so neither the database nor the mailer connects.
const app = buildServer(
  createDependencies({}, drizzle.mock(), createSmtpMailer('smtp://localhost', '')),
);
await app.ready();
await writeFile(
  path.join(SERVER_DIRECTORY, 'openapi.json'),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();

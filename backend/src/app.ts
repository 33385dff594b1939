import type { AddressInfo } from 'node:net';
import { LIMITS } from '@campus/domain/rules/limits';
import { MINUTE, SECOND } from '@campus/domain/rules/time';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { StartupError, type Settings } from './config/settings';
import { openStore } from './database/connection';
import { systemClock, type Clock } from './gateways/clock';
import { createMailer } from './gateways/mailer';
import { openPhotoFiles } from './gateways/photoFiles';
import { createThrottle, noThrottle } from './gateways/throttle';
import { createTurnstile, type Turnstile } from './gateways/turnstile';
import { JOBS } from './jobs/jobs';
import { startScheduler } from './jobs/scheduler';
import { sendError } from './middleware/errors';
import { loggerOptions, registerRequestLog, type LogStream } from './middleware/logging';
import { registerSecurityHeaders } from './middleware/securityHeaders';
import { registerValidation } from './middleware/validation';
import { registerApi } from './routes/api';
import { registerAppAssociation } from './routes/appAssociation';
import { registerHealth } from './routes/health';
import { registerOpenApi } from './routes/openApi';
import { registerPrivacyPage } from './routes/privacyPage';
import { registerWebApp } from './routes/webApp';
import type { Context } from './services/context';
import { createSockets } from './websocket/sockets';

export interface AppOptions {
  settings: Settings;
  /** The built web app. Without it only the API is served. */
  webRoot?: string | undefined;
  /** The Markdown that the privacy page is made from. */
  privacyFile: string;
  inMemory?: boolean;
  clock?: Clock;
  liftRateLimits?: boolean | undefined;
  print?: (line: string) => void;
  logStream?: LogStream;
}

export interface RunningApp {
  port: number;
  context: Context;
  runDueJobs(): Promise<void>;
  stop(): Promise<void>;
}

/** With Node's default of 511, a campus that reconnects all at once spends minutes in TCP retries. The system may cap it. */
const LISTEN_BACKLOG = 65_535;
const SHUTDOWN_GRACE_MS = 5 * SECOND;

async function registerHttp(
  app: FastifyInstance,
  context: Context,
  turnstile: Turnstile,
  { webRoot, privacyFile }: Pick<AppOptions, 'webRoot' | 'privacyFile'>,
): Promise<void> {
  app.setErrorHandler(sendError);
  registerRequestLog(app, context.settings);
  registerValidation(app);
  await registerSecurityHeaders(app, context.settings);
  await app.register(multipart);
  await app.register(compress, { threshold: 4096, encodings: ['gzip'], globalDecompression: false });
  await registerOpenApi(app);
  registerHealth(app, context);
  registerAppAssociation(app, context.settings);
  registerPrivacyPage(app, context.settings, privacyFile);
  registerApi(app, context, turnstile);
  await registerWebApp(app, webRoot);
}

export async function startApp({ settings, ...options }: AppOptions): Promise<RunningApp> {
  const photoFiles = await openPhotoFiles(settings.DATA_DIR).catch((error: Error) => {
    throw new StartupError(`DATA_DIR cannot be used: ${error.message}.`);
  });
  const { db, pool } = await openStore(settings, options.inMemory);
  const app = Fastify({
    logger: loggerOptions(settings, options.logStream ?? process.stderr),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 5 * MINUTE,
    frameworkErrors: sendError,
  });
  const turnstile = createTurnstile(app.server);
  const sockets = createSockets(app.server, turnstile, () => context);
  const sender =
    settings.MAIL_FROM ?? `Campus Safety <no-reply@${new URL(settings.PUBLIC_URL ?? 'http://localhost').hostname}>`;
  let port = settings.PORT;
  const context: Context = {
    db,
    settings,
    photoFiles,
    clock: options.clock ?? systemClock,
    mailer: settings.SMTP_URL ? createMailer(settings.SMTP_URL, sender) : undefined,
    throttle: options.liftRateLimits ? noThrottle : createThrottle(pool),
    realtime: sockets,
    log: app.log,
    print: options.print ?? console.log,
    publicUrl: () => settings.PUBLIC_URL ?? `http://localhost:${port}`,
  };

  async function release(): Promise<void> {
    const impatience = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    // A connection that was busy when the server closed would otherwise be kept alive to the end of the grace.
    const sweep = setInterval(() => app.server.closeIdleConnections(), SECOND / 10);
    await app.close();
    clearInterval(sweep);
    clearTimeout(impatience);
    await sockets.close();
    context.mailer?.close();
    await db.destroy();
  }

  app.addHook('preClose', (done) => {
    sockets.dropClients();
    done();
  });
  await registerHttp(app, context, turnstile, options);
  await sockets.open();
  try {
    await app.listen({ port, host: settings.HOST, backlog: LISTEN_BACKLOG });
  } catch (error) {
    await release();
    throw new StartupError(`Cannot listen on HOST ${settings.HOST} and PORT ${port}: ${(error as Error).message}.`);
  }
  port = (app.server.address() as AddressInfo).port;

  const scheduler = startScheduler(context, JOBS);
  return {
    port,
    context,
    runDueJobs: () => scheduler.runDue(),
    async stop() {
      await scheduler.stop();
      await release();
    },
  };
}

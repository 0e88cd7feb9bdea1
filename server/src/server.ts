import type { FastifyInstance } from 'fastify';
import { prepareFirstSetup } from './auth/oneTimeCodes';
import { ChannelDirectory } from './channels/channelDirectory';
import { TRANSPORTS } from './channels/transports';
import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import { openDatabase } from './db/openDatabase';
import { FEATURES } from './features';
import { createHttpServer } from './http/httpServer';
import { listen, publicUrlOf, requireEncryption } from './http/listening';
import { Network } from './http/network';
import { Router } from './http/router';
import { serveWebApp } from './http/webApp';
import { Keyring, loadSecretKey } from './keyring';
import { createLog, type Log } from './log';
import { MediaStore } from './media/mediaStore';
import { realtimeFeature } from './realtime/realtimeFeature';
import type { Feature, Services } from './services';

export interface RunningServer {
  services: Services;
  http: FastifyInstance;
  port: number;
  /** Lets its holder create the first workspace; null once there is one. */
  setupCode: string | null;
  stop(): Promise<void>;
}

function assembleFeatures(services: Services): Feature[] {
  const features = FEATURES.map((create) => create(services));
  services.hooks.push(...features.flatMap((feature) => feature.hooks ?? []));
  return [
    ...features,
    realtimeFeature(
      services,
      features.flatMap((feature) => feature.frames ?? []),
    ),
  ];
}

export async function startServer(
  config: Config,
  clock: Clock = systemClock,
  log: Log = createLog(config.logLevel),
): Promise<RunningServer> {
  requireEncryption(config);
  const http = await createHttpServer(config, log);
  const database = await openDatabase(config, { clock, log }, 'server');
  const keyring = new Keyring(loadSecretKey(config));
  let port = config.port;
  const publicUrl = (): string => publicUrlOf(config, port);
  const services: Services = {
    config,
    clock,
    log,
    database,
    keyring,
    publicUrl,
    network: new Network(config.privateHosts),
    media: new MediaStore({ config, clock, database, keyring, publicUrl }),
    channels: new ChannelDirectory(database, keyring, TRANSPORTS),
    hooks: [],
  };
  const features = assembleFeatures(services);

  async function stop(): Promise<void> {
    await http.close();
    await Promise.all(features.map(async (feature) => feature.stop?.()));
    await services.network.close();
    await database.close();
  }

  try {
    const router = new Router(http, database);
    for (const feature of features) feature.routes?.(router);
    serveWebApp(http, config);
    await services.channels.reload();
    const setupCode = await prepareFirstSetup(services);
    port = await listen(http, config);
    for (const feature of features) await feature.start?.();
    return { services, http, port, setupCode, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

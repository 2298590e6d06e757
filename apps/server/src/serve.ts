import { isWebAppBuilt } from './http/web-app';
import { type RunningServer, startServer } from './server';
import type { Settings } from './settings';

/** Starts the server, says where, and closes it in good order on Ctrl-C or SIGTERM. */
export async function serve(settings: Settings): Promise<RunningServer> {
  const server = await startServer(settings);
  const mode = settings.market.mode === 'test' ? 'test mode: no real money moves' : 'live mode';
  console.log(`Serving at ${settings.publicUrl ?? server.url} (${mode})`);
  if (!isWebAppBuilt()) console.log('The web app is not built, so only the API is served. `npm start` builds it.');

  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  stopAsked.then(server.close).catch(server.backend.reportError);
  return server;
}

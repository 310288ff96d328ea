import { serveWebBuild } from '../../../dev/node/webBuild';

/** The development build keeps React's warnings, which fail a test. */
export default async function setUpWebBuild() {
  // APP_URL selects a server that is already running, such as `npm run dev`.
  if (process.env.APP_URL) {
    return undefined;
  }
  const { url, stopServer } = await serveWebBuild('development');
  process.env.APP_URL = url;
  return stopServer;
}

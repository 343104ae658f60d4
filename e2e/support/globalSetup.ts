import { startApi, startPreview } from './servers';

export default async function startServers(): Promise<() => Promise<void>> {
  const [api, preview] = await Promise.all([startApi(), startPreview()]);
  // Workers inherit these variables.
  process.env.API_URL = api.url;
  process.env.PREVIEW_URL = preview.url;
  return async () => {
    await Promise.all([api.stop(), preview.stop()]);
  };
}

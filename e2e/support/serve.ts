import { buildDemo, serveDemo } from '../../scripts/demo/site';

export default async function serve() {
  if (!process.env.SKIP_BUILD) buildDemo();
  const { server, url } = await serveDemo(0);
  process.env.DEMO_URL = url;
  return () => void server.close();
}

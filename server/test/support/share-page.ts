import type { TestServer } from './test-server.js';

/** Returns the signed paths of the three share files on a page, or null when it shows no model. */
export function findSharePaths(html: string) {
  const filesPath = /src="(\/v\/[^"]+)\/web\.glb"/.exec(html)?.[1];
  if (!filesPath) return null;
  return {
    webGlb: `${filesPath}/web.glb`,
    compatibleGlb: `${filesPath}/compatible.glb`,
    usdz: `${filesPath}/model.usdz`,
  };
}

/** Opens the link as a new browser, and downloads its share files. */
export async function downloadShareFiles(server: Pick<TestServer, 'url'>, slug: string) {
  const paths = findSharePaths(await (await fetch(`${server.url}/v/${slug}`)).text());
  if (!paths) throw new Error(`The page of link ${slug} shows no model`);
  const downloadFile = async (path: string) =>
    new Uint8Array(await (await fetch(server.url + path)).arrayBuffer());
  return {
    webGlb: await downloadFile(paths.webGlb),
    compatibleGlb: await downloadFile(paths.compatibleGlb),
    usdz: await downloadFile(paths.usdz),
  };
}

export async function getViewCount(server: TestServer, linkId: string): Promise<number> {
  const sql = 'SELECT view_count FROM links WHERE id = $1';
  return (await server.database.queryOne(sql, [linkId])).view_count;
}

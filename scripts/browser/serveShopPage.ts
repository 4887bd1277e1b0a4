import { once } from 'node:events';
import { createServer } from 'node:http';

import getPort from 'get-port';

/** Serves a page that embeds `linkUrl`. 127.0.0.1 is another site than the server's localhost. */
export async function serveShopPage(linkUrl: string) {
  const server = createServer((_request, response) => {
    response.setHeader('Content-Type', 'text/html');
    response.end(
      `<html lang="en"><title>Shop</title>
       <meta name="viewport" content="width=device-width"><body style="margin:20px">
       <h1 style="font:24px sans-serif">A shop's product page</h1>
       <iframe src="${linkUrl}" title="Model" allow="xr-spatial-tracking" width="100%" height="480" style="border:0"></iframe>`,
    );
  });
  const port = await getPort();
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

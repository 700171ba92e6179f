// Serves the web build on loopback. The browser keeps the data per address, so the port is fixed.
const { createServer } = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const port = Number(process.env.PORT ?? 8081);
const folder = path.resolve(__dirname, '..', process.argv[2] ?? 'dist');

// An id in an address may hold a dot, so no path is taken for a missing file by its ending.
createServer(sirv(folder, { single: true, dev: true, etag: true, ignores: false }))
  .on('error', (error) => {
    console.error(`Cannot serve on port ${port} (${error.code}). Set PORT to use another.`);
    process.exit(1);
  })
  .listen(port, '127.0.0.1', () => console.log(`Calendar Notes: http://127.0.0.1:${port}`));

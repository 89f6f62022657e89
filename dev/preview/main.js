const {startPreviewServer} = require('./startPreviewServer');

const DEFAULT_PREVIEW_PORT = 8090;
const DEFAULT_API_PORT = 3000;

async function main() {
  console.log('Building the preview…');
  const {url} = await startPreviewServer({
    port: Number(process.env.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT),
    apiUrl: `http://127.0.0.1:${process.env.PORT ?? DEFAULT_API_PORT}`,
    isDevelopment: true,
  });
  console.log(`Preview: ${url}`);
}

main().catch(error => {
  console.error(error.message);
  process.exit(1);
});

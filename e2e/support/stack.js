// The stack takes three consecutive ports, so that several checkouts can run at once.
const basePort = Number(process.env.E2E_PORT ?? 5200);

const environment = {
  PUBLIC_URL: `http://localhost:${basePort}`,
  HTTP_ADDRESS: `127.0.0.1:${basePort + 1}`,
  INBOX_ADDRESS: `127.0.0.1:${basePort + 2}`,
};

module.exports = {
  basePort,
  environment,
  previewUrl: environment.PUBLIC_URL,
  apiUrl: `http://${environment.HTTP_ADDRESS}`,
  inboxUrl: `http://${environment.INBOX_ADDRESS}`,
  serverCommand: 'go -C server run ./dev -ephemeral',
};

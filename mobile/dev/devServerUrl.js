const DEV_SERVER_PORT = 8000;

/** The dev server runs beside Metro, so the host in `bundleUrl` reaches it from a simulator, an emulator or a phone. */
export const getDevServerUrl = bundleUrl => {
  const host = bundleUrl.match(/^https?:\/\/([^/:]+)/)?.[1] ?? 'localhost';
  return `http://${host}:${DEV_SERVER_PORT}`;
};

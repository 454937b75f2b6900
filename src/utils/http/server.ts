/** Set when the app is bundled: see babel.config.cjs and web/vite.config.ts. */
const serverUrl = process.env.SERVER_URL;

export const onServer = (path: string): string => `${serverUrl}${path}`;

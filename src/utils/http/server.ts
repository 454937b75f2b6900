/** The address is set when the app is bundled: see babel.config.cjs and web/vite.config.ts. */
export const onServer = (path: string): string => `${process.env.SERVER_URL}${path}`;

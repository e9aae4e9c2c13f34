/** The web app is served by its own server. */
export const builtInServer: string | null = location.origin;

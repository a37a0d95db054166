import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const API_PORT = 8100;
export const APP_PORT = 8181;

/** With E2E_APP_URL and E2E_API_URL set, the tests use those running servers and start none. */
export const usesRunningServers = process.env.E2E_APP_URL !== undefined;
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

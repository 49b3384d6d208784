import { getTestPort } from '../../scripts/commands';

export const API_PORT = getTestPort(0);
export const PREVIEW_PORT = getTestPort(1);
export const SMTP_PORT = getTestPort(2);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

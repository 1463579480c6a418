import { networkInterfaces } from 'node:os';

import { settings } from '../settings.js';

function findLanAddress() {
  const interfaces = Object.values(networkInterfaces()).flat();
  return interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

export const lanAddress = settings.LAN_ADDRESS ?? findLanAddress() ?? '127.0.0.1';

export const urls = {
  localApi: `http://127.0.0.1:${settings.API_PORT}`,
  lanApi: `http://${lanAddress}:${settings.API_PORT}`,
  metro: `exp://${lanAddress}:${settings.METRO_PORT}`,
  preview: `http://localhost:${settings.PREVIEW_PORT}`,
  inbox: `http://127.0.0.1:${settings.INBOX_PORT}`,
  smtp: `smtp://127.0.0.1:${settings.SMTP_PORT}`,
};

import { homedir } from 'node:os';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from './config';

test.each([
  [{ PORT: ' 8080\r' }, { port: 8080 }],
  [{ PORT: '' }, { port: 3000 }],
  [{ HOST: '[::1]' }, { host: '::1' }],
  [{ PUBLIC_URL: 'HTTPS://CRM.Example.com:443/' }, { publicUrl: 'https://crm.example.com' }],
  [{ TRUST_PROXY: 'Yes' }, { trustProxy: true }],
  [{ TRUST_PROXY: '10.0.0.0/24; 10.1.0.5' }, { trustProxy: ['10.0.0.0/24', '10.1.0.5'] }],
  [
    { MODEL_DOWNLOADS: 'OFF', LOG_LEVEL: 'Warn' },
    { modelDownloads: false, logLevel: 'warn' },
  ],
  [{ DATA_DIR: '~/crm' }, { dataDir: path.join(homedir(), 'crm') }],
  [{ SECRET_KEY: `"${'k'.repeat(32)}"` }, { secretKey: `"${'k'.repeat(32)}"` }],
  [
    { PRIVATE_HOSTS: 'SMS.lan, 10.0.0.5 bridge.lan;fd00::5' },
    { privateHosts: ['sms.lan', '10.0.0.5', 'bridge.lan', 'fd00::5'] },
  ],
])('%j is read as %j', (environment, config) => {
  expect(readConfig(environment)).toMatchObject(config);
});

test.each([
  [{ HOST: 'localhost:3000' }, 'HOST must be a name or IP address alone, with the port in PORT'],
  [{ PUBLIC_URL: 'crm.example.com' }, 'PUBLIC_URL must start with http:// or https://'],
  [{ PUBLIC_URL: 'https://example.com/crm' }, 'PUBLIC_URL must have no path'],
  [{ DATA_DIR: '"/var/lib/crm"' }, 'DATA_DIR has quotes as part of its value'],
  [{ PRIVATE_HOSTS: '10.0.0.0/8' }, 'PRIVATE_HOSTS must list names or IP addresses alone'],
  [{ PRIVATE_HOSTS: 'sms.lan:2775' }, 'with no http://, port, range or wildcard'],
  [{ TLS_CERT: 'cert.pem' }, 'Set both TLS_CERT and TLS_KEY'],
])('%j is refused, with the cause', (environment, cause) => {
  expect(() => readConfig(environment)).toThrow(cause);
});

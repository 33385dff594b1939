import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Builder } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { HERE } from '../../e2e/support/browser';
import type { Desktop } from './desktop';

export type Engine = keyof typeof ENGINES;

const GEOCLUE = fileURLToPath(new URL('geoclue.py', import.meta.url));
const position = { location: { lat: HERE.latitude, lng: HERE.longitude }, accuracy: HERE.accuracy };

const FIREFOX_PREFS = {
  'permissions.default.geo': 1,
  'permissions.default.desktop-notification': 1,
  'geo.provider.use_geoclue': false,
  'geo.provider.network.url': `data:application/json,${JSON.stringify(position)}`,
  'media.navigator.streams.fake': true,
  'media.navigator.permission.disabled': true,
  // Whatever these miss ends at the desktop's proxy.
  'app.normandy.enabled': false,
  'app.update.disabledForTesting': true,
  'datareporting.policy.dataSubmissionEnabled': false,
  'datareporting.healthreport.uploadEnabled': false,
  'dom.push.connection.enabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disablePrefetch': true,
  'network.proxy.allow_bypass': false,
  'network.proxy.failover_direct': false,
  'network.trr.mode': 5,
};

/** Each prepares the desktop, and names its WebDriver program and capabilities. */
const ENGINES = {
  async WebKit(desktop: Desktop) {
    desktop.start(
      '/usr/bin/python3',
      '-B',
      '-m',
      'dbusmock',
      '--template',
      GEOCLUE,
      '--parameters',
      JSON.stringify(HERE),
    );
    await desktop.run('gdbus', 'wait', '--system', '--timeout', '60', 'org.freedesktop.GeoClue2');
    // The driver knows where its MiniBrowser is.
    return { program: 'WebKitWebDriver', browserName: 'MiniBrowser' };
  },
  Firefox: async () => ({
    program: 'geckodriver',
    browserName: 'firefox',
    'moz:firefoxOptions': { args: ['-headless'], prefs: FIREFOX_PREFS },
  }),
  /** In a window, since only there is a tab ever hidden. */
  Chromium: async () => ({
    program: 'chromedriver',
    browserName: 'chrome',
    'goog:chromeOptions': {
      args: ['--no-sandbox', '--disable-dev-shm-usage', '--disable-quic', '--disable-component-update'],
      excludeSwitches: ['disable-backgrounding-occluded-windows', 'disable-background-timer-throttling'],
    },
  }),
};

export async function startEngine(engine: Engine, desktop: Desktop) {
  const { program, ...capabilities } = await ENGINES[engine](desktop);
  const port = await findFreePort('127.0.0.1');
  // geckodriver would give every Firefox the same port for this.
  const ports = engine === 'Firefox' ? [`--websocket-port=0`] : [];
  await once(desktop.start(program, `--port=${port}`, ...ports), 'spawn');
  const url = `http://127.0.0.1:${port}`;
  await waitForServer(url, 60_000);
  const proxy = { proxyType: 'manual', httpProxy: desktop.proxy, sslProxy: desktop.proxy, noProxy: ['localhost'] };
  return new Builder()
    .disableEnvironmentOverrides()
    .usingServer(url)
    .withCapabilities({ ...capabilities, proxy })
    .build();
}

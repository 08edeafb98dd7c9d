import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import ece from 'http_ece';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

async function listen(handler: RequestListener) {
  const server = createServer(handler);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close().closeAllConnections() };
}

/** A real SMTP server that wants a password. An address in `refusals` is refused with that code, or never answered. */
export async function startMailServer() {
  const mails = [];
  const asked: string[] = [];
  const refusals = new Map<string, number | 'silence'>();
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo({ address }, _session, done) {
      asked.push(address);
      const responseCode = refusals.get(address);
      if (responseCode !== 'silence') done(responseCode && Object.assign(new Error('Refused'), { responseCode }));
    },
    async onData(stream, { envelope }, done) {
      const mail = await PostalMime.parse(await buffer(stream));
      for (const { address } of envelope.rcptTo) mails.push({ ...mail, address });
      done();
    },
  }).on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    env: {
      TIMEKEEPING_SMTP_URL: `smtp://time:p%40ss@127.0.0.1:${server.server.address().port}`,
      TIMEKEEPING_MAIL_FROM: 'Timekeeping <time@example.test>',
    },
    refusals,
    triesOf: (email: string) => asked.filter((address) => address === email).length,
    to: (email: string, subject = /./) => mails.filter((mail) => mail.address === email && subject.test(mail.subject)),
    close: () => server.close(),
  };
}

/** A Web Push service and its browsers, which decrypt what they get. */
export async function startPushService() {
  const browsers = new Map();
  const { url, close } = await listen(async (request, response) => {
    const browser = browsers.get(request.url);
    const { privateKey, authSecret } = browser;
    const payload = ece.decrypt(await buffer(request), { version: 'aes128gcm', privateKey, authSecret });
    browser.requests.push(request.headers);
    if (browser.status === 201) browser.received.push(JSON.parse(payload));
    if (browser.status !== 'silence') response.writeHead(browser.status, { location: '/elsewhere' }).end();
  });
  return {
    env: { TIMEKEEPING_WEB_PUSH: 'true', TIMEKEEPING_ALLOW_PRIVATE_TARGETS: 'true' },
    newBrowser() {
      const [path, privateKey, authSecret] = [`/${randomUUID()}`, createECDH('prime256v1'), randomBytes(16)];
      const keys = { p256dh: privateKey.generateKeys('base64url'), auth: authSecret.toString('base64url') };
      const device = { channel: 'browser', address: url + path, keys };
      return browsers.set(path, { device, privateKey, authSecret, status: 201, requests: [], received: [] }).get(path);
    },
    close,
  };
}

/** Stands in for Expo's push API. Its library reads the address once, so start this before any server, once a file. */
export async function startExpoService() {
  const phones = new Map();
  const state = { answer: null as string | null, batches: [] as number[], authorization: '' };
  const error = (code: string) => ({ status: 'error', message: code, details: { error: code } });
  const tickets = new Map();

  function send(messages) {
    state.batches.push(messages.length);
    if (new Set(messages.map(({ to }) => phones.get(to).project)).size > 1) return null;
    return messages.map((message) => {
      const phone = phones.get(message.to);
      if (phone.ticketError) return error(phone.ticketError);
      const id = randomUUID();
      phone.received.push(message);
      tickets.set(id, phone);
      return { status: 'ok', id };
    });
  }
  const receipt = (id: string) =>
    tickets.get(id).receiptError ? error(tickets.get(id).receiptError) : { status: 'ok' };

  const { url, close } = await listen(async (request, response) => {
    const bytes = await buffer(request);
    const body = JSON.parse(String(request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes));
    state.authorization = request.headers.authorization;
    if (state.answer !== null) {
      state.batches.push(0);
      return state.answer === 'silence' || response.end(state.answer);
    }
    const data = request.url.endsWith('/send')
      ? send(body)
      : Object.fromEntries(body.ids.map((id) => [id, receipt(id)]));
    const errors = data ? undefined : [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Several projects' }];
    response.writeHead(data ? 200 : 400).end(JSON.stringify({ data, errors }));
  });
  process.env.EXPO_BASE_URL = url;
  return {
    env: { TIMEKEEPING_EXPO_PUSH: 'true', TIMEKEEPING_EXPO_ACCESS_TOKEN: 'expo-secret' },
    state,
    newPhone(project = 'ours') {
      const address = `ExponentPushToken[${randomUUID()}]`;
      return phones.set(address, { device: { channel: 'phone', address }, project, received: [] }).get(address);
    },
    close,
  };
}

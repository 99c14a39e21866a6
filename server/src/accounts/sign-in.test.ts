import { decodeJwt, decodeProtectedHeader, SignJWT, UnsecuredJWT } from 'jose';
import { signingKey } from '../../../dev/src/stand-ins/keys';
import { DAY, MINUTE, startTestServer } from '../../test/harness';
import { refusal } from '../../test/refusal';

let server, email;
let count = 0;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  email = `manager${++count}@example.com`;
});
afterAll(() => server.close());

const FAILED = refusal('sign-in-failed');

describe('by e-mail', () => {
  const ask = (address = email) => server.call('requestEmailSignIn', { input: { email: address } });
  const mailed = async () => (await ask()) && server.standIns.mail.signInOf(email);
  const verify = (input, instance = server) => instance.call('verifyEmailSignIn', { input });
  const otherThan = (code) => (code === '000000' ? '000001' : '000000');

  test('the link makes a Free account with consent off, and the code leads to the same one', async () => {
    const { body } = await verify({ token: (await mailed()).token });
    expect(body.user).toMatchObject({ email, tier: 'free', analyticsConsent: false });
    expect((await server.call('me', { as: body })).body).toEqual(body.user);

    const typed = (await mailed()).code.replace(/.../, '$& ');
    const again = await verify({ email: ` ${email.toUpperCase()} `, code: typed });
    expect(again.body.user.id).toBe(body.user.id);
  });

  test('a scanner that opens the link uses nothing up', async () => {
    const { link, token } = await mailed();
    expect(link).toBe(`http://localhost:3000/sign-in#token=${token}`);
    const page = await server.app.inject('/sign-in');
    expect(page.body).toContain('href="fba://sign-in?token=">Open the app');
    expect((await verify({ token })).status).toBe(200);
  });

  test('a mail works once, even when its link and code arrive together', async () => {
    const { token, code } = await mailed();
    const tries = [{ token }, { email, code }, { token }, { email, code }];
    const replies = await Promise.all(tries.map((input) => verify(input)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test('link and code expire after ten minutes', async () => {
    const { token, code } = await mailed();
    server.clock.advance(10 * MINUTE);
    expect(await verify({ token })).toMatchObject(FAILED);
    expect(await verify({ email, code })).toMatchObject(FAILED);
  });

  test('a guessed token, and a code with another address, are refused', async () => {
    const { code } = await mailed();
    await ask('other@example.com');
    expect(await verify({ token: 'A'.repeat(32) })).toMatchObject(FAILED);
    expect(await verify({ token: '\0' })).toMatchObject(FAILED);
    expect(await verify({ token: code })).toMatchObject(FAILED);
    expect(await verify({ email: 'other@example.com', code })).toMatchObject(FAILED);
    expect(await verify({ code })).toMatchObject(refusal('bad-input'));
  });

  test('a code takes five guesses across all instances, and the link outlives them', async () => {
    const instances = [server, await server.startInstance()];
    const { token, code } = await mailed();
    const guess = (_, index) => verify({ email, code: otherThan(code) }, instances[index % 2]);
    const replies = await Promise.all(Array.from({ length: 12 }, guess));
    expect(replies.filter(({ status }) => status === 400)).toHaveLength(5);
    expect(await verify({ email, code })).toMatchObject(refusal('too-many-requests'));
    expect((await verify({ token })).status).toBe(200);
  });

  test('new mails buy thirty guesses a day, and no more', async () => {
    for (let round = 0; round < 2; round++) {
      await Promise.all([ask(), ask(), ask()]);
      for (let guess = 0; guess < 5; guess++) await verify({ email, code: 'wrong' });
      server.clock.advance(10 * MINUTE);
    }
    expect((await verify({ email, code: (await mailed()).code })).status).toBe(429);
    server.clock.advance(DAY);
    expect((await verify({ email, code: (await mailed()).code })).status).toBe(200);
  });

  test('an address has five unused mails at a time', async () => {
    const replies = await Promise.all(Array.from({ length: 8 }, () => ask()));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(3);
    expect(server.standIns.mail.caught.filter(({ to }) => to === email)).toHaveLength(5);
    server.clock.advance(10 * MINUTE);
    expect((await ask()).status).toBe(200);
  });

  test('asking makes no account, and stores neither token nor code', async () => {
    const { token, code } = await mailed();
    const own = (table) => server.db.selectFrom(table).selectAll().where('email', '=', email);
    expect(await own('users').execute()).toEqual([]);
    const stored = JSON.stringify(await own('signInMails').executeTakeFirstOrThrow());
    expect(stored).not.toMatch(new RegExp(`${token}|${code}`));
  });

  test('an apostrophe and a plus are part of an address', async () => {
    email = "sean.o'rourke+hoops@example.com";
    expect((await verify({ token: (await mailed()).token })).body.user.email).toBe(email);
  });

  test.each([
    '',
    'nobody',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'A <a@example.com>',
    'a\0@example.com',
  ])('%j is not an address', async (address) => {
    expect(await ask(address)).toMatchObject(refusal('bad-input'));
  });

  test('a dead mail server gives a clear error, and costs no tries', async () => {
    server.standIns.mail.down = true;
    const replies = await Promise.all(Array.from({ length: 5 }, () => ask()));
    server.standIns.mail.down = false;
    for (const reply of replies) expect(reply).toMatchObject(refusal('unavailable', /mail server/));
    expect((await verify({ token: (await mailed()).token })).status).toBe(200);
  });
});

describe('with Apple', () => {
  const newNonce = async () => (await server.call('appleNonce')).body.nonce;
  const authorize = async (claims) =>
    server.standIns.apple.authorize({ nonce: await newNonce(), sub: `${count}`, email, ...claims });
  const send = (input) => server.call('appleSignIn', { input });
  const signIn = async (claims) => send(await authorize(claims));

  test('a verified address joins its account, and the subject keeps it', async () => {
    const { user } = await server.signIn('pro', email);
    const claims = { email: email.toUpperCase(), email_verified: 'true' };
    expect((await signIn(claims)).body.user).toEqual(user);
    expect((await signIn({ email: undefined })).body.user).toEqual(user);
    expect((await signIn({ email: 'changed@example.com' })).body.user).toEqual(user);
  });

  test.each([false, 'false', undefined])('email_verified %j joins nothing', async (verified) => {
    await server.signIn('pro', email);
    const { body } = await signIn({ email_verified: verified });
    expect(body.user).toMatchObject({ email: null, tier: 'free' });
  });

  test.each([
    ['another audience', { aud: 'com.example.other' }],
    ['another issuer', { iss: 'https://example.com' }],
    ['a nonce that is not ours', { nonce: 'made-up' }],
    ['no nonce', { nonce: undefined }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
  ])('a token with %s is refused', async (_, claims) => {
    expect(await signIn(claims)).toMatchObject(FAILED);
  });

  test('a token of another algorithm or key is refused', async () => {
    const { identityToken } = await authorize();
    const [header, claims] = [decodeProtectedHeader(identityToken), decodeJwt(identityToken)];
    const stranger = signingKey();
    const forged = [
      new UnsecuredJWT(claims).encode(),
      await new SignJWT(claims)
        .setProtectedHeader({ ...header, alg: 'HS256' })
        .sign(Buffer.alloc(32)),
      await new SignJWT(claims).setProtectedHeader(header).sign(stranger.privateKey),
      await stranger.sign(claims),
    ];
    for (const token of forged) expect(await send({ identityToken: token })).toMatchObject(FAILED);
    expect((await send({ identityToken })).status).toBe(200);
  });

  test('a nonce works once, for ten minutes', async () => {
    const credential = await authorize();
    await send(credential);
    expect(await send(credential)).toMatchObject(FAILED);
    const nonce = await newNonce();
    server.clock.advance(10 * MINUTE);
    expect(await signIn({ nonce })).toMatchObject(FAILED);
  });

  test('after Apple rotates its key, the new one is taken and the old one is not', async () => {
    expect((await signIn()).status).toBe(200);
    const old = await authorize();
    server.standIns.apple.rotateKey();
    const fresh = await authorize();

    server.standIns.down.add('apple');
    expect(await send(fresh)).toMatchObject(refusal('unavailable', /Apple/));
    server.standIns.down.clear();
    expect((await send(fresh)).status).toBe(200);
    expect(await send(old)).toMatchObject(FAILED);
  });

  test('deleting the account revokes Apple’s token', async () => {
    await server.call('deleteAccount', { as: (await signIn()).body });
    expect(server.standIns.apple.revoked).toEqual([`${count}`]);
  });

  test('deletion goes ahead while Apple is down', async () => {
    const { body: as } = await signIn();
    server.standIns.down.add('apple');
    expect((await server.call('deleteAccount', { as })).status).toBe(200);
    server.standIns.down.clear();
    expect((await signIn()).body.user.id).not.toBe(as.user.id);
  });
});

describe('a session', () => {
  const OVER = refusal('signed-out');
  const me = (as) => server.call('me', { as });

  test('ends at sign-out, and the other phone’s goes on', async () => {
    const [one, other] = [await server.signIn('free', email), await server.signIn('free', email)];
    await server.call('signOut', { as: one });
    expect(await me(one)).toMatchObject(OVER);
    expect((await me(other)).status).toBe(200);
  });

  test('ends after ninety days unused, and lasts a season in use', async () => {
    const [idle, used] = [await server.signIn(), await server.signIn()];
    server.clock.advance(89 * DAY);
    await me(used);
    server.clock.advance(DAY);
    expect(await me(idle)).toMatchObject(OVER);
    for (let visit = 0; visit < 3; visit++) {
      server.clock.advance(88 * DAY);
      expect((await me(used)).status).toBe(200);
    }
  });

  test('ends after a year even in use', async () => {
    const as = await server.signIn();
    const statuses = [];
    for (let visit = 0; visit < 5; visit++) {
      server.clock.advance(73 * DAY);
      statuses.push((await me(as)).status);
    }
    expect(statuses).toEqual([200, 200, 200, 200, 401]);
  });

  test('resolves to its own user among concurrent requests', async () => {
    const [first, ended, last] = [
      await server.signIn(),
      await server.signIn(),
      await server.signIn(),
    ];
    await server.call('signOut', { as: ended });
    await Promise.all([first, last].map(me));
    const replies = await Promise.all([last, ended, first, last].map(me));
    expect(replies.map(({ body }) => body.id)).toEqual([
      last.user.id,
      undefined,
      first.user.id,
      last.user.id,
    ]);
  });

  test('needs our key, algorithm, issuer and audience, and an expiry', async () => {
    const claims = decodeJwt((await server.signIn()).sessionToken);
    const signed = async (changes, alg = 'HS256', key = server.standIns.services.jwtSecret) => ({
      sessionToken: await new SignJWT({ ...claims, ...changes })
        .setProtectedHeader({ alg })
        .sign(Buffer.from(key)),
    });
    expect((await me(await signed({}))).status).toBe(200);
    for (const forged of [
      await signed({}, 'HS256', 'another key'),
      await signed({}, 'HS512'),
      await signed({ iss: 'another' }),
      await signed({ aud: 'another' }),
      await signed({ exp: undefined }),
      await signed({ exp: 1 }),
      { sessionToken: new UnsecuredJWT(claims).encode() },
    ]) {
      expect(await me(forged)).toMatchObject(OVER);
    }
  });
});

import { HEALTH, installation } from '../testing/installation';

const site = installation();

test('twenty phones racing for one token across two instances give one winner', async () => {
  const servers = await Promise.all([site.serve(), site.serve()]);
  for (let round = 0; round < 5; round++) {
    const { token } = await site.invite();
    const phones = Array.from({ length: 20 }, (_, n) => ({ token, deviceId: `phone-${n}` }));
    const everyPhone = (action) =>
      Promise.all(phones.map((phone, n) => servers[n % 2][action](phone)));

    const answers = await everyPhone('enroll');
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(answers.filter(({ body }) => body.error === 'used_token')).toHaveLength(19);
    expect(await everyPhone('enroll')).toEqual(answers);
    expect((await everyPhone('report')).map(({ body }) => body.ok)).toEqual(
      answers.map(({ body }) => body.ok),
    );
  }
});

test('an unused code expires or is revoked; a used one lasts', async () => {
  const [used, unused, revoked] = [await site.invite(), await site.invite(), await site.invite()];
  const server = await site.serve();
  await server.enroll(used);
  await site.admin('devices', 'revoke', '3');
  expect(await server.enroll(revoked)).toEqual({
    status: 403,
    body: { ok: false, error: 'revoked' },
  });

  await site.sql('UPDATE devices SET code_expires_at = now()');
  expect(await server.enroll(used)).toEqual({
    status: 200,
    body: { ok: true, allowUnenroll: false },
  });
  expect(await server.enroll(unused)).toMatchObject({
    status: 403,
    body: { error: 'expired_token' },
  });
  expect(await server.enroll({ ...used, token: 'guess' })).toMatchObject({ status: 401 });
  expect((await site.json('devices', 'list')).map(({ status }) => status)).toEqual([
    'enrolled',
    'expired',
    'revoked',
  ]);
});

test('one phone cannot report as another, nor with a photo of its code', async () => {
  const [mine, theirs, unused] = [await site.invite(), await site.invite(), await site.invite()];
  const server = await site.serve();
  await Promise.all([mine, theirs].map(server.enroll));

  for (const forged of [
    { ...mine, deviceId: theirs.deviceId },
    { ...theirs, deviceId: '2' },
    unused,
  ]) {
    expect(await server.report(forged)).toEqual({
      status: 401,
      body: { ok: false, error: 'unknown_device', allowUnenroll: true },
    });
  }
  expect(await server.request('/v1/report', { ...HEALTH, deviceId: theirs.deviceId })).toEqual({
    status: 401,
    body: { ok: false, error: 'unknown_token' },
  });
  expect(await site.sql('TABLE reports')).toEqual([]);
});

test('each reply carries the policy in force, and a revoked phone may leave', async () => {
  const phone = await site.invite('--allow-unenroll');
  const server = await site.serve();
  expect((await server.enroll(phone)).body).toEqual({ ok: true, allowUnenroll: true });

  await site.admin('devices', 'policy', '--all', '--no-allow-unenroll');
  await expect(site.admin('devices', 'policy', '1')).rejects.toThrow('Give --allow-unenroll or');
  await expect(site.admin('devices', 'policy', '--allow-unenroll')).rejects.toThrow('ids or --all');
  await expect(site.admin('devices', 'revoke', '1', '99')).rejects.toThrow('the id 99');
  await expect(site.admin('devices', 'delete', '1')).rejects.toThrow('Revoke it first');
  expect((await server.report(phone)).body).toEqual({ ok: true, allowUnenroll: false });

  await site.admin('devices', 'revoke', '1');
  expect(await server.report(phone)).toEqual({
    status: 403,
    body: { ok: false, error: 'revoked', allowUnenroll: true },
  });
  expect(await site.sql('TABLE reports')).toHaveLength(1);
  await site.admin('devices', 'delete', '1');
  expect(await site.sql('TABLE reports')).toEqual([]);
});

test('keeps the health fields alone: no token, deviceId or anything else', async () => {
  const phone = await site.invite();
  const server = await site.serve();
  await server.enroll(phone);
  const optional = { platform: 'android', patchLevel: '2026-12-01', passcodeSet: true };
  await server.report(phone, { ...optional, location: 'at home' });

  const { reports } = await site.json('devices', 'show', '1');
  expect(reports.map(({ health }) => health)).toEqual([{ ...HEALTH, ...optional }]);
  const stored = JSON.stringify([await site.sql('TABLE devices'), await site.sql('TABLE reports')]);
  expect(stored).not.toContain(phone.token);
  expect(stored).not.toContain(phone.deviceId);
});

test('an odd report spoils neither those that arrive with it nor the list', async () => {
  const phone = await site.invite();
  const server = await site.serve();
  await server.enroll(phone);
  const versions = ['17', 'a\0b', 'x'.repeat(65), '\ud800', '"},\\{NULL', "'); DROP TABLE reports"];
  const answers = await Promise.all(
    versions.map((osVersion) => server.report(phone, { osVersion })),
  );
  expect(answers.map(({ status }) => status)).toEqual([200, 400, 400, 200, 200, 200]);
  expect((await server.enroll({ ...phone, deviceId: 'a\0b' })).status).toBe(400);
  expect((await site.json('devices', 'show', '1')).reports).toHaveLength(4);
});

test('prunes old reports, except the last of a phone that is still managed', async () => {
  const [active, silent, revoked] = [await site.invite(), await site.invite(), await site.invite()];
  const server = await site.serve();
  for (const phone of [active, silent, revoked]) {
    await server.enroll(phone);
    for (const appVersion of ['older', 'old']) await server.report(phone, { appVersion });
  }
  await site.sql("UPDATE reports SET received_at = now() - interval '91 days'");
  for (const appVersion of ['new', 'newer']) await server.report(active, { appVersion });
  await site.admin('devices', 'revoke', '3');

  await site.serve();
  const kept = await site.sql('SELECT device, health FROM reports ORDER BY device, id');
  expect(kept.map(({ device, health }) => `${device} ${health.appVersion}`)).toEqual([
    '1 new',
    '1 newer',
    '2 old',
  ]);
});

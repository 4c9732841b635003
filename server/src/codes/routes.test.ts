import { addEmployee, addStation } from '@/test/server/builders';
import { clientOf } from '@/test/server/client';
import { startServer } from '@/test/server/startServer';
import { useMailbox } from '@/test/server/useMailbox';
import { useServer } from '@/test/server/useServer';

const mailbox = useMailbox();
const server = useServer(mailbox.env);

const OLD = 'the forgotten password';
const NEW = 'a password of my own';
const REFUSED = { status: 422, body: { code: 'codeRefused' } };

let station;
let count = 0;
beforeAll(async () => void (station = await addStation(server)));

const post = (path, body) => clientOf(server).post(path, body);
const signIn = (employeeId, password) => post('/auth/login', { employeeId, password });

async function hire(values = {}) {
  const id = `employee-${++count}`;
  const email = `${id}@staff.example`;
  return { email, ...(await addEmployee(server, { id, email, stationId: station.id, role: 'cashier', ...values })) };
}

const invite = ({ id }) => station.admin.post(`/staff/${id}/invitation`, {});
const forget = ({ id }) => post('/auth/reset-code', { employeeId: id });

describe.each([
  { purpose: 'invitation', other: 'reset', ask: invite, password: undefined, minutes: 48 * 60 },
  { purpose: 'reset', other: 'invitation', ask: forget, password: OLD, minutes: 10 },
])('a mailed $purpose code', ({ purpose, other, ask, password, minutes }) => {
  let person;
  let code;
  const mailNew = () => ask(person).then(() => mailbox.takeCode(person.email));
  const redeem = (typed = code, changes = {}) =>
    post(`/auth/${purpose}`, { employeeId: person.id, code: typed, password: NEW, ...changes });
  const age = by =>
    server.query(`update mailed_code set expires_at = expires_at - $1 * interval '1 minute' where employee_id = $2`, by, person.id);

  beforeEach(async () => {
    person = await hire({ password });
    code = await mailNew();
  });

  test('sets the password however it is typed, and ends earlier sign-ins', async () => {
    expect((await redeem(` ${code.toLowerCase().replace('-', ' ')} `, { employeeId: person.id.toUpperCase() })).status).toBe(200);
    expect(await signIn(person.id, NEW)).toMatchObject({ status: 200, body: { mustChangePassword: false } });
    expect((await person.post('/auth/pin', { pin: '1234' })).status).toBe(401);
  });

  test('is stored hashed', async () => {
    const [stored] = await server.query('select * from mailed_code where employee_id = $1', person.id);
    expect(stored.hash).toMatch(/^\$argon2/);
    expect(JSON.stringify(stored)).not.toContain(code);
  });

  test('works once, also when it is sent twice together', async () => {
    const replies = await Promise.all([redeem(), redeem()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(await redeem(code, { password: 'yet another password' })).toMatchObject(REFUSED);
    expect((await signIn(person.id, NEW)).status).toBe(200);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries, gets %i', async (tries, status) => {
    for (const wrong of await Promise.all(Array.from({ length: tries }, () => redeem('0000-0000')))) expect(wrong).toMatchObject(REFUSED);
    expect((await redeem()).status).toBe(status);
  });

  test.each([
    [minutes - 1, 200],
    [minutes, 422],
  ])('after %i minutes, gets %i', async (elapsed, status) => {
    await age(elapsed);
    expect((await redeem()).status).toBe(status);
  });

  test('is ended by a newer one', async () => {
    const newer = await mailNew();
    expect(await redeem()).toMatchObject(REFUSED);
    expect((await redeem(newer)).status).toBe(200);
  });

  test('serves no other employee or purpose, and survives a password that is too short', async () => {
    expect(await redeem(code, { employeeId: station.admin.id })).toMatchObject(REFUSED);
    expect(await redeem(code, { employeeId: 'nobody' })).toMatchObject(REFUSED);
    expect(await post(`/auth/${other}`, { employeeId: person.id, code, password: NEW })).toMatchObject(REFUSED);
    expect((await redeem(code, { password: 'short' })).status).toBe(400);
    expect((await redeem()).status).toBe(200);
  });

  test.each([{ email: 'corrected@staff.example' }, { active: false }])('is ended by the change %o', async change => {
    const details = { displayName: 'Test cashier', role: 'cashier', email: person.email, active: true, version: 1 };
    expect((await station.admin.put(`/staff/${person.id}`, { ...details, ...change })).status).toBe(200);
    expect(await redeem()).toMatchObject(REFUSED);
  });
});

test('asking for a reset tells nothing about the employee, and mails only one who has a password', async () => {
  const unmailed = [
    { id: 'nobody' },
    await hire({ password: OLD, email: null }),
    await hire({ password: OLD, active: false }),
    await hire({ password: OLD, email: 'gone@refused.example' }),
    await hire(),
  ];
  const mailed = await hire({ password: OLD });
  const second = await startServer({ ...mailbox.env, DATABASE_URL: server.databaseUrl });
  for (const { id } of [...unmailed, mailed]) {
    expect(await clientOf(second).post('/auth/reset-code', { employeeId: id })).toMatchObject({ status: 200, body: { done: true } });
  }
  // Closing waits for the mail that is under way.
  await second.close();
  expect(mailbox.unread.splice(0).flatMap(mail => mail.recipients)).toEqual([mailed.email]);
});

test('the sixth reset in an hour is refused, whether or not the employee exists', async () => {
  for (const person of [await hire({ password: OLD }), { id: 'nobody-either' }]) {
    const statuses = [];
    for (let asked = 0; asked < 6; asked++) statuses.push((await forget(person)).status);
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  }
});

test('an invitation that the mail server refuses is reported, and does not count as sent', async () => {
  const person = await hire({ email: 'typo@refused.example' });
  expect(await invite(person)).toMatchObject({ status: 424, body: { code: 'mailFailed' } });
  expect((await station.admin.get(`/staff/${person.id}`)).body).toMatchObject({ password: 'none', invitedUntil: null });
});

test('a line break in a name cannot add a header to a mail', async () => {
  const odd = await addStation(server, { name: 'Odd\r\nBcc: stranger@staff.example' });
  const person = await hire({ stationId: odd.id });
  await odd.admin.post(`/staff/${person.id}/invitation`, {});
  const mail = await mailbox.take(person.email);
  expect(mail.recipients).toEqual([person.email]);
  expect(mail.headers.map(({ key }) => key)).not.toContain('bcc');
});

test('a server without a mail server says so', async () => {
  const plain = await startServer({ DATABASE_URL: server.databaseUrl });
  const invitation = await clientOf(plain, station.admin).post(`/staff/${(await hire()).id}/invitation`, {});
  const reset = await clientOf(plain).post('/auth/reset-code', { employeeId: 'nobody' });
  await plain.close();
  expect([invitation.body.code, reset.body.code]).toEqual(['mailNotSetUp', 'mailNotSetUp']);
});

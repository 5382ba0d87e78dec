import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { sql } from '../../backend/platform/database/sql.js';
import { createApiClient } from './apiClient.js';

const TEACHER = {
  accountType: 'teacher',
  displayName: 'Nguyễn Thị Lan',
  country: 'VN',
  languages: ['en'],
  levels: ['secondary'],
};

/** Signs up and onboards a member through the API, and gives an API client with their `id`. */
export async function addMember(
  server,
  { role = 'member', locale, timeZone, emailConfirmed = true, ...profile } = {},
) {
  const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { accessToken, refreshToken, user } = await server.guest.post('/auth/signup', {
    ...login,
    locale,
    timeZone,
  });
  const member = Object.assign(createApiClient(server.url, accessToken), login, {
    id: user.id,
    refreshToken,
    /** An access token does not outlive a moved clock. */
    async signInAgain() {
      member.accessToken = (await server.guest.post('/auth/signin', login)).accessToken;
    },
  });
  member.profile = await member.put('/profiles/me', { ...TEACHER, ...profile });
  await server.db.run(
    sql`update users set role = ${role}, email_confirmed = ${emailConfirmed} where id = ${user.id}`,
  );
  return member;
}

/** A connected socket whose `heard(event)` lists the payloads received so far. */
export async function connectSocket(server, member) {
  const socket = io(server.url, {
    auth: { token: member.accessToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  socket.heard = (name) =>
    events.filter((event) => event.name === name).map((event) => event.payload);
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject).once('disconnect', reject),
  );
  return socket;
}

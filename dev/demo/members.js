import { signUpInput } from '@chalkbridge/rules/identity';
import { profileInput } from '@chalkbridge/rules/profiles';
import { sql } from '../../backend/platform/database/sql.js';
import { PEOPLE } from './content/people.js';

const FICTIONAL = { en: 'Fictional demo member.', vi: 'Thành viên hư cấu, dùng để minh họa.' };

export const loginOf = (name) => ({ email: `${name}@example.com`, password: 'staff-room-demo' });

async function join({ db, services }, name, person) {
  const { role = 'member', locale = 'vi', timeZone = 'Asia/Ho_Chi_Minh', bio, ...profile } = person;
  const { accessToken, user } = await services.identity.signUp(
    signUpInput.parse({ ...loginOf(name), locale, timeZone }),
    'demo',
  );
  await db.run(sql`update users set role = ${role}, email_confirmed = true where id = ${user.id}`);
  await services.profiles.saveOwn(
    await services.identity.authenticate(accessToken),
    profileInput.parse({
      accountType: 'teacher',
      country: 'VN',
      bio: `${bio}\n\n${FICTIONAL[locale]}`,
      ...profile,
    }),
  );
  return services.identity.authenticate(accessToken);
}

export const memberEvents = Object.entries(PEOPLE).map(([name, person], index) => ({
  daysAgo: 90 - index * 2.3,
  async happen(demo) {
    demo.members[name] = await join(demo, name, person);
  },
}));

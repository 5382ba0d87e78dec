import { asWriter } from './writer.js';

const PEOPLE = {
  owner: {},
  colleague: {},
  school: { accountType: 'organisation' },
  student: { accountType: 'student' },
  stranger: {},
  blocked: {},
  suspended: {},
  deleted: {},
  moderator: { role: 'moderator' },
};

export async function addPeople(world, dress) {
  const people = {};
  for (const [name, details] of Object.entries(PEOPLE)) {
    const member = asWriter(await world.server.addMember(details), world, dress);
    await member.patch('/profiles/me', { displayName: member.say(`${name}.name`) });
    people[name] = Object.assign(member, { name });
  }
  await people.deleted.delete('/me', { password: people.deleted.password });
  return people;
}

export async function addAccountDetails({ owner, school, student }) {
  await owner.patch('/profiles/me', {
    bio: owner.say('profile.bio'),
    expertise: [owner.say('profile.expertise')],
    photoKey: await owner.store('profile.photo', 'photo'),
  });
  const experience = await owner.post('/profiles/me/experiences', {
    position: owner.say('profile.position'),
    institution: owner.say('profile.institution'),
    startDate: '2020-09-01',
  });
  const certification = await owner.post('/profiles/me/certifications', {
    name: owner.say('profile.certification'),
    issuer: owner.say('profile.issuer'),
    year: 2021,
  });
  await school.patch('/profiles/me', { bio: school.say('school.bio') });
  await student.patch('/profiles/me', { studyProgramme: student.say('student.programme') });

  await owner.post('/devices', { pushToken: owner.say('device.token'), platform: 'android' });
  await owner.patch('/notifications/settings', { toggles: { jobAlerts: false } });
  const newAddress = `new-${owner.email}`;
  await owner.post('/auth/email/change', { email: newAddress, password: owner.password });
  const archive = new URL((await owner.get('/me/archive')).downloadUrl);
  return {
    profile: owner.id,
    experience: experience.id,
    certification: certification.id,
    signedArchive: archive.pathname.split('/').at(-1) + archive.search,
  };
}

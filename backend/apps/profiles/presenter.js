export function createProfilePresenter({ files }) {
  function presentPerson(person) {
    if (!person) return null;
    const [userId, displayName, photoKey, nameHidden] = person;
    return { userId, displayName, photoUrl: photoKey && files.linkTo(photoKey), nameHidden };
  }

  function presentCard(card) {
    if (!card) return null;
    const [person, languages, details] = card;
    const [accountType, country, levels, expertise, verified] = details ?? [];
    const open = { ...presentPerson(person), languages, limited: !details };
    return { ...open, accountType, country, levels, expertise, verified };
  }

  const presentProfile = (profile) => ({
    ...profile,
    photoUrl: profile.photoKey && files.linkTo(profile.photoKey, { evenHidden: profile.hidden }),
  });

  function presentPage({ inFull, ...row }) {
    const profile = presentProfile(row);
    const { userId, displayName, photoUrl, languages, accountType } = profile;
    if (!inFull) return { userId, displayName, photoUrl, languages, limited: true };
    const studyProgramme = accountType === 'student' ? profile.studyProgramme : null;
    return { ...profile, studyProgramme, limited: false };
  }

  return { presentPerson, presentCard, presentProfile, presentPage };
}

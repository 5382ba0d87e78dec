export function createProfilePresenter({ files }) {
  const photoUrlOf = (photoKey) => photoKey && files.linkTo(photoKey);

  function presentPerson(person) {
    if (!person) return null;
    const [userId, displayName, photoKey] = person;
    return { userId, displayName, photoUrl: photoUrlOf(photoKey) };
  }

  const presentProfile = (profile) => ({ ...profile, photoUrl: photoUrlOf(profile.photoKey) });

  return { presentPerson, presentProfile };
}

import { profileChanges, profileInput, profileView } from '@chalkbridge/rules/profiles';

export function profileRoutes(routes, profiles) {
  routes.put(
    '/profiles/me',
    { summary: 'Create my profile', access: 'account', body: profileInput, returns: profileView },
    ({ member, body }) => profiles.saveOwn(member, body),
  );

  routes.patch(
    '/profiles/me',
    { summary: 'Change my profile', body: profileChanges, returns: profileView },
    ({ member, body }) => profiles.saveOwn(member, body),
  );
}

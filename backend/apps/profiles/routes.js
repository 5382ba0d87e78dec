import { byId } from '@chalkbridge/rules/fields';
import { ENTRY_LISTS } from '@chalkbridge/rules/profileEntries';
import { byUserId, profileChanges, profileInput, profileView } from '@chalkbridge/rules/profiles';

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

  routes.get(
    '/profiles/me',
    { summary: 'Read my profile', returns: profiles.pageView },
    ({ member }) => profiles.read(member, member.id),
  );

  routes.get(
    '/profiles/:userId',
    { summary: 'Read as much of a profile as I may', params: byUserId, returns: profiles.pageView },
    ({ member, params }) => profiles.read(member, params.userId),
  );
}

export function entryRoutes(routes, entries) {
  for (const [list, { input, view }] of Object.entries(ENTRY_LISTS)) {
    routes.post(
      `/profiles/me/${list}`,
      { summary: `Add to my ${list}`, body: input, status: 201, returns: view },
      ({ member, body }) => entries.add(member, list, body),
    );

    routes.put(
      `/profiles/me/${list}/:id`,
      { summary: `Change one of my ${list}`, params: byId, body: input, returns: view },
      ({ member, params, body }) => entries.change(member, list, params.id, body),
    );

    routes.delete(
      `/profiles/me/${list}/:id`,
      { summary: `Remove one of my ${list}`, params: byId },
      ({ member, params }) => entries.remove(member, list, params.id),
    );
  }
}

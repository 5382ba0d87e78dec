import {
  deviceInput,
  notificationSettings,
  notificationSettingsChanges,
} from '@chalkbridge/rules/notifications';
import { byUserId } from '@chalkbridge/rules/profiles';
import { z } from 'zod';
import { sendTextPage, TEXT_PAGE } from '../../platform/http/textPage.js';
import { UNSUBSCRIBE_QUESTION, UNSUBSCRIBED } from './unsubscribePages.js';

const UNSUBSCRIBE_PAGE = { ...TEXT_PAGE, params: byUserId.extend({ proof: z.string() }) };

export function choiceRoutes(routes, choices) {
  routes.get(
    '/notifications/settings',
    { summary: 'The toggles that apply to me', returns: notificationSettings },
    ({ member }) => choices.read(member),
  );

  routes.patch(
    '/notifications/settings',
    {
      summary: 'Switch some notifications, or their mail, on or off',
      body: notificationSettingsChanges,
      returns: notificationSettings,
    },
    ({ member, body }) => choices.change(member, body),
  );

  routes.post(
    '/devices',
    {
      summary: "Keep this sign-in's push token until it ends",
      access: 'account',
      body: deviceInput,
    },
    ({ member, body }) => choices.registerDevice(member, body),
  );

  // Mail scanners open every link, so opening this one only asks.
  routes.get(
    '/unsubscribe/:userId/:proof',
    { summary: 'Ask whether to stop notification mail', ...UNSUBSCRIBE_PAGE },
    (input) => {
      choices.checkUnsubscribeLink(input.params);
      sendTextPage(input, (locale) => UNSUBSCRIBE_QUESTION[locale]);
    },
  );

  routes.post(
    '/unsubscribe/:userId/:proof',
    { summary: 'Stop notification mail', ...UNSUBSCRIBE_PAGE },
    async (input) => {
      await choices.unsubscribe(input.params);
      sendTextPage(input, (locale) => UNSUBSCRIBED[locale]);
    },
  );
}

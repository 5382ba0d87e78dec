import { COMMUNITY_RULES } from '@chalkbridge/rules/communityRules';
import { sendTextPage, TEXT_PAGE } from '../../platform/http/textPage.js';

const CONTACT = { en: 'Contact', vi: 'Liên hệ' };

export function termsRoutes({ routes, settings }) {
  function write(locale) {
    const { title, introduction, rules } = COMMUNITY_RULES[locale];
    const contact = { heading: CONTACT[locale], text: settings.contactEmail };
    return { title, sections: [{ text: introduction }, ...rules, contact] };
  }

  routes.get('/terms', { summary: 'The community rules', ...TEXT_PAGE }, (input) =>
    sendTextPage(input, write),
  );
}

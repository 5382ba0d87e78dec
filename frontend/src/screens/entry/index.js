import * as welcome from './WelcomeScreen';

export default [
  {
    name: 'Welcome',
    path: 'welcome',
    title: 'entry.welcome',
    stage: 'signedOut',
    headerShown: false,
    // Never split off, because signing out with no network leads here.
    load: async () => welcome,
  },
  { name: 'ResetPassword', path: 'reset', title: 'entry.reset', stage: 'signedOut' },
  { name: 'Onboarding', path: 'onboarding', title: 'onboarding.title', stage: 'onboarding' },
  { name: 'CommunityRules', path: 'rules', title: 'entry.rules', stage: 'any' },
];

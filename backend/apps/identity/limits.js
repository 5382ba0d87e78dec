const QUARTER_HOUR = 15 * 60;
const HOUR = 3600;

// A whole school shares one network address, so those limits are wide.
export const SIGN_UPS = { code: 'too_many_signups', times: 300, seconds: HOUR };
export const NETWORK_RESETS = { code: 'too_many_network_resets', times: 300, seconds: HOUR };
export const NETWORK_FAILURES = {
  code: 'too_many_network_attempts',
  times: 300,
  seconds: QUARTER_HOUR,
};

// Counted for an account and a network address together, so a stranger cannot lock a member out.
export const ACCOUNT_FAILURES = { code: 'too_many_attempts', times: 10, seconds: QUARTER_HOUR };

export const CODE_MAILS = { code: 'too_many_codes', times: 5, seconds: HOUR };
export const REFRESHES = { code: 'too_many_refreshes', times: 120, seconds: 60 };

export default {
  wrong_code: [400, 'The code is wrong, used, over 15 minutes old, or has had 10 tries.'],
  same_email: [400, 'That is already the address of this account.'],
  wrong_credentials: [401, 'The e-mail address or the password is wrong.'],
  wrong_password: [403, 'The password is wrong.'],
  foreign_origin: [403, 'Only the web app may keep its sign-in in a cookie.'],
  account_type_fixed: [
    403,
    'An organisation cannot become a person, nor a person an organisation.',
  ],
  email_taken: [409, 'That e-mail address already has an account.'],
  too_many_signups: [429, 'One network address may sign up 300 times an hour.'],
  too_many_attempts: [
    429,
    'An account allows 10 wrong passwords in 15 minutes from one network address.',
  ],
  too_many_network_attempts: [
    429,
    'One network address may fail to sign in 300 times in 15 minutes.',
  ],
  too_many_codes: [429, 'An account may ask for 5 codes an hour.'],
  too_many_network_resets: [429, 'One network address may ask for 300 resets an hour.'],
  too_many_refreshes: [429, 'A sign-in may be refreshed 120 times a minute.'],
};

export default {
  wrong_credentials: [401, 'The e-mail address or the password is wrong.'],
  foreign_origin: [403, 'Only the web app may keep its sign-in in a cookie.'],
  email_taken: [409, 'That e-mail address already has an account.'],
  too_many_signups: [429, 'One network address may sign up 300 times an hour.'],
};

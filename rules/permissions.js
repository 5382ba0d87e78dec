/** Who may do what. `member` needs `role` and `accountType`. The server enforces; the app mirrors. */

export const isModerator = (member) => member.role === 'moderator';
export const isOrganisation = (member) => member.accountType === 'organisation';
export const canHostWorkshops = (member) =>
  ['organisation', 'teacher'].includes(member.accountType);
export const canApplyForJobs = (member) => ['teacher', 'student'].includes(member.accountType);

export const canChangeAccountType = (from, to) =>
  (from === 'organisation') === (to === 'organisation');

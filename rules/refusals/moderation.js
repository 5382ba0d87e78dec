export default {
  moderator_not_suspendable: [403, 'A moderator cannot be suspended.'],
  author_gone: [409, 'The author has deleted their account.'],
  report_settled: [409, 'A moderator has already settled this report.'],
  only_organisations_verified: [409, 'Only an organisation can be verified.'],
};

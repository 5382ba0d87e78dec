export default {
  deadline_passed: [400, 'That day is over in the time zone of the job. Give a later deadline.'],
  pay_range_reversed: [400, 'The highest pay is below the lowest.'],
  pay_needs_currency: [400, 'Pay needs a currency.'],
  organisations_only: [403, 'Only an organisation posts jobs.'],
  cannot_apply: [403, 'Only teachers and pedagogy students apply for jobs.'],
  job_closed: [409, 'This job is closed.'],
  job_unavailable: [409, 'This job is not taking applications.'],
  already_applied: [409, 'A member applies once for each job, even after withdrawing.'],
  application_withdrawn: [409, 'This application was withdrawn.'],
  resume_viewed: [409, 'A resume can be replaced only until the application has been viewed.'],
  too_many_alerts: [409, 'A member may keep 10 job alerts.'],
};

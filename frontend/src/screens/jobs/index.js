export default [
  { name: 'Jobs', path: 'jobs', title: 'jobs.title', railIcon: 'briefcase' },
  { name: 'NewJob', path: 'jobs/new', title: 'jobs.post' },
  { name: 'Job', path: 'jobs/:id', title: 'jobs.job' },
  { name: 'EditJob', path: 'jobs/:id/edit', title: 'jobs.edit' },
  { name: 'Apply', path: 'jobs/:id/apply', title: 'applications.apply' },
  { name: 'Applicants', path: 'jobs/:id/applicants', title: 'applications.applicants' },
  { name: 'Application', path: 'applications/:id', title: 'applications.application' },
  { name: 'OrganisationJobs', path: 'people/:id/jobs', title: 'jobs.openJobs' },
];

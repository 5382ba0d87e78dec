export default [
  {
    name: 'Jobs',
    path: 'jobs',
    title: 'jobs.title',
    railIcon: 'briefcase',
    load: () => import('./JobsScreen'),
  },
  { name: 'NewJob', path: 'jobs/new', title: 'jobs.post', load: () => import('./NewJobScreen') },
  { name: 'Job', path: 'jobs/:id', title: 'jobs.job', load: () => import('./JobScreen') },
  {
    name: 'EditJob',
    path: 'jobs/:id/edit',
    title: 'jobs.edit',
    load: () => import('./EditJobScreen'),
  },
  {
    name: 'Apply',
    path: 'jobs/:id/apply',
    title: 'applications.apply',
    load: () => import('./ApplyScreen'),
  },
  {
    name: 'Applicants',
    path: 'jobs/:id/applicants',
    title: 'applications.applicants',
    load: () => import('./ApplicantDeskScreen'),
  },
  {
    name: 'Application',
    path: 'applications/:id',
    title: 'applications.application',
    load: () => import('./ApplicationScreen'),
  },
  {
    name: 'OrganisationJobs',
    path: 'people/:id/jobs',
    title: 'jobs.openJobs',
    load: () => import('./OrganisationJobsScreen'),
  },
];

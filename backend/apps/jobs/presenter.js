import { hasPassed, statusOf } from './deadline.js';

const NO_RESUME = { resume: null, resumeKey: null, resumeUrl: null };

export function createJobsPresenter({ files, profiles }) {
  const presentJob = (job) => ({
    ...job,
    organisation: profiles.presentPerson(job.organisation),
    status: statusOf(job),
    deadlinePassed: hasPassed(job.closesAt),
    takesApplications: statusOf(job) === 'open' && !job.unavailable,
  });

  // One file may serve several applications, so an organisation's link depends on its own one.
  function privatePartsOf({ id, applicantId, status, resumeKey }, viewer) {
    if (viewer.id === applicantId) return { note: undefined, resumeUrl: files.linkTo(resumeKey) };
    if (status === 'withdrawn') return NO_RESUME;
    return { resumeUrl: files.linkTo(resumeKey, { grant: `application-${id}` }) };
  }

  const presentApplication = (application, viewer) => ({
    ...application,
    ...privatePartsOf(application, viewer),
    organisation: profiles.presentPerson(application.organisation),
    applicant: profiles.presentCard(application.applicant),
  });

  return { presentJob, presentApplication };
}

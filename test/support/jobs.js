import { upload } from './uploads.js';

export const addOrganisation = (server, details) =>
  server.addMember({
    accountType: 'organisation',
    displayName: 'Trung tâm Sao Mai',
    timeZone: 'Asia/Ho_Chi_Minh',
    ...details,
  });

export const JOB = {
  title: 'Giáo viên IELTS',
  description: 'Evening classes of twelve adults.',
  language: 'en',
  levels: ['adult'],
  country: 'VN',
  remote: false,
  deadline: '2099-03-15',
};

export const postJob = (organisation, fields) => organisation.post('/jobs', { ...JOB, ...fields });

export const uploadResume = async (member, fileName = 'CV.pdf') =>
  (await upload(member, { purpose: 'resume', fileName })).fileKey;

export const applyFor = async (member, job, { resumeKey, ...fields } = {}) =>
  member.post(`/jobs/${job.id}/applications`, {
    coverNote: 'I can start in April.',
    resumeKey: resumeKey ?? (await uploadResume(member)),
    ...fields,
  });

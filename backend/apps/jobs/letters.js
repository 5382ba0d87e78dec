// Long enough to see it in the app first, and for an organisation to correct a slip.
const afterMinutes = 15;

/** Each wording gives a heading, the news and the next step. Notes and resumes stay in the app. */
function letter(place, wordings) {
  const writer =
    (wording) =>
    (facts, { appLink }) => {
      const [heading, news, nextStep] = wording(facts);
      return {
        // A hidden job has no title.
        subject: facts.title ? `${heading}: ${facts.title}` : heading,
        paragraphs: [news, `${nextStep}\n${appLink(`${place}/${facts.refId}`)}`],
      };
    };
  return { afterMinutes, en: writer(wordings.en), vi: writer(wordings.vi) };
}

const DECISIONS = {
  shortlisted: {
    en: 'You are on the shortlist. Watch your messages for the next step.',
    vi: 'Bạn đã vào vòng trong. Hãy theo dõi tin nhắn để biết bước tiếp theo.',
  },
  hired: {
    en: 'Congratulations! The organisation has chosen you for this job.',
    vi: 'Chúc mừng! Bạn đã trúng tuyển vị trí này.',
  },
  rejected: {
    en: 'The organisation is not taking your application further.',
    vi: 'Rất tiếc, hồ sơ của bạn chưa phù hợp với vị trí này.',
  },
};

export const LETTERS = {
  application: letter('applications', {
    en: ({ actorName }) => [
      'New applicant',
      `${actorName} applied for your job.`,
      'Read the application here:',
    ],
    vi: ({ actorName }) => [
      'Ứng viên mới',
      `${actorName} đã ứng tuyển vào vị trí bạn đăng.`,
      'Xem đơn ứng tuyển tại đây:',
    ],
  }),
  decision: {
    ...letter('applications', {
      en: ({ status }) => ['Your application', DECISIONS[status].en, 'See your application here:'],
      vi: ({ status }) => ['Đơn ứng tuyển của bạn', DECISIONS[status].vi, 'Xem đơn tại đây:'],
    }),
    onlyIf: ({ status }) => status in DECISIONS,
  },
  alert: letter('jobs', {
    en: ({ actorName }) => [
      'Job alert',
      `${actorName} has a job that matches your alert.`,
      'Read it and apply here:',
    ],
    vi: ({ actorName }) => [
      'Việc làm phù hợp',
      `${actorName} đang tuyển một vị trí khớp với tiêu chí bạn đã lưu.`,
      'Xem và ứng tuyển tại đây:',
    ],
  }),
};

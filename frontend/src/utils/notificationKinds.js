import i18n from '../locales';
import { eventNotifications } from './eventNotifications';
import { dotted, personName } from './names';
import { formatDateTime } from './time';
import { placeOf } from './placeOf';

const aboutWorkshop =
  (icon) =>
  ({ refId, subject }) => ({
    icon,
    opens: ['Workshop', { id: refId }],
    values: { time: formatDateTime(subject.startsAt) },
  });

const aboutPost =
  (icon) =>
  ({ refId, subject }) => ({ icon, opens: ['Thread', { id: refId, replyId: subject.replyId }] });

const aboutJob = ({ refId }) => ({ icon: 'briefcase', opens: ['Job', { id: refId }] });
const aboutApplication = ({ refId, subject: { status } }) => ({
  icon: 'document-text',
  opens: ['Application', { id: refId }],
  values: status && { status: i18n.t(`applications.statuses.${status}`) },
});

/**
 * Each kind gives its filled `icon` and the screen and params that it `opens`. Its sentence is the
 * string `notifications.kinds.<type>`, which is given the actor's `name` and the kind's `values`.
 * The `detail` under the sentence is the subject's title, unless the kind gives another.
 */
const KINDS = {
  comment: ({ refId }) => ({ icon: 'chatbubble', opens: ['ResourceComments', { id: refId }] }),
  connectionRequest: ({ actor }) => ({
    icon: 'person-add',
    opens: ['Profile', { id: actor.userId }],
  }),
  connectionAccepted: ({ actor }) => ({ icon: 'people', opens: ['Profile', { id: actor.userId }] }),
  message: ({ refId }) => ({ icon: 'mail', opens: ['Conversation', { id: refId }] }),
  reply: aboutPost('chatbubble'),
  followedReply: aboutPost('chatbubbles'),
  mention: aboutPost('at-circle'),
  threadMention: aboutPost('at-circle'),
  bestAnswer: aboutPost('checkmark-circle'),
  ...eventNotifications,
  workshopReminder: aboutWorkshop('alarm'),
  workshopMoved: aboutWorkshop('calendar'),
  workshopSeat: aboutWorkshop('checkmark-circle'),
  workshopCancelled: aboutWorkshop('close-circle'),
  workshopCertificate: aboutWorkshop('ribbon'),
  application: aboutApplication,
  applicationStatus: aboutApplication,
  applicationWithdrawn: aboutApplication,
  employerLeft: aboutApplication,
  jobAlert: aboutJob,
  jobClosed: aboutJob,
  report: ({ subject }) => ({
    icon: 'flag',
    opens: ['Moderation'],
    detail: i18n.t('report.about', { kind: i18n.t(`moderation.kinds.${subject.targetType}`) }),
  }),
  moderation: ({ subject }) => ({
    icon: 'shield',
    opens: placeOf(subject),
    values: { context: subject.action },
    detail: dotted(
      subject.targetType && i18n.t(`moderation.kinds.${subject.targetType}`),
      subject.reason,
    ),
  }),
};

/** An installed app can be older than the server, so a kind that it does not know still shows. */
export function describeNotification(notification) {
  const { type, actor, subject } = notification;
  const { values, ...kind } = KINDS[type]?.(notification) ?? { icon: 'notifications' };
  const sentence = i18n.t([`notifications.kinds.${type}`, 'notifications.otherKind'], {
    name: personName(actor),
    ...values,
  });
  return { sentence, detail: subject.title, ...kind };
}

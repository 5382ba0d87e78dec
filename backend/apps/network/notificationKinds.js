import { sql } from '../../platform/database/sql.js';

const whileStatusIs = (status) => () => sql`
  select '{}'::json from connections c, profiles sender
  where c.id = n.ref_id and c.status = ${status}
    and sender.user_id = n.actor_id and not sender.hidden`;

const REQUESTS_PATH = 'network/requests';

export const notificationKinds = {
  connectionRequest: {
    toggle: 'connections',
    subject: whileStatusIs('pending'),
    mail: {
      en: ({ actorName }, { appLink }) => ({
        subject: `${actorName} would like to connect`,
        paragraphs: [
          `${actorName} would like to connect with you on Chalkbridge. If you accept, you can message each other.`,
          appLink(REQUESTS_PATH),
        ],
      }),
      vi: ({ actorName }, { appLink }) => ({
        subject: `${actorName} muốn kết nối với bạn`,
        paragraphs: [
          `${actorName} muốn kết nối với bạn trên Chalkbridge. Khi bạn chấp nhận, hai bên có thể nhắn tin cho nhau.`,
          appLink(REQUESTS_PATH),
        ],
      }),
    },
  },
  connectionAccepted: { toggle: 'connections', subject: whileStatusIs('accepted') },
};

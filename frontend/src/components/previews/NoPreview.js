import { useTranslation } from 'react-i18next';
import Notice from '../ui/Notice';

const ICONS = { waiting: 'hourglass-outline', password: 'lock-closed-outline' };

export default function NoPreview({ preview }) {
  const { t } = useTranslation();
  const reason = preview.problem ?? preview.status;
  return <Notice icon={ICONS[reason]} message={t(`previews.none.${reason}`)} />;
}

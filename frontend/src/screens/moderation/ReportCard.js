import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSettleReportMutation } from '../../api/moderation';
import WriteButton from '../../components/forms/WriteButton';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import Row from '../../components/ui/Row';
import { useFeedback } from '../../context/FeedbackContext';
import { space } from '../../styles/tokens';
import QuotedContent from './QuotedContent';
import ReportReasons from './ReportReasons';
import SuspendForm from './SuspendForm';
import TargetHeading from './TargetHeading';

export default function ReportCard({ item: report, fetchLink }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const [settleReport] = useSettleReportMutation();
  const [isSuspending, setSuspending] = useState(false);
  const { id, author, authorStanding, content, since } = report;
  const canHide = ['unchanged', 'edited'].includes(since);

  async function settle(verdict, terms) {
    await settleReport({ id, verdict, ...terms }).unwrap();
    toast(t(`moderation.done.${verdict}`));
  }

  // A hiding can be undone. A dismissal cannot, since the copy goes with it.
  async function dismiss() {
    const confirmed = await confirm({
      title: t('moderation.dismissQuestion', { count: report.reportCount }),
      message: t('moderation.dismissWarning'),
      confirmLabel: t('moderation.actions.dismiss'),
    });
    if (confirmed) await settle('dismiss');
  }

  const verdicts = [
    canHide && { name: 'hide', variant: 'primary', onPress: () => settle('hide') },
    { name: 'dismiss', variant: 'tinted', onPress: dismiss },
    ['active', 'suspended'].includes(authorStanding) && {
      name: 'suspend',
      variant: 'tinted',
      onPress: () => setSuspending(true),
    },
  ];

  return (
    <Card role="article" style={styles.card}>
      <TargetHeading
        person={author}
        target={report}
        parentId={content.parentId}
        isGone={since === 'deleted'}
      />
      {authorStanding === 'suspended' && <Badge tone="danger" label={t('suspension.title')} />}
      <QuotedContent content={content} fetchLink={fetchLink} />
      {since !== 'unchanged' && <Badge tone="warning" label={t(`moderation.since.${since}`)} />}
      <ReportReasons reports={report.reports} reportCount={report.reportCount} />
      <Row wrap top>
        {verdicts.filter(Boolean).map(({ name, ...props }) => (
          <WriteButton
            key={name}
            size="small"
            title={t(`moderation.actions.${name}`)}
            style={styles.verdict}
            {...props}
          />
        ))}
      </Row>
      {isSuspending && (
        <SuspendForm
          report={report}
          canHide={canHide}
          onSubmit={(terms) => settle('suspend', terms)}
          onClose={() => setSuspending(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.m }, verdict: { flexGrow: 1 } });

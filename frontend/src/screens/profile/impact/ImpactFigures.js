import { MEASURES } from '@chalkbridge/rules/impact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { themedStyles } from '../../../context/ThemeContext';
import useRoomForText from '../../../hooks/useRoomForText';
import { radius, space } from '../../../styles/tokens';
import { formatNumber } from '../../../utils/numbers';
import MonthChart from './MonthChart';

/** The totals, each a tab that shows its own months. */
export default function ImpactFigures({ impact: { totals, months } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const room = useRoomForText(80);
  const [chosen, choose] = useState();
  const shown = chosen ?? MEASURES.find((measure) => totals[measure] > 0);

  if (!shown) return <Text tone="secondary">{t('impact.empty')}</Text>;
  return (
    <>
      <Row wrap role="tablist" aria-label={t('impact.title')} style={styles.totals}>
        {MEASURES.map((measure) => (
          <Touchable
            key={measure}
            role="tab"
            aria-selected={measure === shown}
            label={t(`impact.counts.${measure}`, { count: totals[measure] })}
            onPress={() => choose(measure)}
            style={[styles.total, room, measure === shown && styles.chosen]}
          >
            <Text variant="figure" tone={measure === shown ? 'primary' : 'text'} centred>
              {formatNumber(totals[measure])}
            </Text>
            <Text variant="meta" tone="secondary" centred>
              {t(`impact.measures.${measure}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <MonthChart months={months} measure={shown} />
      <Text variant="meta" tone="secondary">
        {t('impact.note')}
      </Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  totals: { alignItems: 'stretch', marginBottom: space.xs },
  total: {
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
}));

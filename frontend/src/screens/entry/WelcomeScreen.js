import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LocaleSwitch from '../../components/account/LocaleSwitch';
import Card from '../../components/ui/Card';
import Logo from '../../components/ui/Logo';
import NarrowScreen from '../../components/ui/NarrowScreen';
import Row from '../../components/ui/Row';
import Segments from '../../components/ui/Segments';
import StepCard from '../../components/ui/StepCard';
import Text from '../../components/ui/Text';
import useWideScreen from '../../hooks/useWideScreen';
import { space } from '../../styles/tokens';
import LoginForm from './LoginForm';
import Offerings from './Offerings';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const [purpose, setPurpose] = useState('signIn');
  return (
    <NarrowScreen style={useWideScreen() && styles.lowered}>
      <Card tinted style={styles.hero}>
        <Row gap="m">
          <Logo size={52} />
          <Text variant="figure" role="heading" maxFontSizeMultiplier={1.4}>
            Chalkbridge
          </Text>
        </Row>
        <Text variant="reading" centred>
          {t('entry.promise')}
        </Text>
        <Offerings />
      </Card>
      <StepCard>
        <Segments
          label={t('entry.chooseForm')}
          options={[
            { value: 'signIn', label: t('entry.signIn') },
            { value: 'signUp', label: t('entry.signUp') },
          ]}
          value={purpose}
          onChange={setPurpose}
        />
        <LoginForm isNew={purpose === 'signUp'} />
      </StepCard>
      <View style={styles.locale}>
        <LocaleSwitch />
      </View>
    </NarrowScreen>
  );
}

const styles = StyleSheet.create({
  lowered: { paddingTop: 4 * space.xl },
  hero: { alignItems: 'center', gap: space.m, paddingVertical: space.xl },
  locale: { alignSelf: 'center', minWidth: 220 },
});

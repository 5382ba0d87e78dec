import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import SubmitButton from '../../components/forms/SubmitButton';
import {
  IntroductionFields,
  TeachingFields,
  useAccountType,
  VisibilityField,
} from '../../components/profile/profileFields';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import Heading from '../../components/ui/Heading';
import NarrowScreen from '../../components/ui/NarrowScreen';
import Row from '../../components/ui/Row';
import StepCard from '../../components/ui/StepCard';
import Text from '../../components/ui/Text';
import useProfileForm from '../../hooks/useProfileForm';
import useSignOut from '../../hooks/useSignOut';
import { deviceTimeZone } from '../../utils/deviceTimeZone';
import { likelyCountry } from '../../utils/likelyCountry';
import AccountTypeTiles from './AccountTypeTiles';
import StepProgress from './StepProgress';
import useSteps from './useSteps';

const ORGANISATION_STEPS = [
  { name: 'type', Fields: AccountTypeTiles, fields: ['accountType'] },
  {
    name: 'name',
    Fields: IntroductionFields,
    fields: ['displayName', 'country', 'studyProgramme'],
  },
  { name: 'teaching', Fields: TeachingFields, fields: ['languages', 'levels'] },
];
const PERSON_STEPS = [
  ...ORGANISATION_STEPS,
  { name: 'privacy', Fields: VisibilityField, fields: ['visibility'] },
];

const BLANK = {
  accountType: 'teacher',
  displayName: '',
  country: likelyCountry(deviceTimeZone(), getLocales()),
  studyProgramme: null,
  languages: [],
  levels: [],
  visibility: 'public',
};

export default function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const form = useProfileForm({ defaults: BLANK, draft: 'onboarding' });
  const accountType = useAccountType(form);
  const steps = accountType === 'organisation' ? ORGANISATION_STEPS : PERSON_STEPS;
  const { index, back, next } = useSteps(form, steps);
  const { name, Fields } = steps[index];

  return (
    <NarrowScreen>
      <StepCard>
        <StepProgress step={index + 1} total={steps.length} />
        <Column gap="xs">
          <Heading variant="header">
            {t(`onboarding.${name}.title`, { context: accountType })}
          </Heading>
          <Text tone="secondary">{t(`onboarding.${name}.hint`)}</Text>
        </Column>
        <Fields form={form} onDone={next} />
        {index === steps.length - 1 ? (
          <SubmitButton form={form} title={t('onboarding.finish')} />
        ) : (
          <Button title={t('onboarding.next')} onPress={next} />
        )}
      </StepCard>
      <Row spread wrap>
        {index > 0 && (
          <Button
            variant="plain"
            size="small"
            icon="arrow-back"
            title={t('common.back')}
            onPress={back}
          />
        )}
        <Button variant="plain" size="small" title={t('settings.signOut')} onPress={signOut} />
        <Button
          variant="plain"
          size="small"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteNewAccount')}
        />
      </Row>
    </NarrowScreen>
  );
}

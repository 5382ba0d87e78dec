import { canChangeAccountType, isOrganisation } from '@chalkbridge/rules/permissions';
import { ACCOUNT_TYPES, profileChanges } from '@chalkbridge/rules/profiles';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import StepCard from '../../components/account/StepCard';
import ChoiceField from '../../components/forms/ChoiceField';
import SubmitButton from '../../components/forms/SubmitButton';
import TagsField from '../../components/forms/TagsField';
import TextField from '../../components/forms/TextField';
import {
  IntroductionFields,
  TeachingFields,
  VisibilityField,
} from '../../components/profile/profileFields';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import { useFeedback } from '../../context/FeedbackContext';
import useMember from '../../hooks/useMember';
import useProfileForm from '../../hooks/useProfileForm';
import { draftDropped } from '../../store/drafts';
import { optionsOf } from '../../utils/names';
import PhotoCard from './PhotoCard';

const DRAFT = 'profile';

// The photo is saved as soon as it is chosen, so an old draft must not bring another back.
const FIELDS = Object.keys(profileChanges.omit({ photoKey: true }).shape);

const editablePartOf = (profile) => Object.fromEntries(FIELDS.map((name) => [name, profile[name]]));

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const dispatch = useDispatch();
  const { profile } = useMember();
  const hasChanges = useSelector((state) => DRAFT in state.drafts);
  const types = ACCOUNT_TYPES.filter((type) => canChangeAccountType(profile.accountType, type));
  const form = useProfileForm({
    defaults: editablePartOf(profile),
    draft: DRAFT,
    onSaved() {
      toast(t('profile.saved'));
      navigation.goBack();
    },
  });

  function discard() {
    dispatch(draftDropped(DRAFT));
    navigation.goBack();
  }

  return (
    <Screen>
      <PhotoCard profile={profile} />
      <StepCard>
        {types.length > 1 && (
          <ChoiceField
            form={form}
            name="accountType"
            label={t('profile.accountType')}
            options={optionsOf(types, 'accountTypes')}
          />
        )}
        <IntroductionFields form={form} />
        <TextField
          form={form}
          name="bio"
          multiline
          label={t('profile.bio', { context: profile.accountType })}
          hint={t('profile.bioHint')}
        />
      </StepCard>
      <StepCard>
        <TeachingFields form={form} />
        <TagsField
          form={form}
          name="expertise"
          label={t('profile.expertise')}
          hint={t('profile.expertiseHint')}
        />
      </StepCard>
      {isOrganisation(profile) ? (
        <Notice message={t('profile.organisationNote')} />
      ) : (
        <StepCard>
          <VisibilityField form={form} />
        </StepCard>
      )}
      <SubmitButton form={form} title={t('common.save')} />
      {hasChanges && <Button variant="plain" title={t('profile.discard')} onPress={discard} />}
    </Screen>
  );
}

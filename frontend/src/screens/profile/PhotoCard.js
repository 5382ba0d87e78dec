import { isOrganisation } from '@chalkbridge/rules/permissions';
import { useTranslation } from 'react-i18next';
import { useSetPhotoMutation } from '../../api/profiles';
import PickerProblem from '../../components/files/PickerProblem';
import TransferProgress from '../../components/files/TransferProgress';
import WriteButton from '../../components/forms/WriteButton';
import Avatar from '../../components/ui/Avatar';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import useFilePicker from '../../hooks/useFilePicker';
import useUpload from '../../hooks/useUpload';

export default function PhotoCard({ profile }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const { pick, problem } = useFilePicker('photo');
  const upload = useUpload('photo');
  const [setPhoto] = useSetPhotoMutation();
  const say = (key) => t(`profile.photo.${key}`, { context: profile.accountType });

  async function choose() {
    const file = await pick();
    if (!file) return;
    const { fileKey } = await upload.send(file);
    await setPhoto(fileKey).unwrap();
    toast(say('saved'));
  }

  async function remove() {
    const confirmed = await confirm({
      title: say('remove'),
      message: say('removeWarning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) await setPhoto(null).unwrap();
  }

  return (
    <Card>
      <Row gap="l">
        <Avatar person={profile} size={88} square={isOrganisation(profile)} />
        <Column grow gap="xs">
          <WriteButton
            variant="tinted"
            size="small"
            icon="image-outline"
            title={say(profile.photoKey ? 'change' : 'add')}
            onPress={choose}
          />
          {profile.photoKey && (
            <WriteButton
              variant="plain"
              size="small"
              title={say('remove')}
              disabled={upload.isActive}
              onPress={remove}
            />
          )}
        </Column>
      </Row>
      <TransferProgress transfer={upload} />
      <PickerProblem problem={problem} />
      <Text variant="meta" tone="secondary">
        {say('hint')}
      </Text>
    </Card>
  );
}

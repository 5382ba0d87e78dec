import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { describeError } from '../../utils/describeError';
import { formatSize } from '../../utils/fileFacts';
import { dotted } from '../../utils/names';
import Notice from '../ui/Notice';

/** Shows the `problem` of a `useFilePicker`, if it has one. */
export default function PickerProblem({ problem }) {
  const { t } = useTranslation();
  if (!problem) return null;
  const { file, needsSettings } = problem;
  const subject = file ? `${dotted(file.fileName, formatSize(file.sizeBytes))}\n` : '';
  return (
    <Notice
      tone="danger"
      message={subject + describeError(problem)}
      action={
        needsSettings && { title: t('files.openSettings'), onPress: () => Linking.openSettings() }
      }
    />
  );
}

import useSaveAnswer from '../../hooks/useSaveAnswer';
import WriteButton from '../forms/WriteButton';

/** Saves or shares the file that a signed-in route makes, such as a calendar entry or an export. */
export default function SaveAnswerButton({ url, name, format, ...props }) {
  const save = useSaveAnswer();
  return <WriteButton whileSuspended onPress={() => save({ url, name, format })} {...props} />;
}

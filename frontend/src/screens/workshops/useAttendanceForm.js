import { attendanceInput } from '@chalkbridge/rules/workshops';
import useField from '../../hooks/useField';
import useForm from '../../hooks/useForm';

function toInput({ marks: { everyone, ...byMember } }) {
  const idsMarked = (mark) => Object.keys(byMember).filter((id) => byMember[id] === mark);
  return { everyone, attended: idsMarked(true), absent: idsMarked(false) };
}

/** Holds only what the host has changed, so it is right for pages that were never scrolled to. */
export default function useAttendanceForm(workshopId, onSubmit) {
  const form = useForm({
    schema: attendanceInput,
    defaults: { marks: {} },
    draft: `attendance:${workshopId}`,
    toInput,
    onSubmit,
  });
  const { value: marks, onChange } = useField(form, 'marks');
  const isTicked = ({ userId, attended }) => marks[userId] ?? marks.everyone ?? attended;
  return {
    form,
    isTicked,
    isChanged: Object.keys(marks).length > 0,
    toggle: (registration) =>
      onChange({ ...marks, [registration.userId]: !isTicked(registration) }),
    tickEveryone: () => onChange({ everyone: true }),
  };
}

import { FORMATS, formatOfType } from '@chalkbridge/rules/files';
import { describeFile } from '../../utils/fileFacts';
import Column from '../ui/Column';
import IconDisc from '../ui/IconDisc';
import Row from '../ui/Row';
import Text from '../ui/Text';

const ICONS = { video: 'videocam-outline', picture: 'image-outline', audio: 'mic-outline' };

export default function FileSummary({ file, children }) {
  const kind = FORMATS[formatOfType(file.mimeType)]?.kind;
  return (
    <Row gap="m">
      <IconDisc square name={ICONS[kind] ?? 'document-outline'} />
      <Column grow gap="xs">
        <Text variant="label" numberOfLines={2}>
          {file.fileName}
        </Text>
        <Text variant="meta" tone="secondary">
          {describeFile(file)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

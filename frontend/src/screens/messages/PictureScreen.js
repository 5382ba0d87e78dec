import { useMessageQuery } from '../../api/chat';
import QueryScreen from '../../components/lists/QueryScreen';
import Column from '../../components/ui/Column';
import ErrorState from '../../components/ui/ErrorState';
import AttachmentDownload from './AttachmentDownload';
import AttachmentImage from './AttachmentImage';
import { isPicture } from './summary';

function WholePicture({ message }) {
  if (!isPicture(message.attachment)) return <ErrorState error={{ code: 'not_found' }} />;
  return (
    <>
      <Column grow>
        <AttachmentImage message={message} contentFit="contain" />
      </Column>
      <AttachmentDownload message={message} />
    </>
  );
}

export default function PictureScreen({ route }) {
  const query = useMessageQuery(route.params.id);
  return <QueryScreen query={query}>{(message) => <WholePicture message={message} />}</QueryScreen>;
}

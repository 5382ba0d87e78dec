import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useLazyMessageQuery } from '../../api/chat';
import { sourceOf } from '../../components/files/SignedImage';
import useServerLink from '../../hooks/useServerLink';
import { selectOnline } from '../../store/connection';

/** Fills its parent. A link that has expired, or failed while offline, is renewed unnoticed. */
export default function AttachmentImage({ message, ...props }) {
  const online = useSelector(selectOnline);
  const [hasFailed, setHasFailed] = useState(false);
  const [renew, renewal] = useLazyMessageQuery();
  const uri = useServerLink()((renewal.data ?? message).attachmentUrl);

  const isDue = hasFailed && online && Boolean(message.seq);
  useEffect(() => {
    if (isDue) renew(message.id);
  }, [isDue, message.id, renew]);

  return (
    <Image
      key={renewal.fulfilledTimeStamp}
      source={sourceOf(uri)}
      accessibilityLabel={message.attachment.fileName}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetSavedMutation } from '../../api/library';
import Button from '../../components/ui/Button';
import Row from '../../components/ui/Row';
import useQuickWrite from '../../hooks/useQuickWrite';
import useWriteBlock from '../../hooks/useWriteBlock';
import CollectSheet from './collections/CollectSheet';

export default function GatherButtons({ resource: { id, saved } }) {
  const { t } = useTranslation();
  const [setSaved] = useQuickWrite(useSetSavedMutation());
  const [collecting, setCollecting] = useState(false);
  const alike = { variant: 'plain', size: 'small', disabled: useWriteBlock(), style: styles.half };
  return (
    <Row wrap>
      <Button
        {...alike}
        icon={saved ? 'bookmark' : 'bookmark-outline'}
        title={t(saved ? 'library.saved' : 'common.save')}
        label={saved ? t('library.savedLabel') : undefined}
        onPress={() => setSaved({ id, saved: !saved })}
      />
      <Button
        {...alike}
        icon="albums-outline"
        title={t('collections.addTo')}
        onPress={() => setCollecting(true)}
      />
      {collecting && <CollectSheet resourceId={id} onClose={() => setCollecting(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });

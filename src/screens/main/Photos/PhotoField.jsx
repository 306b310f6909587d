import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { MEDIA_VARIANTS } from '../../../../functions/domain/media';
import FieldFrame from '../../../components/Form/FieldFrame';
import { getFieldState } from '../../../components/Form/getFieldState';
import IconButton from '../../../components/Ui/IconButton';
import MediaImage from '../../../components/Ui/MediaImage';
import { useQueueImage } from '../../../services/api/mediaApi';
import PhotoSourceButtons from './PhotoSourceButtons';
import UploadNotice from './UploadNotice';

/** The value is a media key or null. `purpose` is logo, cover or qualification. */
const PhotoField = ({ form, name, label, purpose, ...frameProps }) => {
  const { value: mediaKey, error, setValue } = getFieldState(form, name);
  const queueImage = useQueueImage();
  const subject = label.toLowerCase();

  const handlePick = async photo => {
    const { key } = await queueImage(photo, purpose);
    setValue(key);
  };

  return (
    <FieldFrame label={label} error={error} {...frameProps}>
      <View style={styles.content}>
        {mediaKey ? (
          <>
            <View>
              <MediaImage
                mediaKey={mediaKey}
                label={label}
                resizeMode={purpose === 'cover' ? 'cover' : 'contain'}
                style={styles[purpose]}
              />
              <IconButton
                label={`Remove ${subject}`}
                icon={Trash2}
                variant="tinted"
                onPress={() => setValue(null)}
                style={styles.remove}
              />
            </View>
            <UploadNotice mediaKeys={[mediaKey]} />
          </>
        ) : null}
        <PhotoSourceButtons subject={subject} onPick={handlePick} />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  content: { gap: 8 },
  logo: { width: 96, aspectRatio: MEDIA_VARIANTS.logo.aspectRatio },
  cover: { width: '100%', aspectRatio: MEDIA_VARIANTS.cover.aspectRatio },
  qualification: { width: '100%', aspectRatio: 4 / 3 },
  remove: { position: 'absolute', top: 8, right: 8 },
});

export default PhotoField;

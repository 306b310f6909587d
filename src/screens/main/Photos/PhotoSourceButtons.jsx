import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import ErrorBanner from '../../../components/Ui/ErrorBanner';
import { useServices } from '../../../context/ServicesContext';

const SOURCES = [
  { id: 'camera', label: 'Camera', icon: Camera },
  { id: 'library', label: 'Library', icon: Images },
];

/**
 * Picks up to `limit` photos and awaits `onPick(photo)` for each. Without camera access it
 * opens the library and shows a Settings hint. `subject` completes the accessible names.
 */
const PhotoSourceButtons = ({ subject, limit = 1, onPick }) => {
  const { permissions, photoPicker } = useServices();
  const [busySource, setBusySource] = useState(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [error, setError] = useState(null);

  const pickPhotos = async source => {
    if (source === 'camera') {
      const isGranted = await permissions.requestCamera();
      setIsCameraDenied(!isGranted);
      if (isGranted) {
        return photoPicker.takePhoto();
      }
    }
    return photoPicker.pickPhotos({ limit });
  };

  const handlePress = async source => {
    Keyboard.dismiss();
    setBusySource(source);
    setError(null);
    try {
      for (const photo of await pickPhotos(source)) {
        // One unreadable photo must not drop the ones after it.
        await onPick(photo).catch(setError);
      }
    } catch (pickerError) {
      setError(pickerError);
    }
    setBusySource(null);
  };

  return (
    <View style={styles.container}>
      <ButtonRow>
        {SOURCES.map(({ id, label, icon }) => (
          <Button
            key={id}
            label={label}
            aria-label={`${label}: ${subject}`}
            icon={icon}
            variant="tinted"
            isBusy={busySource === id}
            disabled={busySource !== null}
            onPress={() => handlePress(id)}
          />
        ))}
      </ButtonRow>
      {isCameraDenied && (
        <Banner
          text="Camera access is off. Choose from your library, or turn it on in Settings."
          action={{ label: 'Settings', onPress: permissions.openSettings }}
        />
      )}
      <ErrorBanner error={error} />
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: 8 } });

export default PhotoSourceButtons;

import { useNavigation } from '@react-navigation/native';
import { useImportSourceStore } from '../../../store/importSourceStore';

/** Returns a function that opens the preview of an import source. */
export const useOpenPreview = () => {
  const navigation = useNavigation();
  const setSource = useImportSourceStore(state => state.setSource);
  return source => {
    setSource(source);
    navigation.push('ImportPreview');
  };
};

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from '../Ui/AppText';
import IconButton from '../Ui/IconButton';

const Header = ({ title, subtitle, action, isTab }) => {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton
          label="Back"
          icon={ChevronLeft}
          variant="outline"
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          aria-level={1}
          variant={isTab ? 'heading' : 'section'}
          numberOfLines={isTab ? 1 : 2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 60,
    paddingHorizontal: 12,
    paddingVertical: 8,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  titles: { flex: 1, paddingLeft: 4 },
});

export default Header;

import { StyleSheet, View } from 'react-native';
import {
  buildPageDescription,
  buildPageTitle,
} from '../../../../functions/domain/pageMetadata';
import AppText from '../../../components/Ui/AppText';
import Card from '../../../components/Ui/Card';
import { useAccount } from '../../../context/AccountContext';
import { usePublicLink } from '../../../hooks/usePublicLink';
import { colors, tones } from '../../../theme';

const SearchResultCard = ({ page }) => {
  const account = useAccount();
  const { displayUrl } = usePublicLink(page.slug);
  return (
    <Card title="In a search result">
      <View style={styles.result}>
        <AppText variant="secondary" numberOfLines={1}>
          {displayUrl.split('/').join(' › ')}
        </AppText>
        <AppText variant="section" color={tones.blue.text} numberOfLines={2}>
          {buildPageTitle(account, page)}
        </AppText>
        <AppText>{buildPageDescription(account, page)}</AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  result: {
    gap: 4,
    padding: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
  },
});

export default SearchResultCard;

import { StyleSheet } from 'react-native';
import Avatar from '../../../components/Ui/Avatar';
import MediaImage from '../../../components/Ui/MediaImage';
import Row from '../../../components/Ui/Row';
import { useAccount } from '../../../context/AccountContext';

/** The logo and business name. `rowProps` go to Row. */
const PageMasthead = ({ page, ...rowProps }) => {
  const { businessName } = useAccount();
  const logo = page.logoKey ? (
    <MediaImage
      mediaKey={page.logoKey}
      label="Logo"
      resizeMode="contain"
      style={styles.logo}
    />
  ) : (
    <Avatar name={businessName} />
  );
  return <Row title={businessName} leading={logo} {...rowProps} />;
};

const styles = StyleSheet.create({ logo: { width: 40, height: 40 } });

export default PageMasthead;

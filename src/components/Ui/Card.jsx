import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import SectionHeading from './SectionHeading';

/** A white card whose children are spaced apart: a group of fields, or free content. */
const Card = ({ title, style, children }) => (
  <View style={[styles.card, style]}>
    {title ? <SectionHeading>{title}</SectionHeading> : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: 12,
    padding: 16,
    gap: 12,
  },
});

export default Card;

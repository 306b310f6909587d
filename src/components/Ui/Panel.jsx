import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import Button from './Button';
import SectionHeading from './SectionHeading';

/** A white card of divided rows. `link`, `{label, onPress}`, ends it. */
const Panel = ({ title, accessory, link, children }) => (
  <View style={styles.panel}>
    {title ? (
      <View style={styles.header}>
        <SectionHeading style={styles.title}>{title}</SectionHeading>
        {accessory}
      </View>
    ) : null}
    {Children.toArray(children).map((child, index) => (
      <View key={child.key} style={index > 0 && styles.divided}>
        {child}
      </View>
    ))}
    {link ? (
      <View style={styles.divided}>
        <Button variant="link" {...link} />
      </View>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.card,
    borderRadius: 16,
    paddingHorizontal: 16,
    paddingVertical: 4,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 40,
    paddingTop: 6,
  },
  title: { flex: 1 },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
});

export default Panel;

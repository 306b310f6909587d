import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { RATINGS } from '../../../functions/domain/reviews';
import { colors } from '../../theme';

/** Five stars, filled to the whole number nearest to `rating`. */
const StarRating = ({ rating, size = 16 }) => (
  <View
    accessible
    role="img"
    aria-label={`${rating} out of 5 stars`}
    style={styles.row}
  >
    {RATINGS.map(position => (
      <Star
        key={position}
        size={size}
        color={colors.star}
        fill={position <= Math.round(rating) ? colors.star : 'none'}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 2 } });

export default StarRating;

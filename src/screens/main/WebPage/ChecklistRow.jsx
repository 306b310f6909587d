import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Row from '../../../components/Ui/Row';
import { colors, tones } from '../../../theme';

const STEP_DISPLAY = {
  headline: {
    title: 'Add your trade and town',
    hint: 'They are what people type into a search.',
    route: 'PageDetails',
  },
  phone: {
    title: 'Add your phone number',
    hint: 'Visitors can then call you with one tap.',
    route: 'PageDetails',
    params: { focusField: 'phone' },
  },
  about: {
    title: 'Say what you do',
    hint: 'Two or three sentences are enough.',
    route: 'PageDetails',
    params: { focusField: 'about' },
  },
  pictures: {
    title: 'Add a cover photo',
    hint: 'You, your truck or your best job.',
    route: 'PagePictures',
  },
  publish: {
    title: 'Make your page public',
    hint: 'Only you can see it now.',
    route: 'PagePreview',
  },
  post: {
    title: 'Post a finished job',
    hint: 'Each job gets its own page for people to find.',
    route: 'NewBroadcast',
  },
  review: {
    title: 'Get your first review',
    hint: 'Ask for one when you mark a job complete.',
    route: 'Reviews',
  },
  qualification: {
    title: 'Get a license or insurance verified',
    hint: 'Send a photo of it to earn a badge.',
    route: 'Qualifications',
  },
  google: {
    title: 'Link your Google reviews',
    hint: 'Customers can then review you there too.',
    route: 'GoogleReviewLink',
  },
};

/** One step of `listChecklistSteps`. It opens the screen that completes the step. */
const ChecklistRow = ({ step: { id, isDone } }) => {
  const navigation = useNavigation();
  const { title, hint, route, params } = STEP_DISPLAY[id];
  return (
    <Row
      title={title}
      subtitle={isDone ? 'Done' : hint}
      leading={
        isDone ? (
          <CircleCheck color={tones.green.text} size={22} />
        ) : (
          <Circle color={colors.inputOutline} size={22} />
        )
      }
      hasChevron
      onPress={() => navigation.navigate(route, params)}
    />
  );
};

export default ChecklistRow;

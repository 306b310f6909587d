import { getUserMessage } from '../../../functions/domain/errors';
import Banner from './Banner';

/** Shows the user's message for `error`, or nothing when there is no error. */
const ErrorBanner = ({ error }) =>
  error ? <Banner tone="red" text={getUserMessage(error)} /> : null;

export default ErrorBanner;

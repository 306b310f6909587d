import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import { useBusinessPage } from '../../../services/api/webPageApi';

/** Renders `PageScreen` with a `page` prop once the page has been downloaded. */
export const withBusinessPage = PageScreen => {
  const BusinessPageLoader = props => {
    const { data: page } = useBusinessPage();
    return page ? (
      <PageScreen {...props} page={page} />
    ) : (
      <MissingRecordScreen title="Web page" />
    );
  };
  return BusinessPageLoader;
};

import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useObservable } from '../context/useObservable';
import Banner from './Banner';

/** Rendered by each screen, because a native modal covers anything drawn at the root. */
const NoticeBanner = () => {
  const { t } = useTranslation();
  const { notices } = useServices();
  const noticeId = useObservable(notices.activeNoticeId);
  const isFocused = useIsFocused();
  if (!noticeId || !isFocused) {
    return null;
  }
  return (
    <Banner
      message={t(`notices.${noticeId}`)}
      onDismiss={notices.dismissNotice}
      className="mx-4 mb-2"
      testID="notice"
    />
  );
};

export default NoticeBanner;

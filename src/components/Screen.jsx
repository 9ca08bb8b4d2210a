import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';
import NoticeBanner from './NoticeBanner';
import ScreenFooter from './ScreenFooter';
import ScreenFrame from './ScreenFrame';
import ScrollBody from './ScrollBody';

const BackHeader = ({ title, action }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-1">
      <IconButton
        icon={faChevronLeft}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        testID="back"
      />
      <AppText variant="heading" role="heading" className="flex-1">
        {title}
      </AppText>
      {action}
    </View>
  );
};

/**
 * A full screen of the root stack.
 * @param title Shown beside a back button, with an optional `action` at the right.
 * @param header Replaces the back header.
 * @param footer Controls pinned above the keyboard and the home indicator.
 * @param scroll Pass false when the content is a list that scrolls itself.
 * @param dialog Props of a `ConfirmDialog` to show, or null.
 */
const Screen = ({
  title,
  action,
  header,
  footer,
  scroll = true,
  dialog,
  children,
  testID,
}) => (
  <ScreenFrame className="bg-page" dialog={dialog} testID={testID}>
    {title ? <BackHeader title={title} action={action} /> : header}
    <NoticeBanner />
    {scroll ? (
      <ScrollBody>{children}</ScrollBody>
    ) : (
      <View className="flex-1">{children}</View>
    )}
    <ScreenFooter>{footer}</ScreenFooter>
  </ScreenFrame>
);

export default Screen;

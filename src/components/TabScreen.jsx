import { View } from 'react-native';
import AppText from './AppText';
import NoticeBanner from './NoticeBanner';
import ScreenFrame from './ScreenFrame';
import ScrollBody from './ScrollBody';
import SyncBanner from './SyncBanner';

/** A tab's screen. The header scrolls with the content, and `footer` is pinned above the tab bar. */
const TabScreen = ({
  subtitle,
  title,
  titleTestID,
  action,
  footer,
  children,
  testID,
}) => (
  <ScreenFrame className="bg-page" testID={testID}>
    <NoticeBanner />
    <ScrollBody>
      <View className="flex-row items-center gap-3 pt-1">
        <View className="flex-1">
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
          <AppText variant="title" role="heading" testID={titleTestID}>
            {title}
          </AppText>
        </View>
        {action}
      </View>
      <SyncBanner />
      {children}
    </ScrollBody>
    {footer}
  </ScreenFrame>
);

export default TabScreen;

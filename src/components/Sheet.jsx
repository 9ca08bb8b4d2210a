import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';
import NoticeBanner from './NoticeBanner';
import ScreenFooter from './ScreenFooter';
import ScreenFrame from './ScreenFrame';
import ScrollBody from './ScrollBody';

/** A bottom sheet. Register its route with `SHEET_OPTIONS`. */
const Sheet = ({ title, subtitle, footer, dialog, children, testID }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeSheet = () => navigation.goBack();
  return (
    <ScreenFrame className="bg-backdrop" dialog={dialog}>
      <Pressable
        className="min-h-3 flex-1"
        aria-hidden
        tabIndex={-1}
        onPress={closeSheet}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="shrink rounded-t-sheet bg-page"
        onAccessibilityEscape={closeSheet}
        testID={testID}
      >
        <View className="flex-row items-center gap-3 p-4">
          <View className="flex-1">
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="small" color="muted">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <IconButton
            icon={faXmark}
            label={t('common.close')}
            onPress={closeSheet}
            testID="sheet-close"
          />
        </View>
        <NoticeBanner />
        <ScrollBody className="shrink grow-0">{children}</ScrollBody>
        <ScreenFooter>{footer}</ScreenFooter>
      </View>
    </ScreenFrame>
  );
};

export default Sheet;

import { useEffect } from 'react';
import Hero from '../../../components/Hero';
import ScreenFooter from '../../../components/ScreenFooter';
import ScreenFrame from '../../../components/ScreenFrame';
import ScrollBody from '../../../components/ScrollBody';
import { useAnnouncement } from '../../../components/useAnnouncement';

/** A screen outside the navigator, which would otherwise hide the splash screen. */
const RecoveryFrame = ({
  title,
  body,
  footer,
  splashScreen,
  children,
  testID,
}) => {
  useAnnouncement(title);
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);
  return (
    <ScreenFrame className="bg-page" testID={testID}>
      <ScrollBody>
        <Hero title={title} body={body}>
          {children}
        </Hero>
      </ScrollBody>
      <ScreenFooter>{footer}</ScreenFooter>
    </ScreenFrame>
  );
};

export default RecoveryFrame;

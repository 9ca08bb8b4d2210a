import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';

const TITLE_COMPONENTS = {
  accent: <AppText variant="title" color="primary" />,
};

const SetupTitle = ({ stepId, mode }) => {
  const { t } = useTranslation();
  return (
    <View className="gap-2 px-2 pb-3 pt-5">
      <AppText variant="title" role="heading" className="text-center">
        <Trans
          i18nKey={`setup.${stepId}.title`}
          context={mode}
          components={TITLE_COMPONENTS}
        />
      </AppText>
      <AppText color="muted" className="text-center">
        {t(`setup.${stepId}.subtitle`, { context: mode })}
      </AppText>
    </View>
  );
};

export default SetupTitle;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import RowGroup from '../../../components/RowGroup';

const PracticeSteps = ({ practiceId }) => {
  const { t } = useTranslation();
  const steps = t(`practices.items.${practiceId}.steps`, {
    returnObjects: true,
  });
  return (
    <RowGroup testID="practice-steps">
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row gap-3 py-4">
          <View className="h-8 w-8 items-center justify-center rounded-full bg-tint">
            <AppText variant="gridValue" color="primary">
              {index + 1}
            </AppText>
          </View>
          <AppText className="flex-1 self-center">{step}</AppText>
        </View>
      ))}
    </RowGroup>
  );
};

export default PracticeSteps;

import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Hero from '../../components/Hero';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';

const AgeGate = () => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const footer = (
    <>
      <Button
        label={t('setup.ageGate.yes')}
        onPress={() => actions.answerAgeGate(true)}
        testID="age-yes"
      />
      <Button
        label={t('setup.ageGate.no')}
        variant="secondary"
        onPress={() => actions.answerAgeGate(false)}
        testID="age-no"
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Hero title={t('setup.ageGate.title')} body={t('setup.ageGate.body')} />
    </Screen>
  );
};

export default AgeGate;

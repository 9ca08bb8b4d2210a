import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ExportCard from '../../components/ExportCard';
import { useServices } from '../../context/ServicesContext';
import RecoveryFrame from './components/RecoveryFrame';

const ScreenFailure = ({ onRetry }) => {
  const { t } = useTranslation();
  const { splashScreen } = useServices();
  return (
    <RecoveryFrame
      title={t('recovery.screen.title')}
      body={t('recovery.screen.body')}
      footer={
        <Button
          label={t('recovery.screen.back')}
          onPress={onRetry}
          testID="recovery-back"
        />
      }
      splashScreen={splashScreen}
      testID="screen-failure"
    >
      <ExportCard title={t('data.export.title')} />
    </RecoveryFrame>
  );
};

export default ScreenFailure;

import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getPlanStatus } from '../../queries/plan';
import SkipsCard from '../plan/components/SkipsCard';

const Skips = ({ navigation }) => {
  const { t } = useTranslation();
  const { isSteppingDown } = useQuery(getPlanStatus, useToday());
  return (
    <Screen
      title={t('settings.skips')}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.goBack()}
          testID="skips-done"
        />
      }
    >
      <SkipsCard isSteppingDown={isSteppingDown} />
    </Screen>
  );
};

export default Skips;

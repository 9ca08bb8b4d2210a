import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePlusStatus } from '../context/usePlus';
import Button from './Button';
import EmptyState from './EmptyState';

/** Stands in for content of the paid tier, and opens the paywall. */
const PlusLock = ({ title, body, testID }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const status = usePlusStatus();
  return (
    <EmptyState icon={faLock} title={title} body={body} testID={testID}>
      <Button
        label={t('paywall.open', { context: status })}
        variant="secondary"
        size="small"
        onPress={() => navigate('Paywall')}
        testID="open-paywall"
      />
    </EmptyState>
  );
};

export default PlusLock;

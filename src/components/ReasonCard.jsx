import { useTranslation } from 'react-i18next';
import { useQuery } from '../context/useQuery';
import { getProfile } from '../queries/profile';
import AppText from './AppText';
import Card from './Card';

const ReasonCard = () => {
  const { t } = useTranslation();
  const { reason } = useQuery(getProfile);
  if (!reason) {
    return null;
  }
  return (
    <Card className="gap-0.5">
      <AppText variant="small" color="muted">
        {t('coping.reason')}
      </AppText>
      <AppText testID="reason">{reason}</AppText>
    </Card>
  );
};

export default ReasonCard;

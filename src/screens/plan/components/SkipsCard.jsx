import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import ChipGroup from '../../../components/ChipGroup';
import { useQuery } from '../../../context/useQuery';
import { getSkips } from '../../../queries/skips';
import { getTriggers } from '../../../queries/triggers';
import { getCueLabel } from '../../../utils/triggerLabel';

const SkipsCard = ({ isSteppingDown }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const skips = useQuery(getSkips);
  const triggers = useQuery(getTriggers);
  const context = isSteppingDown ? undefined : 'atZero';
  return (
    <Card title={t('skips.cardTitle', { context })} testID="skips">
      {skips.length === 0 && (
        <AppText color="muted">{t('skips.empty', { context })}</AppText>
      )}
      <ChipGroup>
        {skips.map(skip => (
          <Chip
            key={skip.id}
            role="button"
            selected
            label={getCueLabel(triggers, skip)}
            onPress={() => navigation.navigate('SkipForm', { skip })}
          />
        ))}
        <Chip
          role="button"
          icon={faPlus}
          label={t('skips.add')}
          onPress={() => navigation.navigate('SkipForm')}
          testID="skip-add"
        />
      </ChipGroup>
    </Card>
  );
};

export default SkipsCard;

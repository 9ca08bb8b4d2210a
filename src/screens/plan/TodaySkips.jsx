import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../context/useQuery';
import { getSkips } from '../../queries/skips';
import { getTriggers } from '../../queries/triggers';
import { getCueLabel, getSkipSentence } from '../../utils/triggerLabel';

const TodaySkips = ({ navigation }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const skips = useQuery(getSkips);
  const triggers = useQuery(getTriggers);

  useEffect(() => {
    actions.markSkipsSeen();
  }, [actions]);

  return (
    <Sheet
      title={t('skips.cardTitle')}
      subtitle={t('skips.rehearse')}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.goBack()}
          testID="skips-done"
        />
      }
      testID="today-skips"
    >
      <RowGroup>
        {skips.map(skip => (
          <ListRow
            key={skip.id}
            label={getCueLabel(triggers, skip)}
            description={getSkipSentence(triggers, skip)}
            onPress={() => navigation.replace('SkipForm', { skip })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default TodaySkips;

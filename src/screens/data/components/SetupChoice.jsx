import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import OptionRow from '../../../components/OptionRow';
import Section from '../../../components/Section';
import { useServices } from '../../../context/ServicesContext';

const SIDES = ['file', 'phone'];

/** @param conflict The result of `getSetupConflict`. */
const SetupChoice = ({ conflict, today, value, onChange }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  return (
    <Section title={t('data.restore.conflict.title')}>
      {SIDES.map(side => (
        <OptionRow
          key={side}
          label={t(`data.restore.conflict.${side}`)}
          description={t('data.restore.conflict.plan', {
            setupDay: formatter.formatDayFrom(conflict[side].setupDay, today),
            quitDay: formatter.formatDayFrom(conflict[side].quitDate, today),
          })}
          selected={side === value}
          onPress={() => onChange(side)}
          testID={`restore-keep-${side}`}
        />
      ))}
      <AppText variant="small" color="muted">
        {t(`data.restore.conflict.${value}Effect`)}
      </AppText>
    </Section>
  );
};

export default SetupChoice;

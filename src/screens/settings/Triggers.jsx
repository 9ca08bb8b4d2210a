import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import MainTriggerFields from '../../components/choices/MainTriggerFields';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../context/useQuery';
import { getProfile } from '../../queries/profile';
import { getTriggers } from '../../queries/triggers';

const Triggers = ({ navigation }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const profile = useQuery(getProfile);
  const customTriggers = useQuery(getTriggers).filter(({ preset }) => !preset);
  return (
    <Screen title={t('settings.triggers.title')}>
      <AppText color="muted">{t('settings.triggers.intro')}</AppText>
      <MainTriggerFields
        value={profile.mainTriggerIds}
        onChange={mainTriggerIds => actions.updateProfile({ mainTriggerIds })}
      />
      {customTriggers.length > 0 && (
        <Section title={t('settings.triggers.custom')}>
          <RowGroup>
            {customTriggers.map((trigger, index) => (
              <ListRow
                key={trigger.id}
                label={trigger.label}
                value={t('common.edit')}
                onPress={() => navigation.navigate('TriggerForm', { trigger })}
                testID={`edit-trigger-${index}`}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
};

export default Triggers;

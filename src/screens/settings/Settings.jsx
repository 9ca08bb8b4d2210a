import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import ReminderCards from '../../components/ReminderCards';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../context/useQuery';
import { getSettings } from '../../queries/profile';
import { THEME_SETTINGS } from '../../rules/defaults';
import AccountRow from '../account/AccountRow';
import AboutSection from './components/AboutSection';
import CopingSection from './components/CopingSection';
import DataSection from './components/DataSection';
import PlanSection from './components/PlanSection';

const Settings = ({ navigation }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const settings = useQuery(getSettings);
  return (
    <Screen title={t('settings.title')} testID="settings">
      <RowGroup>
        <AccountRow />
        <ListRow
          icon={faStar}
          label={t('settings.plus')}
          onPress={() => navigation.navigate('Paywall')}
          testID="open-paywall"
        />
      </RowGroup>
      <PlanSection />
      <CopingSection />
      <Section title={t('reminders.title')}>
        <ReminderCards
          settings={settings}
          onChange={(name, value) => actions.updateSettings({ [name]: value })}
        />
      </Section>
      <Section title={t('settings.theme.title')}>
        <SegmentedControl
          label={t('settings.theme.title')}
          options={THEME_SETTINGS.map(value => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={settings.theme}
          onChange={theme => actions.updateSettings({ theme })}
          testID="theme"
        />
      </Section>
      <DataSection />
      <AboutSection />
    </Screen>
  );
};

export default Settings;

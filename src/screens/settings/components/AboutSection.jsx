import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { useServices } from '../../../context/ServicesContext';

const AboutSection = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { appVersion } = useServices();
  return (
    <Section title={t('settings.aboutSection')}>
      <RowGroup>
        <ListRow
          label={t('whatCounts.notMedical.title')}
          description={t('whatCounts.notMedical.body')}
        />
        <ListRow
          label={t('whatCounts.independence.title')}
          description={t('whatCounts.independence.body')}
        />
        <ListRow
          label={t('whatCounts.title')}
          onPress={() => navigate('WhatCounts')}
          testID="open-what-counts"
        />
        <ListRow
          label={t('settings.version')}
          value={appVersion}
          testID="app-version"
        />
      </RowGroup>
    </Section>
  );
};

export default AboutSection;

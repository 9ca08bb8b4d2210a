import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ExportCard from '../../../components/ExportCard';
import ListRow from '../../../components/ListRow';
import RestoreFileRow from '../../../components/RestoreFileRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';

const DataSection = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Section title={t('settings.dataSection')}>
      <ExportCard title={t('data.export.title')} />
      <RowGroup>
        <RestoreFileRow />
        <ListRow
          icon={faLock}
          label={t('data.privacy.title')}
          onPress={() => navigate('Privacy')}
          testID="open-privacy"
        />
        <ListRow
          icon={faTrashCan}
          label={t('data.delete.title')}
          color="danger"
          onPress={() => navigate('DeleteData')}
          testID="open-delete-data"
        />
      </RowGroup>
    </Section>
  );
};

export default DataSection;

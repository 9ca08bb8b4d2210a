import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import ListRow from './ListRow';

const RestoreFileRow = ({ label }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files, notices } = useServices();
  const isPicking = useRef(false);

  const pickBackup = async () => {
    if (isPicking.current) {
      return;
    }
    isPicking.current = true;
    const uri = await files
      .pickFile()
      .catch(() => notices.showNotice('pickerFailed'));
    isPicking.current = false;
    if (uri) {
      navigation.navigate('Restore', { uri });
    }
  };

  return (
    <ListRow
      icon={faFileImport}
      label={label ?? t('data.restore.pick')}
      description={t('data.restore.pickDescription')}
      onPress={pickBackup}
      testID="restore-file"
    />
  );
};

export default RestoreFileRow;

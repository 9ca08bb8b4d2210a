import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import FieldError from './FieldError';

const FORMATS = ['json', 'csv'];

/** Needs no navigator, so the recovery screen can show it too. */
const ExportCard = ({ title }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const [activeFormat, setActiveFormat] = useState(null);
  const [hasError, setHasError] = useState(false);

  const exportRecords = async format => {
    setActiveFormat(format);
    setHasError(false);
    try {
      await actions.exportRecords(format);
    } catch {
      setHasError(true);
    }
    setActiveFormat(null);
  };

  return (
    <Card>
      <View>
        <AppText weight="bold" role="heading">
          {title}
        </AppText>
        <AppText variant="small" color="muted">
          {t('data.export.body')}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {FORMATS.map(format => (
          <Button
            key={format}
            label={t(`data.export.${format}`)}
            variant="secondary"
            size="small"
            className="grow"
            loading={format === activeFormat}
            locked={activeFormat !== null}
            onPress={() => exportRecords(format)}
            testID={`export-${format}`}
          />
        ))}
      </View>
      {hasError && <FieldError message={t('data.export.error')} />}
    </Card>
  );
};

export default ExportCard;

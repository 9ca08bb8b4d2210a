import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import OptionRow from '../../../components/OptionRow';
import { useTheme } from '../../../context/ThemeContext';

/** @param catalog The result of `useProducts`. */
const ProductList = ({ catalog, selectedId, onSelect, disabled }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (catalog.status === 'loading') {
    return (
      <Card className="items-center gap-3 py-12" testID="paywall-loading">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText color="muted" className="text-center">
          {t('paywall.loading')}
        </AppText>
      </Card>
    );
  }
  if (catalog.status === 'unreachable') {
    return (
      <EmptyState
        icon={faStore}
        title={t('paywall.unreachable.title')}
        body={t('paywall.unreachable.body')}
      >
        <Button
          label={t('common.tryAgain')}
          size="small"
          onPress={catalog.loadProducts}
          testID="paywall-retry"
        />
      </EmptyState>
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.productsLabel')}
      className="gap-2"
    >
      {catalog.products.map(({ id, priceText }) => (
        <OptionRow
          key={id}
          label={t(`paywall.products.${id}.name`)}
          description={t(`paywall.products.${id}.price`, { priceText })}
          selected={id === selectedId}
          disabled={disabled}
          onPress={() => onSelect(id)}
          testID={`product-${id}`}
        />
      ))}
    </View>
  );
};

export default ProductList;

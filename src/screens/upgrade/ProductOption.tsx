import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Figure} from '../../components/Figure';
import {ListRow} from '../../components/ListRow';
import {SelectionMark} from '../../components/OptionRow';
import {Touchable} from '../../components/Touchable';
import type {Product} from '../../device/billing';
import {SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';

interface Props {
  product: Product;
  isSelected: boolean;
  onPress(): void;
}

export function ProductOption({
  product,
  isSelected,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation(['upgrade', 'common']);
  const {colors} = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isSelected
          ? {backgroundColor: colors.primaryTint, borderColor: colors.primary}
          : {borderColor: colors.border},
      ]}>
      <ListRow
        title={t(`common:tiers.${product.tier}`)}
        subtitle={t(`products.${isSelected ? 'selected' : product.tier}`)}
        leading={<SelectionMark isSelected={isSelected} />}
        trailing={
          <Figure text={product.priceText} unit={t('perYear')} size={22} />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    borderRadius: SPACING.xl,
    borderWidth: 2,
    paddingHorizontal: SPACING.m,
  },
});

import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferFilter } from '../../hooks/queries/useOffers';
import { spacing } from '../../theme';
import { Chip, ChipRow, SearchField, Stack } from '../ui';
import { CityPickerSheet } from './CityPickerSheet';
import { CONTRACT_TYPES } from './contractTypes';
import { limitSearchText } from './limitSearchText';

export interface OfferFilterProps {
  filter: OfferFilter;
  onChange(filter: OfferFilter): void;
}

export function OfferFilters({
  filter,
  onChange,
}: OfferFilterProps): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const [isPickingCity, setIsPickingCity] = useState(false);
  return (
    <Stack gap={spacing.sm}>
      <SearchField
        label={t('search.label')}
        value={filter.query}
        onChangeText={text =>
          onChange({ ...filter, query: limitSearchText(text) })
        }
      />
      <ChipRow>
        <Chip
          icon={MapPin}
          trailingIcon={ChevronDown}
          label={filter.city || t('city.title')}
          aria-label={t('city.filter', { city: filter.city || t('city.all') })}
          selected={filter.city !== ''}
          onPress={() => setIsPickingCity(true)}
        />
        {CONTRACT_TYPES.map(contractType => {
          const isSelected = contractType === filter.contractType;
          return (
            <Chip
              key={contractType}
              icon={isSelected ? Check : undefined}
              label={t(`common:contractType.${contractType}`)}
              selected={isSelected}
              onPress={() =>
                onChange({
                  ...filter,
                  contractType: isSelected ? undefined : contractType,
                })
              }
            />
          );
        })}
      </ChipRow>
      <CityPickerSheet
        visible={isPickingCity}
        value={filter.city}
        onChange={city => onChange({ ...filter, city })}
        onClose={() => setIsPickingCity(false)}
      />
    </Stack>
  );
}

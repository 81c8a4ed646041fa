import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HousingFilters } from '../../hooks/queries/useHousing';
import { useFormat } from '../../utils/format';
import { CityPickerSheet } from '../jobs/CityPickerSheet';
import { BottomSheet, Chip, ChipGroup, Row, Text } from '../ui';

const MAX_RENTS = [
  350, 400, 450, 500, 550, 600, 650, 700, 800, 900, 1000, 1200, 1500,
];
const MAX_EXACT_COUNT = 1000;

interface HousingFilterBarProps {
  filters: HousingFilters;
  onChange(filters: HousingFilters): void;
  totalCount: number | undefined;
}

export function HousingFilterBar({
  filters,
  onChange,
  totalCount,
}: HousingFilterBarProps): ReactElement {
  const { t } = useTranslation('housing');
  const { formatEuros } = useFormat();
  const [openSheet, setOpenSheet] = useState<'city' | 'rent' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const cityLabel = filters.city || t('search.anyCity');

  return (
    <Row wrap>
      <Chip
        icon={MapPin}
        trailingIcon={ChevronDown}
        label={cityLabel}
        aria-label={t('search.cityFilter', { city: cityLabel })}
        onPress={() => setOpenSheet('city')}
      />
      <Chip
        trailingIcon={ChevronDown}
        label={
          filters.maxRent === null
            ? t('search.rent')
            : t('search.maxRent', { rent: formatEuros(filters.maxRent) })
        }
        onPress={() => setOpenSheet('rent')}
      />
      {totalCount !== undefined && (
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          aria-live="polite"
          style={styles.count}
        >
          {totalCount > MAX_EXACT_COUNT
            ? t('search.cappedCount', { max: MAX_EXACT_COUNT })
            : t('search.count', { count: totalCount })}
        </Text>
      )}
      <CityPickerSheet
        visible={openSheet === 'city'}
        value={filters.city}
        onChange={city => onChange({ ...filters, city })}
        onClose={closeSheet}
      />
      <BottomSheet
        visible={openSheet === 'rent'}
        onClose={closeSheet}
        title={t('search.rentTitle')}
      >
        <ChipGroup
          label={t('search.rentLabel')}
          options={[
            { value: null, label: t('search.anyRent') },
            ...MAX_RENTS.map(value => ({ value, label: formatEuros(value) })),
          ]}
          value={filters.maxRent}
          onChange={maxRent => {
            onChange({ ...filters, maxRent });
            closeSheet();
          }}
        />
      </BottomSheet>
    </Row>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });

import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCities } from '../../hooks/queries/useCities';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { BottomSheet, ListGroup, ListRow, SearchField } from '../ui';
import { limitSearchText } from './limitSearchText';

interface CityPickerSheetProps {
  visible: boolean;
  /** The empty string stands for every city. */
  value: string;
  onChange(city: string): void;
  onClose(): void;
}

/** Suggests cities that have offers or listings. Any typed city can be chosen too, so it works offline. */
export function CityPickerSheet({
  visible,
  value,
  onChange,
  onClose,
}: CityPickerSheetProps): ReactElement {
  const { t } = useTranslation('jobs');
  const user = useCurrentUser();
  const [text, setText] = useState('');
  const typedCity = text.trim();
  const suggestions =
    useCities(useDebouncedValue(typedCity), visible).data?.items ?? [];
  const ownCities = typedCity ? [] : [value, user.city];
  const cities = [...new Set([...ownCities, ...suggestions])].filter(Boolean);
  const isSuggested = cities.some(
    city => city.toLowerCase() === typedCity.toLowerCase(),
  );

  function closeSheet(): void {
    setText('');
    onClose();
  }

  function selectCity(city: string): void {
    onChange(city);
    closeSheet();
  }

  return (
    <BottomSheet visible={visible} onClose={closeSheet} title={t('city.title')}>
      <SearchField
        label={t('city.search')}
        value={text}
        autoCapitalize="words"
        onChangeText={typed => setText(limitSearchText(typed))}
        onSubmitEditing={() => selectCity(typedCity)}
      />
      <ListGroup>
        {!typedCity && (
          <ListRow
            icon={Globe}
            title={t('city.all')}
            selected={value === ''}
            onPress={() => selectCity('')}
          />
        )}
        {cities.map(city => (
          <ListRow
            key={city}
            icon={MapPin}
            title={city}
            selected={city === value}
            onPress={() => selectCity(city)}
          />
        ))}
        {typedCity !== '' && !isSuggested && (
          <ListRow
            icon={Search}
            title={t('city.useTyped', { city: typedCity })}
            onPress={() => selectCity(typedCity)}
          />
        )}
      </ListGroup>
    </BottomSheet>
  );
}

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is the accessible name and the default placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      role="searchbox"
      variant="subtle"
      icon={Search}
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      right={
        props.value !== '' && (
          <IconButton
            icon={X}
            variant="plain"
            color="textSecondary"
            label={t('form.clearSearch')}
            onPress={() => props.onChangeText('')}
            style={styles.clear}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginHorizontal: -12 } });

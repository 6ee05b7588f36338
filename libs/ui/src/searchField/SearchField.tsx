import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { Box } from '../box/Box';
import { IconButton } from '../button/IconButton';
import { fieldFrame } from '../field/fieldFrame';
import { Input, type InputProps } from '../field/Input';
import { Icon } from '../icon/Icon';
import { useLabels } from '../provider/labels';

interface SearchFieldProps extends InputProps {
  /** Serves as both placeholder and screen-reader label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const labels = useLabels();
  return (
    <Box {...fieldFrame} backgroundColor="surface" borderColor="surface">
      <Icon icon={Search} color="textMuted" size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          label={labels.clearSearch}
          onPress={() => inputProps.onChangeText('')}
          marginEnd="outset"
        />
      )}
    </Box>
  );
}

import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { InputBox } from '@/components/ui/InputBox';
import { colors } from '@/theme';

interface SearchBoxProps {
  query: string;
  onChange: (query: string) => void;
}

const PROMPT = 'Search titles and artists';

export function SearchBox({ query, onChange }: SearchBoxProps): ReactElement {
  return (
    <InputBox
      label={PROMPT}
      placeholder={PROMPT}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color={colors.textMuted} />}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            look="bare"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

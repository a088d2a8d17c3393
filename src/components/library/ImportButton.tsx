import type { ReactElement } from 'react';

import { openImport } from '@/components/import/open-import';
import { Button } from '@/components/ui/Button';

export function ImportButton(): ReactElement {
  return (
    <Button label="Import" icon="add" look="primary" testID="import-button" onPress={openImport} />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

export default function Route(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('tabs.index')} />;
}

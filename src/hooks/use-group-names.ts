import { useTranslation } from 'react-i18next';

import type { Safe, SafeGroup } from '@/core/kdbx/types';
import { groupTrail } from '@/core/safe/entries';

interface GroupNames {
  /** The root goes by the safe's name. */
  nameOf: (group: SafeGroup) => string;
  /** Such as "Personal › Work › Servers". */
  pathTo: (uuid: string | null) => string;
}

export function useGroupNames(safe: Safe): GroupNames {
  const { t } = useTranslation('safe');
  function nameOf({ uuid, name }: SafeGroup): string {
    if (uuid === safe.recycleBinUuid) return t('bin.title');
    return (uuid === safe.rootUuid && safe.name) || name || t('group.untitled');
  }
  return { nameOf, pathTo: (uuid) => groupTrail(safe, uuid).map(nameOf).join(' › ') };
}

import {
  DOCUMENT_CATEGORIES,
  tally,
  type CatalogueEntry,
  type DocumentCategory,
} from '@sternlight/domain';
import { Grid, TallyPills, Tile, type IconName } from '../../components';
import { useTranslation } from '../../i18n';

export const CATEGORY_ICONS: Record<DocumentCategory, IconName> = {
  manual: 'book-outline',
  drawing: 'shapes-outline',
  certificate: 'ribbon-outline',
  other: 'folder-outline',
};

interface Props {
  entries: readonly CatalogueEntry[];
  onOpen: (category: DocumentCategory) => void;
}

export function Folders({ entries, onOpen }: Props) {
  const { t } = useTranslation('documents');
  return (
    <Grid>
      {DOCUMENT_CATEGORIES.map((category) => {
        const inside = entries.filter((entry) => entry.category === category);
        const due = tally(inside.flatMap(({ verdict }) => verdict ?? []));
        return (
          <Tile
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`folder.${category}`)}
            caption={t('count', { count: inside.length })}
            pill={due.level !== 'green' && <TallyPills tally={due} />}
            onPress={() => onOpen(category)}
          />
        );
      })}
    </Grid>
  );
}

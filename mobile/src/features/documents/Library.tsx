import { isDocumentDue, type CatalogueEntry } from '@sternlight/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { ListScreen, SearchBox, Stack, Text, VerdictPill, type Column } from '../../components';
import { syncNow } from '../../hooks/syncNow';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { describeFile } from '../files/describe';
import { StandingPill } from '../files/StandingPill';
import { DownloadAll } from './DownloadAll';
import { CATEGORY_ICONS, Folders } from './Folders';
import { useLibrary, usePlaces, type LibraryPart } from './useLibrary';

/** The search box, folders and documents of one part of the library. */
export function Library({ vesselId, category, chooser }: LibraryPart & { chooser?: ReactNode }) {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useStackNavigation();
  const { can } = useViewer();
  const { vessels = [], placeOf } = usePlaces();
  const library = useLibrary({ vesselId, category });
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const shown = useMemo(() => library?.find(query), [library, query]);

  const within = { ...(vesselId && { vesselId }), ...(category && { category }) };
  const places = vesselId ? [vesselId] : [null, ...vessels.map(({ id }) => id)];
  const mayAdd = places.some((place) => can('create', 'documents', { vesselId: place }));
  const statusOf = ({ verdict }: CatalogueEntry) => verdict && <VerdictPill verdict={verdict} />;

  const columns: Column<CatalogueEntry>[] = [
    {
      title: t('field.title'),
      flex: 2.4,
      sortBy: ({ title }) => title,
      cell: (entry) => (
        <Stack gap="xs">
          <Text variant="label">{entry.title}</Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {[describeFile(entry), ...entry.tags].join(' · ')}
          </Text>
        </Stack>
      ),
    },
    {
      title: t('field.category'),
      flex: 0.9,
      sortBy: (entry) => entry.category,
      cell: (entry) => t(`category.${entry.category}`),
    },
    {
      title: t('field.vessel'),
      flex: 1.1,
      sortBy: (entry) => placeOf(entry.vesselId),
      cell: (entry) => placeOf(entry.vesselId),
    },
    { title: t('field.status'), flex: 1.6, sortBy: ({ expiresAt }) => expiresAt, cell: statusOf },
    { title: t('field.offline'), flex: 1.4, cell: (entry) => <StandingPill file={entry} /> },
  ];

  const header = (!!chooser || !!library?.entries.length) && (
    <>
      <SearchBox value={typed} onChange={setTyped} placeholder={t('search')} />
      {chooser}
      {library && library.entries.length > 0 && !query && (
        <>
          {!category && (
            <Folders
              entries={library.entries}
              onOpen={(folder) =>
                navigation.navigate('DocumentFolder', { ...within, category: folder })
              }
            />
          )}
          <DownloadAll
            label={t(vesselId && !category ? 'offline.vessel' : 'offline.all')}
            documents={library.entries}
          />
        </>
      )}
    </>
  );
  const noMatch = {
    icon: 'search',
    tone: 'neutral',
    title: t('common:search.noMatch'),
    message: t('common:search.noMatchHint'),
    action: {
      label: t('common:search.showAll'),
      variant: 'secondary',
      onPress: () => setTyped(''),
    },
  } as const;

  return (
    <ListScreen
      title={category ? t(`folder.${category}`) : t('title')}
      subtitle={vesselId && placeOf(vesselId)}
      onRefresh={syncNow}
      header={header}
      items={shown}
      keyOf={({ id }) => id}
      columns={columns}
      groupOf={(entry) =>
        query
          ? t('found', { count: shown?.length ?? 0 })
          : t(isDocumentDue(entry) ? 'due' : 'byTitle')
      }
      card={(entry) => ({
        icon: CATEGORY_ICONS[entry.category],
        title: entry.title,
        subtitle: [placeOf(entry.vesselId), describeFile(entry), ...entry.tags].join(' · '),
        pill: (
          <>
            {statusOf(entry)}
            <StandingPill quiet file={entry} />
          </>
        ),
      })}
      onOpen={({ id }) => navigation.navigate('File', { fileId: id })}
      add={
        mayAdd && { label: t('upload'), onPress: () => navigation.navigate('AddDocument', within) }
      }
      empty={
        query
          ? noMatch
          : { icon: 'folder-open-outline', title: t('empty'), message: t('emptyHint') }
      }
    />
  );
}
